import { pageNewestFirst, pageOfArray } from '../http/paging.js';
import { indexBy } from '../support/collections.js';
import { notFound } from '../support/errors.js';
import { sumOfLines } from './pricing/lines.js';
import { findRun } from './runs.js';
import { billNumber } from './wording.js';

/** Bills joined to their documents and runs, as `describeBill` takes them. */
export const wholeBills = (db) =>
  db
    .selectFrom('bills')
    .innerJoin('billingRuns as runs', 'runs.id', 'bills.runId')
    .innerJoin('billDocuments as documents', (join) =>
      join
        .onRef('documents.runId', '=', 'bills.runId')
        .onRef('documents.position', '=', 'bills.position'),
    )
    .selectAll('bills')
    .select(['status', 'currency', 'issuer', 'issuedOn', 'dueOn', 'numberPrefix', 'document']);

function describeBill(row) {
  const document = JSON.parse(row.document);
  const held = row.held === 1;
  return {
    id: row.id,
    runId: row.runId,
    tenantId: row.tenantId,
    tenantName: row.tenantName,
    period: row.period,
    status: held ? 'held' : row.status,
    held,
    number: billNumber(row.numberPrefix, row.sequence),
    issuedOn: held ? null : row.issuedOn,
    dueOn: held ? null : row.dueOn,
    currency: row.currency,
    subtotal: sumOfLines(document.lines.filter((line) => line.kind !== 'tax')),
    tax: sumOfLines(document.lines.filter((line) => line.kind === 'tax')),
    total: row.totalCents / 100,
    previousTotal: document.comparison?.total ?? null,
    change: document.comparison?.change ?? null,
    kinds: [...new Set(document.stays.map((stay) => stay.kind))],
    pdfUrl: `/api/bills/${row.id}/pdf`,
    issuer: JSON.parse(row.issuer),
    ...document,
  };
}

export const loadUnheldBills = (db, runId) =>
  db
    .selectFrom('bills')
    .select(['id', 'tenantId', 'tenantName', 'sequence', 'totalCents'])
    .where('runId', '=', runId)
    .where('held', '=', 0)
    .orderBy('position')
    .execute();

// A bill has a number exactly when it has been issued.
const onlyIssued = (query) => query.where('sequence', 'is not', null);

/** A bill's whole document. A tenant finds only their own issued bills. */
export async function loadBill({ db }, { orgId, role, tenantId }, billId) {
  let query = wholeBills(db).where('bills.orgId', '=', orgId).where('bills.id', '=', billId);
  if (role === 'tenant') query = onlyIssued(query).where('tenantId', '=', tenantId);
  return describeBill(await query.executeTakeFirstOrThrow(() => notFound('Bill')));
}

/** Fills in a page of bill ids. */
export async function withDocuments(db, { items, next }) {
  if (items.length === 0) return { items, next };
  const ids = items.map((bill) => bill.id);
  const rows = indexBy(
    await wholeBills(db).where('bills.id', 'in', ids).execute(),
    (row) => row.id,
  );
  // A recalculation since the page was chosen may have dropped a bill.
  return { items: ids.filter((id) => rows.has(id)).map((id) => describeBill(rows.get(id))), next };
}

/** Issued bills: a tenant's by month, or the whole organisation's by number. Newest first. */
export async function listIssuedBills({ db }, actor, { tenantId, ...paging }) {
  const issued = onlyIssued(db.selectFrom('bills'))
    .select(['id', 'sequence'])
    .where('orgId', '=', actor.orgId);
  if (actor.role !== 'tenant' && !tenantId) {
    return withDocuments(db, await pageNewestFirst(issued, 'sequence', paging));
  }
  const bills = await issued
    .where('tenantId', '=', actor.role === 'tenant' ? actor.tenantId : tenantId)
    .orderBy('period', 'desc')
    .execute();
  return withDocuments(db, pageOfArray(bills, paging));
}

// A first bill has nothing to differ from, and sorts last.
const sizeOfChange = ({ totalCents, previousCents }) =>
  previousCents === null ? -1 : Math.abs(totalCents - previousCents);

export const BILL_ORDERS = {
  name: (a, b) => a.position - b.position,
  amount: (a, b) => b.totalCents - a.totalCents,
  change: (a, b) => sizeOfChange(b) - sizeOfChange(a),
};

export async function listRunBills({ db }, { orgId }, runId, { search = '', sort, ...paging }) {
  const run = await findRun(db, orgId, runId);
  const bills = await db
    .selectFrom('bills')
    .select(['id', 'position', 'sequence', 'totalCents', 'previousCents', 'searchText'])
    .where('runId', '=', runId)
    .orderBy('position')
    .execute();
  const sought = search.trim().toLowerCase();
  const matches = ({ searchText, sequence }) =>
    searchText.includes(sought) ||
    billNumber(run.numberPrefix, sequence)?.toLowerCase().includes(sought);
  return withDocuments(db, pageOfArray(bills.filter(matches).sort(BILL_ORDERS[sort]), paging));
}
