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
  await createOwnedTable(db, 'users')
    .addColumn('email', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('role', 'text')
    .addColumn('tenantId', 'text', mayBelongTo('tenants'))
    .addColumn('passwordHash', 'text')
    .addColumn('disabled', 'integer', startsAtZero)
    .addUniqueConstraint('users_email', ['email', 'orgId'])
    .execute();
  await createIndex(db, 'users', ['orgId', 'tenantId']);

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('renewedAt', 'bigint', required)
    // The refresh token that was exchanged last.
    .addColumn('spentHash', 'text')
    .execute();
  await createIndex(db, 'sessions', ['userId']);

  await db.schema
    .createTable('sessionTokens')
    .addColumn('accessHash', 'text', primaryKey)
    .addColumn('refreshHash', 'text', (column) => column.notNull().unique())
    .addColumn('parentHash', 'text')
    .addColumn('sessionId', 'text', (column) => belongsTo('sessions')(column).onDelete('cascade'))
    .addColumn('issuedAt', 'bigint', required)
    .execute();
  await createIndex(db, 'sessionTokens', ['sessionId']);

  // Invitations, password links and authorization codes.
  await db.schema
    .createTable('oneTimeCodes')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('purpose', 'text', required)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('details', 'text')
    .execute();
  await createIndex(db, 'oneTimeCodes', ['userId']);

  await createOwnedTable(db, 'gatewayKeys')
    .addColumn('siteId', 'text', belongsTo('sites'))
    .addColumn('hash', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('attempts')
    .addColumn('subjectHash', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('installation')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();
}
