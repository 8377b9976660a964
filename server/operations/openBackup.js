import { chmod, copyFile, mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import { openDatabase, sqliteFileIn } from '../db/openDatabase.js';
import { conflict, invalid } from '../support/errors.js';

function openChecked(file) {
  let sqlite;
  try {
    sqlite = new Database(file, { readonly: true });
    const migrations = sqlite.prepare('select name from kysely_migration').pluck().all();
    const verdict = sqlite.pragma('quick_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
    return { sqlite, migrations };
  } catch (error) {
    sqlite?.close();
    throw invalid(`${file} is damaged, or is not from "emc backup" (${error.message}).`);
  }
}

/** Runs `work` on a backup in the same format as `db`. An older one is migrated in a copy. */
export async function withBackup(db, file, work) {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw invalid(`${file}: there is no such file.`);
  const known = await db.selectFrom('kysely_migration').select('name').execute();
  const opened = openChecked(file);
  let { sqlite } = opened;
  let folder;
  try {
    if (!opened.migrations.every((applied) => known.some(({ name }) => name === applied))) {
      throw conflict(
        `${file} is from a newer version of emc. Upgrade emc first.`,
        'newer_database',
      );
    }
    if (opened.migrations.length < known.length) {
      sqlite.close();
      folder = await mkdtemp(path.join(tmpdir(), 'emc-restore-'));
      await copyFile(file, sqliteFileIn(folder));
      await chmod(sqliteFileIn(folder), 0o600);
      await (await openDatabase({ dataDir: folder })).destroy();
      sqlite = new Database(sqliteFileIn(folder));
    }
    return await work(sqlite.exec('begin'));
  } finally {
    sqlite.close();
    if (folder) await rm(folder, { recursive: true, force: true });
  }
}
