import { existsSync } from 'node:fs';
import { chmod, mkdtemp, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { openDatabase, sqliteFileIn } from '../db/openDatabase.js';
import { conflict, invalid } from '../support/errors.js';
import { copyTables, postgresSource, sqliteSource } from './copyTables.js';
import { chooseOrganisations } from './organisations.js';
import { planTables } from './tablePlan.js';

async function withSqlite(file, options, work) {
  const sqlite = new Database(file, options);
  try {
    return await work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Runs `work` on the data as it stands at one moment, without holding up any writer. */
function withSnapshot({ db, settings }, work) {
  if (settings.databaseUrl) {
    const snapshot = db.transaction().setIsolationLevel('repeatable read');
    return snapshot.execute((trx) => work(postgresSource(trx)));
  }
  return withSqlite(sqliteFileIn(settings.dataDir), { readonly: true }, (sqlite) =>
    work(sqliteSource(sqlite.exec('begin'))),
  );
}

async function copyRowByRow(platform, folder, { orgIds, isEverything, onProgress }) {
  const copy = await openDatabase({ dataDir: folder });
  try {
    const plan = await withSqlite(sqliteFileIn(folder), {}, (sqlite) => planTables(sqlite, orgIds));
    const tables = plan.filter((table) => isEverything || table.condition);
    await withSnapshot(platform, (source) =>
      copy.transaction().execute((trx) => copyTables(source, trx, tables, onProgress)),
    );
  } finally {
    await copy.destroy();
  }
  // One file, which can be read from a read-only disk.
  await withSqlite(sqliteFileIn(folder), {}, (sqlite) => sqlite.pragma('journal_mode = DELETE'));
}

const copyWholeFile = ({ settings }, folder) =>
  withSqlite(sqliteFileIn(settings.dataDir), { readonly: true }, (sqlite) =>
    sqlite.prepare('vacuum into ?').run(sqliteFileIn(folder)),
  );

async function checkTarget({ settings }, file, force) {
  const found = await stat(file).catch(() => null);
  if (found && !found.isFile()) throw invalid(`${file} is not a file. Name a file to write.`);
  if (found && !force) throw conflict(`${file} exists. Name another file, or give --force.`);
  if (!existsSync(path.dirname(file))) throw invalid(`${path.dirname(file)}: no such folder.`);
  const live = !settings.databaseUrl && (await stat(sqliteFileIn(settings.dataDir)));
  if (found && found.ino === live.ino && found.dev === live.dev) {
    throw invalid(`${file} is the database itself. Name another file.`);
  }
}

async function flush(file) {
  const handle = await open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

/**
 * Writes every organisation, or only `org`, to `file`. A backup is itself a SQLite database,
 * whichever kind it came from, so an old one is brought up to date by the usual migrations.
 */
export async function backUp(platform, file, { org, force, onProgress } = {}) {
  const all = await platform.db.selectFrom('organisations').select(['id', 'ref']).execute();
  const chosen = chooseOrganisations(all, org, 'This database');
  await checkTarget(platform, file, force);
  // The file takes its name only when it is whole.
  const folder = await mkdtemp(`${file}.partial-`);
  try {
    const scope = { orgIds: chosen.map(({ id }) => id), isEverything: !org, onProgress };
    if (org || platform.settings.databaseUrl) await copyRowByRow(platform, folder, scope);
    else await copyWholeFile(platform, folder);
    await chmod(sqliteFileIn(folder), 0o600);
    await flush(sqliteFileIn(folder));
    await rename(sqliteFileIn(folder), file);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
  return { file, bytes: (await stat(file)).size, organisations: chosen.map(({ ref }) => ref) };
}
