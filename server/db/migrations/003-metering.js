import { belongsTo, createIndex, required } from '../columns.js';

const createMeterTable = (db, name) =>
  db.schema.createTable(name).addColumn('meterId', 'text', belongsTo('meters'));

export async function up(db, types) {
  // What was received: a row for each meter and UTC day. All the other tables follow from this one.
  await createMeterTable(db, 'readingPages')
    .addColumn('day', 'integer', required)
    .addColumn('cleanerState', 'text')
    .addColumn('registers', types.blob)
    .addColumn('intervals', types.blob)
    .addColumn('powers', types.blob)
    .addPrimaryKeyConstraint('readingPages_key', ['day', 'meterId'])
    .execute();

  // Use in 15-minute slots: a row for each meter and site-local day.
  await createMeterTable(db, 'meterDays')
    .addColumn('day', 'integer', required)
    .addColumn('total', 'double precision', required)
    .addColumn('flags', 'integer', required)
    .addColumn('knownSlots', 'integer', required)
    .addColumn('opening', 'double precision')
    .addColumn('closing', 'double precision')
    .addColumn('slots', types.blob, required)
    .addPrimaryKeyConstraint('meterDays_key', ['day', 'meterId'])
    .execute();

  await createMeterTable(db, 'meterMonths')
    .addColumn('orgId', 'text', required)
    .addColumn('siteId', 'text', required)
    .addColumn('period', 'text', required)
    .addColumn('revision', 'bigint', required)
    .addPrimaryKeyConstraint('meterMonths_key', ['orgId', 'period', 'meterId'])
    .execute();
  await createIndex(db, 'meterMonths', ['siteId', 'revision']);

  await createMeterTable(db, 'meterStates')
    .addColumn('orgId', 'text', required)
    .addColumn('siteId', 'text', required)
    .addColumn('revision', 'bigint', required)
    .addColumn('pastRevision', 'bigint', required)
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('liveSeenAt', 'bigint')
    .addColumn('arrivedAt', 'bigint')
    .addColumn('lastWait', 'bigint')
    .addColumn('usualWait', 'bigint')
    .addColumn('power', 'double precision')
    .addColumn('powerAt', 'bigint')
    .addColumn('rate', 'double precision')
    .addColumn('rateAt', 'bigint')
    .addColumn('register', 'double precision')
    .addColumn('registerAt', 'bigint')
    .addColumn('fellAt', 'bigint')
    .addColumn('lastResetAt', 'bigint')
    .addColumn('firstDay', 'integer')
    .addColumn('lastDay', 'integer')
    .addColumn('firstRegisterDay', 'integer')
    .addColumn('lastRegisterDay', 'integer')
    .addColumn('intervalOverhang', 'bigint')
    .addPrimaryKeyConstraint('meterStates_key', ['meterId'])
    .execute();
  await createIndex(db, 'meterStates', ['orgId']);
  await createIndex(db, 'meterStates', ['siteId']);
}
