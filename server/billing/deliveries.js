import { countOf } from '#rules/formatNumbers';
import { pageOfArray } from '../http/paging.js';
import { deliveryReport } from '../notices/deliveryReport.js';
import { retryDeliveries } from '../notices/outbox.js';
import { toIso } from '../support/calendar.js';
import { groupBy, indexBy } from '../support/collections.js';
import { notFound } from '../support/errors.js';
import { loadUnheldBills } from './bills.js';
import { changeRun, findRun, requireStatus } from './runs.js';

const WORST_FIRST = ['unreached', 'sending', 'unopened', 'reached'];

/** How many of a sent run's bills have each outcome, and how many a retry could help. */
export async function countDeliveries(db, run) {
  const report = await deliveryReport(db, run.orgId, run.id);
  const byOutcome = groupBy(report, (entry) => entry.outcome);
  return {
    ...Object.fromEntries(WORST_FIRST.map((each) => [each, byOutcome.get(each)?.length ?? 0])),
    retryable: report.filter((entry) => entry.retryable).length,
  };
}

export async function listDeliveries({ db }, { orgId }, runId, { outcome, ...paging }) {
  await findRun(db, orgId, runId);
  const report = indexBy(await deliveryReport(db, orgId, runId), (entry) => entry.tenantId);
  const rank = (bill) => WORST_FIRST.indexOf(report.get(bill.tenantId).outcome);
  const bills = (await loadUnheldBills(db, runId))
    .filter((bill) => report.has(bill.tenantId))
    .filter((bill) => !outcome || report.get(bill.tenantId).outcome === outcome)
    .sort((a, b) => rank(a) - rank(b));
  const { items, next } = pageOfArray(bills, paging);
  const describe = ({ id, tenantId, tenantName, number }) => ({
    ...report.get(tenantId),
    billId: id,
    tenantName,
    number,
    deliveries: report.get(tenantId).deliveries.map((each) => ({ ...each, at: toIso(each.at) })),
  });
  return { items: items.map(describe), next };
}

async function tenantsOfBills(db, runId, billIds) {
  const bills = indexBy(await loadUnheldBills(db, runId), (bill) => bill.id);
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
