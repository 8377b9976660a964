import { sql } from 'kysely';
import { pageNewestFirst, pageOfQuery } from '../http/paging.js';
import { indexBy } from '../support/collections.js';
import { notFound } from '../support/errors.js';
import { unpackDocument } from './billDocument.js';
import { sumOfLines } from './pricing/lines.js';
import { findRun } from './runs.js';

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
    .select(['status', 'currency', 'issuer', 'issuedOn', 'dueOn', 'document']);

function describeBill(row) {
  const document = unpackDocument(row.document);
  const held = row.held === 1;
  return {
    id: row.id,
    runId: row.runId,
    tenantId: row.tenantId,
    tenantName: row.tenantName,
    period: row.period,
    status: held ? 'held' : row.status,
    held,
    number: row.number,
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

export const unheldBills = (db, runId) =>
  db
    .selectFrom('bills')
    .select(['id', 'tenantId', 'tenantName', 'number', 'totalCents'])
    .where('runId', '=', runId)
    .where('held', '=', 0)
    .orderBy('position');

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
  const bills = issued
    .where('tenantId', '=', actor.role === 'tenant' ? actor.tenantId : tenantId)
    .orderBy('period', 'desc');
  return withDocuments(db, await pageOfQuery(bills, paging));
}

export const BILL_ORDERS = {
  name: (bills) => bills,
  amount: (bills) => bills.orderBy('totalCents', 'desc'),
  // A first bill has nothing to differ from, and sorts last.
  change: (bills) => bills.orderBy(sql`coalesce(abs("totalCents" - "previousCents"), -1)`, 'desc'),
};

export async function listRunBills(
  { db },
  { orgId },
  runId,
  { search = '', held, sort, ...paging },
) {
  await findRun(db, orgId, runId);
  const sought = search.trim().toLowerCase().replace(/[!%_]/g, '!$&');
  const bills = db
    .selectFrom('bills')
    .select('id')
    .where('runId', '=', runId)
    .$if(Boolean(held), (query) => query.where('held', '=', 1))
    .where(sql`"searchText" like ${`%${sought}%`} escape '!'`);
  return withDocuments(db, await pageOfQuery(BILL_ORDERS[sort](bills).orderBy('position'), paging));
}
