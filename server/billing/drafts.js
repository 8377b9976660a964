import { conflict } from '../support/errors.js';
import { newId } from '../support/ids.js';
import { calculateDraft } from './drafting/calculateDraft.js';
import { isOutdated } from './drafting/inputs.js';
import { storeDraft } from './drafting/storeDraft.js';
import { findRun, findRunOfPeriod, record, requireStatus, withBillingLock } from './runs.js';

const ATTEMPTS = 5;

// The calculation holds no lock, so its result is stored only if the run is as it was before.
async function calculateAndStore(platform, actor, period, before) {
  const { orgId } = actor;
  const run = before ?? { id: newId(), orgId, period, version: 0 };
  const draft = await calculateDraft(platform, run);
  return withBillingLock(platform.db, orgId, async (trx) => {
    const latest = await findRunOfPeriod(trx, orgId, period);
    if (latest && (latest.version !== run.version || latest.status !== 'draft')) return null;
    await storeDraft(trx, run, draft);
    const entry = before
      ? ['recalculated', `Recalculated as version ${run.version + 1}`]
      : ['created', 'Made the draft'];
    await record(trx, { runId: run.id, actor, at: platform.now() }, ...entry);
    return run.id;
  });
}

/** Gives the id of the period's run, calculating it if it is new or `needsWork(run)` says so. */
export async function draftRun(platform, actor, period, needsWork) {
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    const run = await findRunOfPeriod(platform.db, actor.orgId, period);
    if (run && !(await needsWork(run))) return run.id;
    const runId = await calculateAndStore(platform, actor, period, run);
    if (runId) return runId;
  }
  throw conflict('Others keep changing this run. Try again in a moment.', 'run_busy');
}

/** The id of the period's one run. A draft is brought up to date, but never changed for nothing. */
export const ensureRun = (platform, actor, period) =>
  draftRun(platform, actor, period, (run) => run.status === 'draft' && isOutdated(platform, run));

export async function recalculateRun(platform, actor, runId) {
  const { period } = await findRun(platform.db, actor.orgId, runId);
  await draftRun(platform, actor, period, (run) => {
    requireStatus(run, 'draft', 'recalculated');
    return true;
  });
}
