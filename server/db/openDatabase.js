import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely } from 'kysely';
import { migrate } from './migrate.js';
import { sqliteDialect } from './sqliteDialect.js';

export const sqliteFileIn = (dataDir) => path.join(dataDir, 'emc.sqlite');

async function dialectFor({ databaseUrl, dataDir, queryTimeoutMs }, writeQueue) {
  if (databaseUrl)
    return (await import('./postgresDialect.js')).postgresDialect(databaseUrl, queryTimeoutMs);
  if (!dataDir) return sqliteDialect(':memory:', writeQueue);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return sqliteDialect(sqliteFileIn(dataDir), writeQueue);
}

/** PostgreSQL at `databaseUrl`, else SQLite in `dataDir`, else SQLite in memory; migrated. */
export async function openDatabase(location, writeQueue) {
  const db = new Kysely({ dialect: await dialectFor(location, writeQueue) });
  try {
    await migrate(db, { blob: location.databaseUrl ? 'bytea' : 'blob' });
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
