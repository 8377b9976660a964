import {
  belongsTo,
  createIndex,
  createOwnedTable,
  mayBelongTo,
  required,
  startsAtZero,
} from '../columns.js';

export async function up(db, types) {
  await createOwnedTable(db, 'billingRuns')
    .addColumn('period', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('currency', 'text', required)
    .addColumn('issuer', 'text', required)
    .addColumn('totalCents', 'bigint', startsAtZero)
    .addColumn('billCount', 'integer', startsAtZero)
    .addColumn('heldCount', 'integer', startsAtZero)
    .addColumn('calculatedAt', 'bigint', required)
    // The revisions of everything that the calculation read.
    .addColumn('inputs', 'text', required)
    // Once approved: the latest approved run that compared this month with what was billed for it.
    .addColumn('reconciledBy', 'text')
    // Rises whenever a later run claims an adjustment to this month.
    .addColumn('claimsRevision', 'integer', startsAtZero)
    .addColumn('issuedOn', 'text')
    .addColumn('dueOn', 'text')
    .addUniqueConstraint('billingRuns_period', ['orgId', 'period'])
    .execute();

  // Each meter's terms and use as the run found them, which spares later runs reading them again.
  await db.schema
    .createTable('runMeters')
    .addColumn('runId', 'text', (column) => column.primaryKey().references('billingRuns.id'))
    .addColumn('terms', 'text', required)
    .addColumn('use', 'text', required)
    .execute();

  await createOwnedTable(db, 'bills')
    .addColumn('runId', 'text', belongsTo('billingRuns'))
    .addColumn('tenantId', 'text', belongsTo('tenants'))
    .addColumn('period', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('tenantName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('held', 'integer', startsAtZero)
    .addColumn('sequence', 'bigint')
    .addColumn('number', 'text')
    .addColumn('totalCents', 'bigint', required)
    .addColumn('previousCents', 'bigint')
    // What the total is made of, for the next bill to compare itself with.
    .addColumn('makeUp', 'text', required)
    .addUniqueConstraint('bills_run', ['runId', 'position'])
    .addUniqueConstraint('bills_tenant', ['tenantId', 'period'])
    .addUniqueConstraint('bills_number', ['orgId', 'sequence'])
    .execute();

  // Apart from `bills`, so that sorting, holding and numbering touch only small rows.
  await db.schema
    .createTable('billDocuments')
    .addColumn('runId', 'text', belongsTo('billingRuns'))
    .addColumn('position', 'integer', required)
    .addColumn('document', 'text', required)
    .addPrimaryKeyConstraint('billDocuments_key', ['runId', 'position'])
    .execute();

  await db.schema
    .createTable('billPdfs')
    .addColumn('billId', 'text', (column) => column.primaryKey().references('bills.id'))
    .addColumn('content', types.blob, required)
    .execute();

  await createOwnedTable(db, 'billEntries')
    .addColumn('runId', 'text', belongsTo('billingRuns'))
    .addColumn('tenantId', 'text', belongsTo('tenants'))
    .addColumn('position', 'integer', required)
    .addColumn('key', 'text')
    .addColumn('reason', 'text', required)
    .addColumn('cents', 'bigint', required)
    .addColumn('taxRate', 'text', required)
    .execute();
  await createIndex(db, 'billEntries', ['runId', 'tenantId']);

  // The ledger: what each run charges a tenant, before tax, for one meter or entry of one month.
  await db.schema
    .createTable('claims')
    .addColumn('orgId', 'text', belongsTo('organisations'))
    .addColumn('runId', 'text', belongsTo('billingRuns'))
    .addColumn('tenantId', 'text', belongsTo('tenants'))
    .addColumn('period', 'text', required)
    .addColumn('meterId', 'text', mayBelongTo('meters'))
    .addColumn('entryId', 'text')
    .addColumn('taxRate', 'text', required)
    .addColumn('cents', 'bigint', required)
    .addColumn('thousandthsUsed', 'bigint', required)
    // 'draft'; from Approve 'billed', or 'carried' where the bill was held.
    .addColumn('state', 'text', required)
    .execute();
  await createIndex(db, 'claims', ['runId']);
  await createIndex(db, 'claims', ['orgId', 'state', 'period', 'meterId']);

  await db.schema
    .createTable('runChecks')
    .addColumn('runId', 'text', belongsTo('billingRuns'))
    .addColumn('id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('meterId', 'text')
    .addColumn('billId', 'text')
    .addColumn('acknowledgedBy', 'text')
    .addColumn('acknowledgedByUserId', 'text')
    .addColumn('acknowledgedAt', 'bigint')
    .addPrimaryKeyConstraint('runChecks_key', ['runId', 'id'])
    .execute();

  await db.schema
    .createTable('runHistory')
    .addColumn('runId', 'text', belongsTo('billingRuns'))
    .addColumn('position', 'integer', required)
    .addColumn('action', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('userId', 'text')
    .addColumn('userName', 'text')
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('runHistory_key', ['runId', 'position'])
    .execute();
}
