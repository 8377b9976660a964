import { sql } from 'kysely';

// Reading a column costs more than finding its row, so only what the live figures use is read.
const STATE = [
  'meterStates.meterId',
  'lastSeenAt',
  'power',
  'powerAt',
  'rate',
  'rateAt',
  'register',
  'registerAt',
  'fellAt',
  'pastRevision',
];

export const slotsKey = (day) => `slots${day}`;

/**
 * Gives a function from a site's `readingsRevision` to the meters written since it had that value.
 * Each comes as its state, with its stored slots for each of `days` under `slotsKey(day)`.
 */
export function changedMetersQuery(db, siteId, days) {
  const slotsOn = (day) =>
    db
      .selectFrom('meterDays')
      .select('slots')
      .where('meterDays.meterId', '=', sql.ref('meterStates.meterId'))
      .where('day', '=', sql.lit(day))
      .as(slotsKey(day));
  const query = db
    .selectFrom('meterStates')
    .select([...STATE, ...days.map(slotsOn)])
    .where('siteId', '=', siteId)
    .where('revision', '>', 0)
    .compile();
  return async (revision) =>
    (await db.executeQuery({ ...query, parameters: [siteId, revision] })).rows;
}
