import { ValidationError } from 'yup';
import { billEntrySchema } from '#rules/billEntry';
import { formatMoney } from '#rules/formatNumbers';
import { conflict, invalid, notFound } from '../support/errors.js';
import { newId } from '../support/ids.js';
import { packDocument, unpackDocument } from './billDocument.js';
import { wholeBills } from './bills.js';
import { totalAndCompare } from './comparison.js';
import { claimOfEntry, draftClaimRow, lineOfEntry } from './drafting/claims.js';
import { PREVIOUS_BILL } from './drafting/previousBills.js';
import { toCents } from './pricing/lines.js';
import { changeRun, refreshTotals, requireStatus, updateRun } from './runs.js';

const MOST_ENTRIES = 50;

/** `work` gives the history's `[action, message]`, or nothing if the bill is already so. */
const changeDraftBill = (platform, actor, { runId, billId }, work) =>
  changeRun(platform, actor, runId, async ({ trx, run, note }) => {
    const bill = await wholeBills(trx)
      .where('bills.runId', '=', runId)
      .where('bills.id', '=', billId)
      .executeTakeFirstOrThrow(() => notFound('Bill'));
    requireStatus(run, 'draft', 'changed');
    const change = await work(trx, bill);
    if (!change) return;
    await note(...change);
    await refreshTotals(trx, runId);
    await updateRun(trx, runId, { version: run.version + 1 });
  });

const updateBill = (trx, bill, fields) =>
  trx.updateTable('bills').set(fields).where('id', '=', bill.id).execute();

export const setHeld = (platform, actor, ids, held) =>
  changeDraftBill(platform, actor, ids, async (trx, bill) => {
    if (bill.held === Number(held)) return null;
    await updateBill(trx, bill, { held: Number(held) });
    return held
      ? ['held', `Held the bill of ${bill.tenantName}`]
      : ['released', `Put back the bill of ${bill.tenantName}`];
  });

// Only this bill's tax and total are worked out again: no new readings come in unseen.
async function replaceLines(trx, bill, edit) {
  const document = unpackDocument(bill.document);
  const previous =
    document.comparison &&
    (await trx
      .selectFrom('bills')
      .select(PREVIOUS_BILL)
      .where('id', '=', document.comparison.billId)
      .executeTakeFirstOrThrow());
  const { lines, comparison, totalCents, makeUp } = totalAndCompare({
    lines: edit(document.lines.filter((line) => line.kind !== 'tax')),
    meters: JSON.parse(bill.makeUp).meters,
    currency: bill.currency,
    previous,
  });
  await updateBill(trx, bill, { totalCents, makeUp });
  await trx
    .updateTable('billDocuments')
    .set({ document: packDocument({ ...document, lines, comparison }) })
    .where('runId', '=', bill.runId)
    .where('position', '=', bill.position)
    .execute();
}

const entriesOf = (trx, { runId, tenantId }) =>
  trx
    .selectFrom('billEntries')
    .selectAll()
    .where('runId', '=', runId)
    .where('tenantId', '=', tenantId);

const describeEntry = ({ cents, reason }, { tenantName, currency }) =>
  `a ${cents < 0 ? 'credit' : 'charge'} of ${formatMoney(Math.abs(cents) / 100, currency)} for ${tenantName}: ${reason}`;

function requireValidEntry(given) {
  try {
    billEntrySchema.validateSync(given, { strict: true });
  } catch (error) {
    throw error instanceof ValidationError ? invalid(error.message) : error;
  }
}

/** Adds a credit or charge. A repeat with the same `key` adds nothing. */
export async function addEntry(platform, actor, ids, { key = null, ...given }) {
  requireValidEntry(given);
  await changeDraftBill(platform, actor, ids, async (trx, bill) => {
    const { orgId, runId, tenantId, period } = bill;
    const entries = await entriesOf(trx, bill).orderBy('position').execute();
    if (key && entries.some((entry) => entry.key === key)) return null;
    if (entries.length >= MOST_ENTRIES) {
      throw conflict(`A bill can have ${MOST_ENTRIES} credits and charges at most.`, 'too_many');
    }
    const entry = {
      id: newId(),
      orgId,
      runId,
      tenantId,
      key,
      position: (entries.at(-1)?.position ?? 0) + 1,
      reason: given.reason.trim(),
      cents: toCents(given.amount) * (given.kind === 'credit' ? -1 : 1),
      taxRate: String(given.taxRate ?? 0),
    };
    await trx.insertInto('billEntries').values(entry).execute();
    await trx
      .insertInto('claims')
      .values(draftClaimRow(claimOfEntry(entry, period), bill))
      .execute();
    await replaceLines(trx, bill, (lines) => [...lines, lineOfEntry(entry)]);
    return ['entry_added', `Added ${describeEntry(entry, bill)}`];
  });
}

export const removeEntry = (platform, actor, ids, entryId) =>
  changeDraftBill(platform, actor, ids, async (trx, bill) => {
    const entry = await entriesOf(trx, bill)
      .where('id', '=', entryId)
      .executeTakeFirstOrThrow(() => notFound('Credit or charge'));
    await trx.deleteFrom('billEntries').where('id', '=', entryId).execute();
    await trx
      .deleteFrom('claims')
      .where('runId', '=', bill.runId)
      .where('entryId', '=', entryId)
      .execute();
    await replaceLines(trx, bill, (lines) => lines.filter((line) => line.entryId !== entryId));
    return ['entry_removed', `Removed ${describeEntry(entry, bill)}`];
  });
