import { setImmediate as letOthersRun } from 'node:timers/promises';
import { insertRows } from '../../db/bulk.js';
import { chunksOf, indexBy } from '../../support/collections.js';
import { refreshTotals } from '../runs.js';
import { draftClaimRow } from './claims.js';

const REPLACED = ['runChecks', 'claims', 'billDocuments', 'bills', 'runMeters'];
const ROWS_AT_ONCE = 512;

async function insertInTurns(trx, table, items, rowOf) {
  let position = 0;
  for (const chunk of chunksOf(items, ROWS_AT_ONCE)) {
    await insertRows(
      trx,
      table,
      chunk.map((item) => rowOf(item, position++)),
    );
    await letOthersRun();
  }
}

async function loadAcknowledged(trx, runId) {
  const rows = await trx
    .selectFrom('runChecks')
    .select(['id', 'acknowledgedBy', 'acknowledgedByUserId', 'acknowledgedAt'])
    .where('runId', '=', runId)
    .where('acknowledgedAt', 'is not', null)
    .execute();
  return indexBy(rows, (row) => row.id);
}

const UNACKNOWLEDGED = { acknowledgedBy: null, acknowledgedByUserId: null, acknowledgedAt: null };

/** Makes `draft` the run's next version, creating the run if its version is 0. */
export async function storeDraft(trx, { id: runId, orgId, period, version }, draft) {
  const { currency, issuer, calculatedAt, inputs, terms, use, bills, claims, checks } = draft;
  const fields = { version: version + 1, currency, issuer, calculatedAt, inputs };
  await trx
    .insertInto('billingRuns')
    .values({ id: runId, orgId, period, status: 'draft', ...fields })
    .onConflict((clash) => clash.column('id').doUpdateSet(fields))
    .execute();

  const acknowledged = await loadAcknowledged(trx, runId);
  for (const table of REPLACED) {
    await trx.deleteFrom(table).where('runId', '=', runId).execute();
    await letOthersRun();
  }
  await insertRows(trx, 'runMeters', [{ runId, terms, use }]);
  await insertInTurns(trx, 'bills', bills, (bill, position) => ({
    id: bill.id,
    orgId,
    runId,
    tenantId: bill.tenantId,
    period,
    position,
    tenantName: bill.tenantName,
    searchText: bill.searchText,
    held: bill.held,
    totalCents: bill.totalCents,
    previousCents: bill.previousCents,
    makeUp: bill.makeUp,
  }));
  await insertInTurns(trx, 'billDocuments', bills, ({ document }, position) => {
    return { runId, position, document };
  });
  await insertInTurns(trx, 'claims', claims, (claim) => draftClaimRow(claim, { orgId, runId }));
  await insertInTurns(trx, 'runChecks', checks, (check, position) => {
    return { ...check, runId, position, ...UNACKNOWLEDGED, ...acknowledged.get(check.id) };
  });
  await refreshTotals(trx, runId);
}
