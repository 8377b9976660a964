import {
  belongsTo,
  createIndex,
  createOwnedTable,
  mayBelongTo,
  primaryKey,
  required,
  startsAtZero,
} from '../columns.js';

export async function up(db) {
  await createOwnedTable(db, 'notices')
    .addColumn('key', 'text', required)
    .addColumn('batch', 'text')
    .addColumn('topic', 'text', required)
    // Null for a notice to the organisation's operators.
    .addColumn('tenantId', 'text', mayBelongTo('tenants'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('data', 'text', required)
    .addColumn('mail', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addUniqueConstraint('notices_key', ['orgId', 'key'])
    .execute();
  await createIndex(db, 'notices', ['batch', 'createdAt']);

  // One row for each way that a notice goes, or could not go, to someone.
  await db.schema
    .createTable('deliveries')
    .addColumn('id', 'text', primaryKey)
    .addColumn('noticeId', 'text', (column) => belongsTo('notices')(column).onDelete('cascade'))
    .addColumn('channel', 'text', required)
    // A user's id, a mail address or a push token's id; empty where there is nobody to send to.
    .addColumn('target', 'text', required)
    .addColumn('label', 'text')
    .addColumn('state', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('attempts', 'integer', startsAtZero)
    .addColumn('queuedAt', 'bigint', required)
    .addColumn('changedAt', 'bigint', required)
    // When a pending delivery may next be claimed. A claim moves it on, so it doubles as the lease.
    .addColumn('dueAt', 'bigint', required)
    .addColumn('claim', 'text')
    .addUniqueConstraint('deliveries_target', ['noticeId', 'channel', 'target'])
    .execute();
  await createIndex(db, 'deliveries', ['state', 'channel', 'dueAt']);
  await createIndex(db, 'deliveries', ['target', 'state', 'queuedAt']);

  await db.schema
    .createTable('mutedTopics')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('topic', 'text', required)
    .addPrimaryKeyConstraint('mutedTopics_key', ['userId', 'topic'])
    .execute();

  await createOwnedTable(db, 'pushTokens')
    .addColumn('userId', 'text', belongsTo('users'))
    // A token goes with its session, however that ends.
    .addColumn('sessionId', 'text', (column) => belongsTo('sessions')(column).onDelete('cascade'))
    .addColumn('registeredAt', 'bigint', required)
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('platform', 'text', required)
    .execute();
  await createIndex(db, 'pushTokens', ['userId']);
  await createIndex(db, 'pushTokens', ['sessionId']);

  await db.schema
    .createTable('crashReports')
    .addColumn('fingerprint', 'text', primaryKey)
    .addColumn('message', 'text', required)
    .addColumn('stack', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('appVersion', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('lastAt', 'bigint', required)
    .execute();
}
