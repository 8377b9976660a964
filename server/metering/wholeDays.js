import { sql } from 'kysely';
import { isSqlite } from '../db/prepared.js';
import { dayLists } from './dayRanges.js';
import { dayFromSlots, unpackSlots } from './slots.js';

// Handing a row from the database to JavaScript costs several times more than finding it. So the
// database joins the slots of all the meters into one row a day.

// A label is the size of a meter's slots in bytes, a sign for whether it has reads, and its id.
const SIZE_DIGITS = 3;
const HAS_READS = '+';

function selectJoinedDays(db, meterIds, days) {
  return db
    .selectFrom('meterDays')
    .select([
      'day',
      sql`string_agg(length(slots) || (case when opening is null then '-' else ${sql.lit(HAS_READS)} end) || "meterId", ',')`.as(
        'labels',
      ),
      sql`cast(string_agg(slots, '') as ${sql.raw(isSqlite(db) ? 'blob' : 'bytea')})`.as('slots'),
    ])
    .where('day', 'in', days)
    .where('meterId', 'in', meterIds)
    .groupBy('day')
    .orderBy('day')
    .execute();
}

/** Gives each meter's first and last row in `rowsWithReads` its `opening` and `closing`. */
async function addReads(db, rowsWithReads) {
  if (rowsWithReads.size === 0) return;
  const ends = [...rowsWithReads.values()].flat();
  const stored = await db
    .selectFrom('meterDays')
    .select(['meterId', 'day', 'opening', 'closing'])
    .where('day', 'in', [...new Set(ends.map((row) => row.day))])
    .where('meterId', 'in', [...rowsWithReads.keys()])
    .execute();
  for (const { meterId, day, opening, closing } of stored) {
    const row = rowsWithReads.get(meterId).find((end) => end.day === day);
    if (row) Object.assign(row, { opening, closing });
  }
}

/**
 * As `loadDays`, for a batch of meters and a month or less. Reads are certain only on a
 * meter's first and last days that have any, which is all that a bill shows.
 */
export async function loadWholeDays(db, meters, firstDay, endDay) {
  const daysOf = new Map(meters.map((meter) => [meter.id, []]));
  const rowsWithReads = new Map();
  const days = [...dayLists(firstDay, endDay)].flat();
  for (const { day, labels, slots } of await selectJoinedDays(db, [...daysOf.keys()], days)) {
    const part = { buffer: slots.buffer, byteOffset: slots.byteOffset, length: 0 };
    for (const label of labels.split(',')) {
      part.byteOffset += part.length;
      part.length = Number(label.slice(0, SIZE_DIGITS));
      const { values, slotFlags } = unpackSlots({ slots: part });
      const row = dayFromSlots(day, values, slotFlags);
      const id = label.slice(SIZE_DIGITS + 1);
      daysOf.get(id).push(row);
      if (label[SIZE_DIGITS] !== HAS_READS) continue;
      rowsWithReads.set(id, [rowsWithReads.get(id)?.[0] ?? row, row]);
    }
  }
  await addReads(db, rowsWithReads);
  return daysOf;
}
