import { SqliteAdapter } from 'kysely';
import { LRUCache } from 'lru-cache';

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

/**
 * For a query that runs so often that building it costs more than answering it. Gives
 * `run(db, parameters, ...shape)`, which calls `build(db, ...shape)` once for each shape and puts
 * `parameters` in place of that query's own, in order.
 */
export function prepared(build) {
  const queries = new LRUCache({ max: 200 });
  return async (db, parameters, ...shape) => {
    const key = JSON.stringify([isSqlite(db), shape]);
    if (!queries.has(key)) queries.set(key, build(db, ...shape).compile());
    return (await db.executeQuery({ ...queries.get(key), parameters })).rows;
  };
}

/** Stands for a list of `count` parameters. */
export const blanks = (count) => Array(count).fill('');
