// Column modifiers for migrations. Instants are bigint epoch milliseconds, flags are 0 or 1,
// decimals and JSON are text.
export const primaryKey = (column) => column.primaryKey();
export const required = (column) => column.notNull();
export const startsAtZero = (column) => column.notNull().defaultTo(0);
export const belongsTo = (table) => (column) => column.notNull().references(`${table}.id`);
export const mayBelongTo = (table) => (column) => column.references(`${table}.id`);

/** A table whose rows have an id and belong to an organisation. */
export const createOwnedTable = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('id', 'text', primaryKey)
    .addColumn('orgId', 'text', belongsTo('organisations'));

export const createIndex = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
