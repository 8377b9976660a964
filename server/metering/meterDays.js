import { setImmediate as letOthersRun } from 'node:timers/promises';
import { chunksOf } from '../support/collections.js';
import { dayLists } from './dayRanges.js';
import { unpackSlots } from './slots.js';

const TOTALS = ['meterId', 'day', 'total', 'flags', 'knownSlots', 'opening', 'closing'];
// A few milliseconds of reading, after which other requests get their turn.
const ROWS_PER_QUERY = 2000;

// Longer ranges are often mostly from before the first reading.
const LONG_RANGE_DAYS = 100;

async function firstStoredDay(db) {
  const earliest = db.selectFrom('meterDays').select(({ fn }) => fn.min('day').as('day'));
  return (await earliest.executeTakeFirst()).day ?? Infinity;
}

/** Calls `visit` with each stored day of the meters, each meter's in day order. */
export async function forEachDay(db, meters, { firstDay, endDay, withSlots }, visit) {
  const ids = meters.map((meter) => meter.id);
  const stored = db.selectFrom('meterDays').select(withSlots ? [...TOTALS, 'slots'] : TOTALS);
  const earliest = endDay - firstDay > LONG_RANGE_DAYS ? await firstStoredDay(db) : firstDay;
  let isFirst = true;
  for (const days of dayLists(Math.max(firstDay, earliest), endDay)) {
    const onDays = stored.where('day', 'in', days).orderBy('day');
    for (const chunk of chunksOf(ids, Math.min(Math.floor(ROWS_PER_QUERY / days.length), 500))) {
      if (!isFirst) await letOthersRun();
      isFirst = false;
      const rows = await onDays.where('meterId', 'in', chunk).execute();
      for (const row of rows) visit(withSlots ? unpackSlots(row) : row);
    }
  }
}

export async function deleteDays(trx, meterId, firstDay, endDay) {
  const ofMeter = trx.deleteFrom('meterDays').where('meterId', '=', meterId);
  for (const days of dayLists(firstDay, endDay)) await ofMeter.where('day', 'in', days).execute();
}

async function daysByMeter(db, meters, range) {
  const days = new Map(meters.map((meter) => [meter.id, []]));
  await forEachDay(db, meters, range, (row) => days.get(row.meterId).push(row));
  return days;
}

/** Each meter's site-local days with their slots, by meter id. A day with nothing known has no row. */
export const loadDays = (db, meters, firstDay, endDay) =>
  daysByMeter(db, meters, { firstDay, endDay, withSlots: true });

export const loadDayTotals = (db, meters, firstDay, endDay) =>
  daysByMeter(db, meters, { firstDay, endDay, withSlots: false });
