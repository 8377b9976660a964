import { createHash } from 'node:crypto';
import { scrubCrash } from '#rules/crashReport';
import { withLock } from '../db/transactions.js';

export const REPORTS_KEPT = 200;

/** Counts a crash under its scrubbed text. Nothing about the sender is stored. */
export function recordCrash({ db, now }, { platform, appVersion, ...crash }) {
  const report = { ...scrubCrash(crash), platform, appVersion };
  const fingerprint = createHash('sha256').update(JSON.stringify(report)).digest('hex');
  return withLock(db, 'crashReports', async (trx) => {
    await trx
      .insertInto('crashReports')
      .values({ fingerprint, ...report, count: 1, lastAt: now() })
      .onConflict((clash) =>
        clash
          .column('fingerprint')
          .doUpdateSet((row) => ({ count: row('crashReports.count', '+', 1), lastAt: now() })),
      )
      .execute();
    const newest = newestFirst(trx).select('fingerprint').limit(REPORTS_KEPT);
    await trx.deleteFrom('crashReports').where('fingerprint', 'not in', newest).execute();
  });
}

const newestFirst = (db) => db.selectFrom('crashReports').orderBy('lastAt', 'desc');

export const loadCrashes = (db) =>
  newestFirst(db)
    .select(['message', 'stack', 'platform', 'appVersion', 'count', 'lastAt'])
    .execute();
