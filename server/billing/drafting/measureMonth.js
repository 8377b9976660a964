import { setImmediate as letOthersRun } from 'node:timers/promises';
import { loadUseWithin } from '../../metering/useWithin.js';
import { loadWholeDays } from '../../metering/wholeDays.js';
import { chunksOf } from '../../support/collections.js';
import { priceMeter } from '../pricing/priceMeter.js';
import { monthsOf, spansOfMonth } from '../pricing/spans.js';
import { coverageOf } from './coverage.js';
import { loadLastMonth } from './lastMonth.js';

// Few enough that other requests wait only milliseconds, and that slots never pile up in memory.
const METERS_AT_ONCE = 100;

/** By meter id, since when its register has been below its last good read. */
async function loadFalls(db, orgId) {
  const rows = await db
    .selectFrom('meterStates')
    .select(['meterId', 'fellAt'])
    .where('orgId', '=', orgId)
    .where('fellAt', 'is not', null)
    .execute();
  return new Map(rows.map((row) => [row.meterId, row.fellAt]));
}

/** A day with its `highest` slot and its `lowest` above zero, which spare most days a closer look. */
function withRange({ day, total, flags, knownSlots, opening, closing, values, slotFlags }) {
  let lowest = Infinity;
  let highest = 0;
  for (let slot = 0, count = values.length; slot < count; slot += 1) {
    const value = values[slot];
    if (value > highest) highest = value;
    if (value < lowest && value > 0) lowest = value;
  }
  return { day, total, flags, knownSlots, opening, closing, values, slotFlags, lowest, highest };
}

/**
 * Yields batches of `{meter, spans, stays}`: each meter's month, measured and priced. A stay also
 * has what its checks need: its `coverage`, and its meter's `fellAt` and `lastMonth`.
 */
export async function* measureMonth({ db, estate, now }, meters, period, lastUse = new Map()) {
  if (meters.length === 0) return;
  const monthAt = monthsOf(period);
  const falls = await loadFalls(db, estate.organisation.id);
  for (const batch of chunksOf(meters, METERS_AT_ONCE)) {
    const cut = batch.map((meter) => spansOfMonth(meter, monthAt(meter.site)));
    const allSpans = cut.flat();
    const days = await loadUseWithin(db, allSpans, loadWholeDays);
    allSpans.forEach((span, index) => (span.days = Array.from(days[index], withRange)));
    const lastMonths = await loadLastMonth(db, batch, period, lastUse);
    yield batch.map((meter, index) => {
      const stays = priceMeter(cut[index], monthAt(meter.site));
      for (const stay of stays) {
        stay.coverage = coverageOf(stay, now);
        stay.fellAt = falls.get(meter.id);
        stay.lastMonth = lastMonths.get(meter.id);
      }
      return { meter, spans: cut[index], stays };
    });
    await letOthersRun();
  }
}
