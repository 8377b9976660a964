import {
  belongsTo,
  createIndex,
  createOwnedTable,
  mayBelongTo,
  primaryKey,
  required,
  startsAtZero,
} from '../columns.js';

export async function up(db, types) {
  await db.schema.createTable('locks').addColumn('name', 'text', primaryKey).execute();

  await db.schema
    .createTable('organisations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('ref', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('address', 'text')
    .addColumn('taxId', 'text')
    .addColumn('contact', 'text')
    .addColumn('howToPay', 'text')
    .addColumn('paymentDays', 'integer', (column) => column.notNull().defaultTo(14))
    .addColumn('numberPrefix', 'text', (column) => column.notNull().defaultTo('INV-'))
    .addColumn('firstNumber', 'bigint', (column) => column.notNull().defaultTo(1))
    .addColumn('simulated', 'integer', startsAtZero)
    // Rises with every change to the tables below, so that each server knows when to reload them.
    .addColumn('revision', 'bigint', startsAtZero)
    .execute();

  await createOwnedTable(db, 'sites')
    .addColumn('ref', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('timeZone', 'text', required)
    // Rises with every change to the site's readings. Raising it also takes the site's write lock.
    .addColumn('readingsRevision', 'bigint', startsAtZero)
    .addUniqueConstraint('sites_ref', ['orgId', 'ref'])
    .execute();

  await createOwnedTable(db, 'buildings')
    .addColumn('siteId', 'text', belongsTo('sites'))
    .addColumn('name', 'text', required)
    .addUniqueConstraint('buildings_name', ['siteId', 'name'])
    .execute();

  await createOwnedTable(db, 'floors')
    .addColumn('buildingId', 'text', belongsTo('buildings'))
    .addColumn('name', 'text', required)
    .addColumn('planHash', 'text')
    .addUniqueConstraint('floors_name', ['buildingId', 'name'])
    .execute();

  await db.schema
    .createTable('floorPlans')
    .addColumn('floorId', 'text', (column) => column.primaryKey().references('floors.id'))
    .addColumn('contentType', 'text', required)
    .addColumn('image', types.blob, required)
    .execute();

  await createOwnedTable(db, 'tenants')
    .addColumn('ref', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('email', 'text')
    .addColumn('address', 'text')
    .addColumn('taxId', 'text')
    .addUniqueConstraint('tenants_ref', ['orgId', 'ref'])
    .execute();

  await createOwnedTable(db, 'tariffs')
    .addColumn('ref', 'text', required)
    .addColumn('versions', 'text', required)
    .addUniqueConstraint('tariffs_ref', ['orgId', 'ref'])
    .execute();

  await createOwnedTable(db, 'meters')
    .addColumn('siteId', 'text', belongsTo('sites'))
    .addColumn('floorId', 'text', belongsTo('floors'))
    .addColumn('serial', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('unit', 'text', required)
    .addColumn('direction', 'text', (column) => column.notNull().defaultTo('import'))
    .addColumn('multiplier', 'double precision', (column) => column.notNull().defaultTo(1))
    .addColumn('wrapsAt', 'double precision')
    .addColumn('parentId', 'text')
    .addColumn('gateway', 'text')
    .addColumn('x', 'double precision')
    .addColumn('y', 'double precision')
    .addColumn('mqtt', 'text')
    .addUniqueConstraint('meters_serial', ['orgId', 'serial'])
    .execute();

  await db.schema
    .createTable('meterSwaps')
    .addColumn('orgId', 'text', belongsTo('organisations'))
    .addColumn('meterId', 'text', belongsTo('meters'))
    .addColumn('at', 'bigint', required)
    .addColumn('closing', 'double precision', required)
    .addColumn('opening', 'double precision', required)
    .addPrimaryKeyConstraint('meterSwaps_key', ['meterId', 'at'])
    .execute();

  await createOwnedTable(db, 'stays')
    .addColumn('meterId', 'text', belongsTo('meters'))
    .addColumn('tenantId', 'text', belongsTo('tenants'))
    .addColumn('tariffId', 'text', mayBelongTo('tariffs'))
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint')
    .addColumn('formerDates', 'text')
    .addUniqueConstraint('stays_start', ['meterId', 'startsAt'])
    .execute();
  await createIndex(db, 'stays', ['tenantId']);

  await createOwnedTable(db, 'events')
    .addColumn('siteId', 'text', belongsTo('sites'))
    .addColumn('meterId', 'text', mayBelongTo('meters'))
    .addColumn('type', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await createIndex(db, 'events', ['orgId', 'at']);
  await createIndex(db, 'events', ['siteId', 'at']);
  await createIndex(db, 'events', ['meterId', 'at']);
}
