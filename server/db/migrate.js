import { Migrator } from 'kysely';
import { conflict } from '../support/errors.js';
import * as estate from './migrations/001-estate.js';
import * as accounts from './migrations/002-accounts.js';
import * as metering from './migrations/003-metering.js';
import * as billing from './migrations/004-billing.js';
import * as alarms from './migrations/005-alarms.js';
import * as notices from './migrations/006-notices.js';
import * as shortSlots from './migrations/007-short-slots.js';

const MIGRATIONS = {
  '001-estate': estate,
  '002-accounts': accounts,
  '003-metering': metering,
  '004-billing': billing,
  '005-alarms': alarms,
  '006-notices': notices,
  '007-short-slots': shortSlots,
};

async function appliedNames(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === 'kysely_migration')) return [];
  return (await db.selectFrom('kysely_migration').select('name').execute()).map((row) => row.name);
}

/** `types` names the column types that SQLite and PostgreSQL spell differently. */
export async function migrate(db, types) {
  const applied = await appliedNames(db);
  if (applied.some((name) => !(name in MIGRATIONS))) {
    throw conflict(
      'This database was written by a newer version of emc. Upgrade emc; nothing was changed.',
      'newer_database',
    );
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return;

  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, { up }]) => [name, { up: (trx) => up(trx, types) }]),
  );
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
