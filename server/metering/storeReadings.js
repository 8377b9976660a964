import { setImmediate as letOthersRun } from 'node:timers/promises';
import { inTransaction } from '../db/transactions.js';
import { DAY, HOUR } from '../support/calendar.js';
import { groupBy } from '../support/collections.js';
import { Arrivals } from './arrivals.js';
import { lockSites, MeteringWrites, wholeDays } from './meteringWrites.js';
import { PageStore } from './pageStore.js';
import { receive } from './receive.js';
import { StateCache } from './stateCache.js';
import { extentOf, newLists, Timeline } from './timeline.js';

// Bounds the memory held, and the time for which other work waits.
const METER_DAYS_PER_ROUND = 400;
// The dashboard keeps last week's days until a write reaches this far back.
const PAST_AFTER = 5 * DAY;

function* roundsOf(arrivals) {
  let round = [];
  let days = 0;
  for (const arrival of arrivals) {
    round.push(arrival);
    days += 1 + (arrival.to - arrival.from) / DAY;
    if (days < METER_DAYS_PER_ROUND) continue;
    yield round;
    [round, days] = [[], 0];
  }
  if (round.length > 0) yield round;
}

async function storeRound({ trx, cache, writes }, arrivals, context) {
  const states = await cache.statesOf(arrivals.map(({ meter }) => meter));
  const lists = newLists();
  const timelines = arrivals.map(
    ({ meter }, index) => new Timeline(trx, meter, states[index], lists),
  );
  await PageStore.preload(
    trx,
    arrivals.map(({ meter, from, to }, index) =>
      timelines[index].pagesFor(wholeDays(meter.site, { from: from - HOUR, to: to + 1 })),
    ),
  );
  let accepted = 0;
  for (const [index, timeline] of timelines.entries()) {
    const change = receive(timeline, arrivals[index], context);
    if (change.accepted === 0) continue;
    accepted += change.accepted;
    const stepped = change.registers && (await timeline.reclean(change.registers));
    const spans = [change.intervals, stepped].filter(Boolean);
    await writes.add(timeline, spans.length > 0 ? extentOf(spans) : null);
  }
  await writes.flush();
  return accepted;
}

/** A swap may have been recorded while these readings waited for the lock. */
async function refreshMeters(platform, trx, arrivals) {
  for (const [orgId, group] of groupBy(arrivals, ({ meter }) => meter.orgId)) {
    const { meters } = await platform.estates.get(orgId, trx);
    for (const arrival of group) arrival.meter = meters.get(arrival.meter.id);
  }
}

/**
 * Stores readings that passed `problemWith`, and the use that follows from them, all or nothing.
 * `live` means that a gateway or the meter itself sent them. `alongside` writes more in the same
 * transaction.
 */
export async function storeArrivals(platform, gathered, { live, trx: callers, alongside } = {}) {
  const arrivals = gathered.ofEachMeter();
  const count = arrivals.reduce((sum, arrival) => sum + arrival.count, 0);
  if (count === 0) return { accepted: 0, duplicates: 0 };
  let cache;
  const counts = await inTransaction(callers ?? platform.db, async (trx) => {
    const meters = arrivals.map(({ meter }) => meter);
    const revisions = await lockSites(trx, meters);
    if (!callers) await refreshMeters(platform, trx, arrivals);
    cache = new StateCache(trx, revisions);
    const context = { now: platform.now(), live };
    const writes = new MeteringWrites(trx, revisions, context.now - PAST_AFTER);
    let accepted = 0;
    for (const [index, round] of [...roundsOf(arrivals)].entries()) {
      if (index > 0) await letOthersRun();
      accepted += await storeRound({ trx, cache, writes }, round, context);
    }
    if (accepted > 0) await alongside?.(trx);
    return { accepted, duplicates: count - accepted };
  });
  // A caller's transaction may yet be rolled back.
  if (!callers) cache.keep();
  return counts;
}

/** The same for a list of `{meter, at, register, power}` and `{meter, start, duration, value}`. */
export function storeReadings(platform, readings, options) {
  const gathered = new Arrivals();
  for (const { meter, at, register, power, start, duration, value } of readings) {
    if (start == null) gathered.of(meter).addRead(at, register, power);
    else gathered.of(meter).addInterval(start, duration, value);
  }
  return storeArrivals(platform, gathered, options);
}
