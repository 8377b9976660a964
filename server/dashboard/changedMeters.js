import { sql } from 'kysely';
import { prepared } from '../db/prepared.js';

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

const writtenSince = prepared((db, ...days) => {
  const slotsOn = (day) =>
    db
      .selectFrom('meterDays')
      .select('slots')
      .where('meterDays.meterId', '=', sql.ref('meterStates.meterId'))
      .where('day', '=', sql.lit(day))
      .as(slotsKey(day));
  return db
    .selectFrom('meterStates')
    .select([...STATE, ...days.map(slotsOn)])
    .where('siteId', '=', '')
    .where('revision', '>', 0);
});

/**
 * Gives a function from a site's `readingsRevision` to the meters written since it had that value.
 * Each comes as its state, with its stored slots for each of `days` under `slotsKey(day)`.
 */
export const changedMetersQuery = (db, siteId, days) => (revision) =>
  writtenSince(db, [siteId, revision], ...days);
