import { sql } from 'kysely';
import { conflict } from '../support/errors.js';
import { copyTables, sqliteSource } from './copyTables.js';
import { withBackup } from './openBackup.js';
import { chooseOrganisations } from './organisations.js';
import { planTables } from './tablePlan.js';

const idsOf = (organisations) => organisations.map(({ id }) => id);

/** The organisations in the database that these would take the place of. */
async function clashesWith(trx, incoming) {
  const present = await trx.selectFrom('organisations').selectAll().execute();
  return present.filter((held) =>
    incoming.some(({ id, ref }) => id === held.id || ref === held.ref),
  );
}

async function erase(trx, tables) {
  for (const { condition, from } of tables.toReversed()) {
    if (condition) await sql.raw(`delete ${from}`).execute(trx);
  }
}

/** Running servers keep what they have read until a revision moves, so each must pass its old value. */
async function outdateCaches(trx, replaced) {
  for (const old of replaced) {
    const revisions = Object.keys(old).filter((column) => /revision$/i.test(column));
    const raised = (row) =>
      Object.fromEntries(revisions.map((column) => [column, row(column, '+', old[column] + 1)]));
    await trx.updateTable('organisations').set(raised).where('id', '=', old.id).execute();
  }
}

/**
 * Adds the organisations in a backup, or only `org`, in one transaction. One that is already there
 * is refused unless `replace`. Other organisations are left as they are.
 */
export const restore = ({ db, settings }, file, { org, replace, onProgress } = {}) =>
  withBackup(db, file, async (sqlite) => {
    const all = sqlite.prepare('select id, ref from organisations').all();
    const incoming = chooseOrganisations(all, org, file);
    const tables = planTables(sqlite, idsOf(incoming)).filter((table) => !org || table.condition);

    return db.transaction().execute(async (trx) => {
      // Writers wait, as they do on SQLite, or one could add to what is being erased.
      if (replace && settings.databaseUrl) {
        const names = sql.join(tables.map(({ name }) => sql.table(name)));
        await sql`lock table ${names} in exclusive mode`.execute(trx);
      }
      const replaced = await clashesWith(trx, incoming);
      const replacedRefs = replaced.map(({ ref }) => ref);
      if (replaced.length > 0) {
        if (!replace) {
          throw conflict(
            `This database already holds ${replacedRefs.join(', ')}. Restore into an empty one, or give --replace to lose everything since the backup.`,
          );
        }
        await erase(trx, planTables(sqlite, idsOf(replaced)));
      }
      await copyTables(sqliteSource(sqlite), trx, tables, onProgress);
      await outdateCaches(trx, replaced);
      return { file, organisations: incoming.map(({ ref }) => ref), replaced: replacedRefs };
    });
  });
