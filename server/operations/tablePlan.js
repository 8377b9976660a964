// Which tables there are, and whose their rows are, is read from the schema. A new table is backed
// up and restored with no change here.

const OWNER = 'organisations';

const quoted = (name) => `"${name.replaceAll('"', '""')}"`;
const literal = (text) => `'${text.replaceAll("'", "''")}'`;

function describe(sqlite, name) {
  const columns = sqlite.pragma(`table_info(${quoted(name)})`);
  const isRequired = (link) =>
    columns.some((column) => column.name === link.from && (column.notnull || column.pk));
  const links = sqlite.pragma(`foreign_key_list(${quoted(name)})`);
  return {
    name,
    key: columns.filter((column) => column.pk).map((column) => column.name),
    hasOrgId: columns.some((column) => column.name === 'orgId'),
    parents: links.map((link) => link.table).filter((parent) => parent !== name),
    requiredLinks: links.filter(isRequired),
  };
}

/** SQL that picks the rows of these organisations, or null for a table of the installation's own. */
function ownerCondition(table, planned, ids) {
  if (table.name === OWNER) return `"id" in (${ids})`;
  if (table.hasOrgId) return `"orgId" in (${ids})`;
  const link = table.requiredLinks.find((each) => planned.get(each.table)?.condition);
  if (!link) return null;
  const { condition } = planned.get(link.table);
  return `${quoted(link.from)} in (select ${quoted(link.to)} from ${quoted(link.table)} where ${condition})`;
}

/**
 * Every table of an open SQLite database, parents first, as `{name, key, condition, from}`.
 * `from` is the SQL, for either database, that names the table and the rows of `orgIds` in it.
 */
export function planTables(sqlite, orgIds) {
  const ids = orgIds.map(literal).join();
  const planned = new Map();
  function plan(name) {
    if (planned.has(name)) return;
    const table = describe(sqlite, name);
    table.parents.forEach(plan);
    const condition = ownerCondition(table, planned, ids);
    const from = `from ${quoted(name)}${condition ? ` where ${condition}` : ''}`;
    planned.set(name, { name, key: table.key, condition, from });
  }
  const names = sqlite.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
  names.filter((name) => !/^(kysely|sqlite)_/.test(name)).forEach(plan);
  return [...planned.values()];
}
