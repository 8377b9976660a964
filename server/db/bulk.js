import { CompiledQuery } from 'kysely';
import { isSqlite, prepared } from './prepared.js';

// The query builder costs more than the database on thousands of rows, so these write plain SQL.
// Table and column names come from our own code, never from input.

const ROWS_PER_STATEMENT = [128, 64, 32, 16, 8, 4, 2, 1];
const quoted = (name) => `"${name}"`;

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

function conflictClause(columns, { replaceOn, ignoreOn, fixed = [] }) {
  if (ignoreOn) return ` on conflict (${ignoreOn.map(quoted)}) do nothing`;
  if (!replaceOn) return '';
  const updates = columns
    .filter((column) => !replaceOn.includes(column) && !fixed.includes(column))
    .map((column) => `${quoted(column)} = excluded.${quoted(column)}`);
  return ` on conflict (${replaceOn.map(quoted)}) do update set ${updates}`;
}

const insert = prepared((db, table, columns, size, onConflict) => {
  const head = `insert into ${quoted(table)} (${columns.map(quoted)}) values `;
  const text = head + placeholders(db, size, columns.length) + conflictClause(columns, onConflict);
  return { compile: () => CompiledQuery.raw(text) };
});

/**
 * Inserts rows that all have the first row's keys. `replaceOn` or `ignoreOn` lists the unique
 * columns on which an existing row is overwritten or kept; `fixed` columns never change, which
 * spares their indexes. Call it within a transaction.
 */
export async function insertRows(db, table, rows, onConflict = {}) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  let next = 0;
  // A few fixed sizes keep the statements few enough to stay prepared.
  for (const size of ROWS_PER_STATEMENT) {
    for (; rows.length - next >= size; next += size) {
      const parameters = [];
      for (let index = next; index < next + size; index += 1) {
        for (const column of columns) parameters.push(rows[index][column] ?? null);
      }
      await insert(db, parameters, table, columns, size, onConflict);
    }
  }
}
