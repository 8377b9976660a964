import { CHECK_KINDS } from '#rules/checkKinds';
import { pageOfArray } from '../http/paging.js';
import { shiftPeriod, toIso } from '../support/calendar.js';
import { indexBy } from '../support/collections.js';
import { isBlocker, loadChecks } from './acknowledgements.js';
import { countDeliveries } from './deliveries.js';
import { hasEnded, isOutdated, isStale, loadApprovedBefore } from './drafting/inputs.js';
import { findRun, findRunOfPeriod, runsOf } from './runs.js';

async function countOpenChecks(db, run) {
  const counts = { openBlockers: 0, openWarnings: 0 };
  if (run.status !== 'draft') return counts;
  const groups = await db
    .selectFrom('runChecks')
    .leftJoin('bills', 'bills.id', 'runChecks.billId')
    .select(({ fn }) => ['kind', fn.countAll().as('count')])
    .where('runChecks.runId', '=', run.id)
    .where('acknowledgedAt', 'is', null)
    .where((check) => check.or([check('held', 'is', null), check('held', '=', 0)]))
    .groupBy('kind')
    .execute();
  for (const group of groups)
    counts[isBlocker(group) ? 'openBlockers' : 'openWarnings'] += group.count;
  return counts;
}

const summarise = async (db, run, previous) => ({
  id: run.id,
  period: run.period,
  status: run.status,
  version: run.version,
  currency: run.currency,
  total: run.totalCents / 100,
  billCount: run.billCount,
  heldCount: run.heldCount,
  previousTotal: previous ? previous.totalCents / 100 : null,
  calculatedAt: toIso(run.calculatedAt),
  ...(await countOpenChecks(db, run)),
});

export async function listRuns({ db }, { orgId }, { status, ...paging }) {
  const runs = await runsOf(db, orgId).orderBy('period', 'desc').execute();
  const byPeriod = indexBy(runs, (run) => run.period);
  const wanted = runs.filter((run) => !status || run.status === status);
  const { items, next } = pageOfArray(wanted, paging);
  const summaries = items.map((run) =>
    summarise(db, run, byPeriod.get(shiftPeriod(run.period, -1))),
  );
  return { items: await Promise.all(summaries), next };
}

async function loadHistory(db, runId) {
  const rows = await db
    .selectFrom('runHistory')
    .select(['action', 'message', 'userName as by', 'at'])
    .where('runId', '=', runId)
    .orderBy('position')
    .execute();
  return rows.map((row) => ({ ...row, at: toIso(row.at) }));
}

const describeCheck = (check) => ({
  ...check,
  severity: CHECK_KINDS[check.kind].severity,
  held: check.held === 1,
  acknowledgedAt: toIso(check.acknowledgedAt),
});

async function freshnessOf(platform, run) {
  if (run.status !== 'draft') return { monthEnded: true, stale: false, outdated: false };
  const approved = await loadApprovedBefore(platform.db, run.orgId, run.period);
  return {
    monthEnded: hasEnded(await platform.estates.get(run.orgId), run.period, platform.now()),
    stale: isStale(JSON.parse(run.inputs), approved),
    outdated: await isOutdated(platform, run),
  };
}

/**
 * A run with its checks and history. The version is read first, so a change meanwhile can only
 * make it stale: it never vouches for figures newer than those shown with it.
 */
export async function loadRun(platform, { orgId }, runId) {
  const { db } = platform;
  const run = await findRun(db, orgId, runId);
  return {
    ...(await summarise(db, run, await findRunOfPeriod(db, orgId, shiftPeriod(run.period, -1)))),
    ...(await freshnessOf(platform, run)),
    checks: (await loadChecks(db, runId)).map(describeCheck),
    history: await loadHistory(db, runId),
    delivery: run.status === 'sent' ? await countDeliveries(db, run) : null,
  };
}
