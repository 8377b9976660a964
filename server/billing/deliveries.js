import { countOf } from '#rules/formatNumbers';
import { pageOfArray } from '../http/paging.js';
import { deliveryPatterns, deliveryReport, judgePattern } from '../notices/deliveryReport.js';
import { retryDeliveries } from '../notices/outbox.js';
import { toIso } from '../support/calendar.js';
import { groupBy, indexBy } from '../support/collections.js';
import { notFound } from '../support/errors.js';
import { unheldBills } from './bills.js';
import { changeRun, findRun, requireStatus } from './runs.js';

const WORST_FIRST = ['unreached', 'sending', 'unopened', 'reached'];

/** How many of a sent run's bills have each outcome, and how many a retry could help. */
export async function countDeliveries(db, run) {
  const groups = await db
    .selectFrom(deliveryPatterns(db, run.orgId, run.id).as('notices'))
    .select(({ fn }) => ['pattern', fn.countAll().as('count')])
    .groupBy('pattern')
    .execute();
  const counts = Object.fromEntries([...WORST_FIRST, 'retryable'].map((each) => [each, 0]));
  for (const { pattern, count } of groups) {
    const { outcome, retryable } = judgePattern(pattern);
    counts[outcome] += count;
    if (retryable) counts.retryable += count;
  }
  return counts;
}

/** The run's `{tenantId}` by outcome, each in the order of its bills. */
async function tenantsByOutcome(db, { orgId, id, period }) {
  const rows = await db
    .selectFrom(deliveryPatterns(db, orgId, id).as('notices'))
    .innerJoin('bills', 'bills.tenantId', 'notices.tenantId')
    .select(['bills.tenantId', 'pattern'])
    .where('period', '=', period)
    .orderBy('position')
    .execute();
  const outcomes = new Map(
    [...new Set(rows.map((row) => row.pattern))].map((pattern) => [
      pattern,
      judgePattern(pattern).outcome,
    ]),
  );
  return groupBy(rows, (row) => outcomes.get(row.pattern));
}

export async function listDeliveries({ db }, { orgId }, runId, { outcome, ...paging }) {
  const byOutcome = await tenantsByOutcome(db, await findRun(db, orgId, runId));
  const wanted = (outcome ? [outcome] : WORST_FIRST).flatMap((each) => byOutcome.get(each) ?? []);
  const { items, next } = pageOfArray(wanted, paging);
  if (items.length === 0) return { items, next };

  const tenantIds = items.map((row) => row.tenantId);
  const byTenant = (rows) => indexBy(rows, (row) => row.tenantId);
  const report = byTenant(await deliveryReport(db, orgId, runId, tenantIds));
  const bills = byTenant(await unheldBills(db, runId).where('tenantId', 'in', tenantIds).execute());
  const describe = ({ id, tenantId, tenantName, number }) => ({
    ...report.get(tenantId),
    billId: id,
    tenantName,
    number,
    deliveries: report.get(tenantId).deliveries.map((each) => ({ ...each, at: toIso(each.at) })),
  });
  return { items: tenantIds.map((id) => describe(bills.get(id))), next };
}

async function tenantsOfBills(db, runId, billIds) {
  const bills = indexBy(await unheldBills(db, runId).execute(), (bill) => bill.id);
  if (billIds.some((id) => !bills.has(id))) throw notFound('Bill');
  return billIds.map((id) => bills.get(id).tenantId);
}

/** Queues again whatever did not go, for the whole run or for `billIds`. */
export async function retryRun(platform, actor, runId, { billIds }) {
  const run = await findRun(platform.db, actor.orgId, runId);
  requireStatus(run, 'sent', 'sent again');
  const tenantIds = billIds && (await tenantsOfBills(platform.db, runId, billIds));
  const queued = await retryDeliveries(platform, run.orgId, runId, { tenantIds });
  if (queued === 0) return;
  await changeRun(platform, actor, runId, ({ note }) =>
    note('retried', `Queued ${countOf(queued, 'message')} again`),
  );
}
