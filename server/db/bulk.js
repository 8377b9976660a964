import { CompiledQuery, SqliteAdapter } from 'kysely';

// The query builder costs more than the database on thousands of rows, so these write plain SQL.
// Table and column names come from our own code, never from input.

const ROWS_PER_STATEMENT = [128, 32, 8, 1];
const quoted = (name) => `"${name}"`;

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

function placeholders(db, rowCount, columnCount) {
  if (isSqlite(db)) {
    return Array(rowCount)
      .fill(`(${Array(columnCount).fill('?')})`)
      .join();
  }
  const row = (_, rowIndex) =>
    `(${Array.from({ length: columnCount }, (_, column) => `$${rowIndex * columnCount + column + 1}`)})`;
  return Array.from({ length: rowCount }, row).join();
}

function conflictClause(columns, { replaceOn, ignoreOn }) {
  if (ignoreOn) return ` on conflict (${ignoreOn.map(quoted)}) do nothing`;
  if (!replaceOn) return '';
  const updates = columns
    .filter((column) => !replaceOn.includes(column))
    .map((column) => `${quoted(column)} = excluded.${quoted(column)}`);
  return ` on conflict (${replaceOn.map(quoted)}) do update set ${updates}`;
}

// Our own code has few kinds of insert, and each one's long text is slow to write and to look up.
const statements = new Map();

function statementFor(db, { table, columns, size, onConflict }) {
  const key = JSON.stringify([isSqlite(db), table, columns, size, onConflict]);
  if (!statements.has(key)) {
    const head = `insert into ${quoted(table)} (${columns.map(quoted)}) values `;
    statements.set(
      key,
      head + placeholders(db, size, columns.length) + conflictClause(columns, onConflict),
    );
  }
  return statements.get(key);
}

/**
 * Inserts rows that all have the first row's keys. `replaceOn` or `ignoreOn` lists the unique
 * columns on which an existing row is overwritten or kept. Call it within a transaction.
 */
export async function insertRows(db, table, rows, onConflict = {}) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  let next = 0;
  // A few fixed sizes keep the statements few enough to stay prepared.
  for (const size of ROWS_PER_STATEMENT) {
    if (rows.length - next < size) continue;
    const text = statementFor(db, { table, columns, size, onConflict });
    for (; rows.length - next >= size; next += size) {
      const parameters = [];
      for (let index = next; index < next + size; index += 1) {
        for (const column of columns) parameters.push(rows[index][column] ?? null);
      }
      await db.executeQuery(CompiledQuery.raw(text, parameters));
    }
  }
}
