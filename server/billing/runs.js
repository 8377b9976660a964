import { RUN_STEPS } from '#rules/runStates';
import { withLock } from '../db/transactions.js';
import { conflict, notFound } from '../support/errors.js';

export const runsOf = (db, orgId) =>
  db.selectFrom('billingRuns').selectAll().where('orgId', '=', orgId);

export const findRun = (db, orgId, runId) =>
  runsOf(db, orgId)
    .where('id', '=', runId)
    .executeTakeFirstOrThrow(() => notFound('Billing run'));

export const findRunOfPeriod = (db, orgId, period) =>
  runsOf(db, orgId).where('period', '=', period).executeTakeFirst();

export const updateRun = (trx, runId, fields) =>
  trx.updateTable('billingRuns').set(fields).where('id', '=', runId).execute();

/** An organisation's runs share claims and bill numbers, so they change one at a time. */
export const withBillingLock = (db, orgId, work) => withLock(db, `billing:${orgId}`, work);

const STANDING = {
  draft: 'is still a draft',
  reviewed: 'has been approved',
  published: 'has been published',
  sent: 'has been sent',
};

export function requireStatus(run, status, what) {
  if (run.status === status) return;
  throw conflict(`This run ${STANDING[run.status]}, so it cannot be ${what} now.`, 'wrong_status');
}

export function requireVersion(run, version) {
  if (run.version === version) return;
  throw conflict(
    `This run has changed since version ${version}. Review version ${run.version} and try again.`,
    'stale_version',
  );
}

/** Adds to the run's history. An actor with no name is the platform itself. */
export async function record(trx, { runId, actor, at }, action, message) {
  const { count } = await trx
    .selectFrom('runHistory')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('runId', '=', runId)
    .executeTakeFirstOrThrow();
  const { userId = null, name: userName = null } = actor;
  await trx
    .insertInto('runHistory')
    .values({ runId, position: count, action, message, userId, userName, at })
    .execute();
}

/** Runs `work({trx, run, note})` under the lock, where `note(action, message)` adds to the history. */
export const changeRun = (platform, actor, runId, work) =>
  withBillingLock(platform.db, actor.orgId, async (trx) => {
    const run = await findRun(trx, actor.orgId, runId);
    const note = (action, message) =>
      record(trx, { runId, actor, at: platform.now() }, action, message);
    return work({ trx, run, note });
  });

const DONE = { approve: 'approved', publish: 'published', send: 'sent' };

/** Takes one of RUN_STEPS, wholly or not at all. `work` gives the history's message. */
export const takeStep = (platform, actor, runId, step, work) =>
  changeRun(platform, actor, runId, async (change) => {
    const { from, to } = RUN_STEPS[step];
    requireStatus(change.run, from, DONE[step]);
    await change.note(DONE[step], await work(change));
    await updateRun(change.trx, runId, { status: to });
  });

export async function refreshTotals(trx, runId) {
  const groups = await trx
    .selectFrom('bills')
    .select(({ fn }) => ['held', fn.countAll().as('count'), fn.sum('totalCents').as('cents')])
    .where('runId', '=', runId)
    .groupBy('held')
    .execute();
  const [billed, held] = [0, 1].map((flag) => groups.find((group) => group.held === flag));
  await updateRun(trx, runId, {
    totalCents: billed?.cents ?? 0,
    billCount: billed?.count ?? 0,
    heldCount: held?.count ?? 0,
  });
}
