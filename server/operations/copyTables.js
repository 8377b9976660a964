import { sql } from 'kysely';
import { insertRows } from '../db/bulk.js';

const BATCH_BYTES = 4 * 1024 * 1024;
const MOST_ROWS = 2048;

const sizeOf = (row) => Object.values(row).reduce((size, value) => size + (value?.length ?? 8), 1);

// Rows run from a few bytes to a floor plan's megabytes, so a batch is sized by the one before it.
const nextBatchSize = (rows) =>
  Math.ceil(Math.min(MOST_ROWS, rows.length * 2, BATCH_BYTES / Math.max(...rows.map(sizeOf))));

/** A source gives a query's rows in batches. Each is read within the caller's one transaction. */
export const sqliteSource = (sqlite) =>
  function* batchesOf(query) {
    let [rows, size] = [[], 0];
    for (const row of sqlite.prepare(query).iterate()) {
      rows.push(row);
      size += sizeOf(row);
      if (rows.length < MOST_ROWS && size < BATCH_BYTES) continue;
      yield rows;
      [rows, size] = [[], 0];
    }
    if (rows.length > 0) yield rows;
  };

export const postgresSource = (trx) =>
  async function* batchesOf(query) {
    await sql.raw(`declare copying no scroll cursor for ${query}`).execute(trx);
    const fetch = async (count) => (await sql.raw(`fetch ${count} from copying`).execute(trx)).rows;
    for (let rows = await fetch(1); rows.length > 0; rows = await fetch(nextBatchSize(rows))) {
      yield rows;
    }
    await sql`close copying`.execute(trx);
  };

/** Copies the tables of a plan into the transaction `trx`, holding one batch at a time. */
export async function copyTables(batchesOf, trx, tables, onProgress) {
  let copied = 0;
  for (const { name, key, condition, from } of tables) {
    // The target keeps what it knows about itself, such as its address.
    const onConflict = !condition && key.length > 0 ? { ignoreOn: key } : {};
    for await (const rows of batchesOf(`select * ${from}`)) {
      await insertRows(trx, name, rows, onConflict);
      copied += rows.length;
      await onProgress?.(copied);
    }
  }
}
