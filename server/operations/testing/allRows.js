import assert from 'node:assert/strict';

const asText = (row) =>
  JSON.stringify(
    Object.entries(row)
      .map(([column, value]) => [column, Buffer.isBuffer(value) ? value.toString('base64') : value])
      .sort(([a], [b]) => a.localeCompare(b)),
  );

/** Gives a function that reads every row as a line of text, alike on either database. */
export async function rowReader(db, { except = [] } = {}) {
  const tables = (await db.introspection.getTables()).filter(({ name }) => !except.includes(name));
  const read = async ({ name }) =>
    (await db.selectFrom(name).selectAll().execute()).map((row) => `${name} ${asText(row)}`);
  return async () => (await Promise.all(tables.map(read))).flat().sort();
}

export const allRows = async (db, options) => (await rowReader(db, options))();

/** Fails showing only the rows that differ. */
export function assertSameRows(actual, expected) {
  const only = (rows, others) => rows.filter((row) => !others.includes(row));
  assert.deepEqual(only(actual, expected), only(expected, actual));
  assert.equal(actual.length, expected.length);
}
