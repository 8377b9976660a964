import { sql } from 'kysely';
import { isSqlite } from '../db/prepared.js';
import { dayLists } from './dayRanges.js';
import { loadDays } from './meterDays.js';
import { dayFromSlots, unpackSlots } from './slots.js';

// Handing a row from the database to JavaScript costs several times more than finding it. So the
// database joins the slots of all the meters into one row a day.

const HAS_READS = '+';

function selectJoinedDays(db, meterIds, days) {
  return db
    .selectFrom('meterDays')
    .select([
      'day',
      sql`string_agg(case when opening is null then "meterId" else ${sql.lit(HAS_READS)} || "meterId" end, ',')`.as(
        'labels',
      ),
      sql`cast(string_agg(slots, '') as ${sql.raw(isSqlite(db) ? 'blob' : 'bytea')})`.as('slots'),
      sql`max(length(slots))`.as('size'),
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
  for (const { day, labels, slots, size } of await selectJoinedDays(db, [...daysOf.keys()], days)) {
    const names = labels.split(',');
    // When clocks change, days differ in length between zones, and their floats are not aligned.
    if (size * names.length !== slots.length || size % Float64Array.BYTES_PER_ELEMENT !== 0) {
      for (const [id, rows] of await loadDays(db, meters, day, day + 1))
        daysOf.get(id).push(...rows);
      continue;
    }
    const { buffer, byteOffset } = slots;
    names.forEach((name, index) => {
      const part = { buffer, byteOffset: byteOffset + index * size, length: size };
      const { values, slotFlags } = unpackSlots({ slots: part });
      const row = dayFromSlots(day, values, slotFlags);
      const hasReads = name.startsWith(HAS_READS);
      const id = hasReads ? name.slice(1) : name;
      daysOf.get(id).push(row);
      if (hasReads) rowsWithReads.set(id, [rowsWithReads.get(id)?.[0] ?? row, row]);
    });
  }
  await addReads(db, rowsWithReads);
  return daysOf;
}
