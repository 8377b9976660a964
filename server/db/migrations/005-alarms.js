import { belongsTo, createIndex, createOwnedTable, required, startsAtZero } from '../columns.js';

export async function up(db) {
  // Rises whenever one of the site's alarms is raised, acknowledged or cleared.
  await db.schema.alterTable('sites').addColumn('alarmsRevision', 'bigint', startsAtZero).execute();
  // These move with every change to an organisation's rules or alarms.
  const organisations = db.schema.alterTable('organisations');
  await organisations.addColumn('watchRevision', 'bigint', startsAtZero).execute();
  await organisations.addColumn('watchChangedAt', 'bigint', startsAtZero).execute();

  await createOwnedTable(db, 'alarmRules')
    .addColumn('name', 'text', required)
    .addColumn('scopeType', 'text', required)
    .addColumn('scopeId', 'text', required)
    .addColumn('metric', 'text', required)
    .addColumn('op', 'text', required)
    .addColumn('threshold', 'double precision', required)
    .addColumn('durationMin', 'integer', required)
    .addColumn('severity', 'text', required)
    .addColumn('enabled', 'integer', required)
    // Set while the condition holds but has not yet lasted the duration.
    .addColumn('heldSince', 'bigint')
    .execute();
  await createIndex(db, 'alarmRules', ['orgId']);

  await createOwnedTable(db, 'alarms')
    .addColumn('siteId', 'text', belongsTo('sites'))
    .addColumn('meterId', 'text', belongsTo('meters'))
    // No foreign key: an alarm stays in the history after its rule is deleted.
    .addColumn('ruleId', 'text')
    // The rule's id, or the meter's for an outage; null once cleared. So each has one open alarm.
    .addColumn('openFor', 'text', (column) => column.unique())
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('severity', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('raisedAt', 'bigint', required)
    .addColumn('acknowledgedBy', 'text')
    .addColumn('clearedAt', 'bigint')
    // Orders a list by state and then by age, in one column that a cursor can follow.
    .addColumn('urgency', 'bigint', required)
    // Outages of one incident share a notice. Null until it has been sent.
    .addColumn('incident', 'text')
    .execute();
  await createIndex(db, 'alarms', ['orgId', 'state']);
  await createIndex(db, 'alarms', ['orgId', 'urgency']);
  await createIndex(db, 'alarms', ['meterId', 'state']);

  await createIndex(db, 'events', ['orgId', 'type', 'at']);
}
