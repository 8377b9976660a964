import { setImmediate as letOthersRun } from 'node:timers/promises';
import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';
import { isIssued } from '#rules/runStates';
import { chunksOf } from '../support/collections.js';
import { unheldBills, withDocuments } from './bills.js';
import { findRun, requireVersion } from './runs.js';

// Spreadsheets run a cell that starts like a formula. Numbers are ours, and keep their minus sign.
const text = (value) => (/^(\s*[=+\-@＝＋－＠]|[\t\r\n])/.test(value ?? '') ? `'${value}` : value);
const decimal = (value) => new Big(value).toFixed();
const amount = (value) => value.toFixed(2);

const COLUMNS = {
  number: (bill) => text(bill.number),
  status: (bill) => bill.status,
  period: (bill) => bill.period,
  issued_on: (bill) => bill.issuedOn,
  due_on: (bill) => bill.dueOn,
  tenant_ref: (bill) => text(bill.recipient.ref),
  tenant_name: (bill) => text(bill.tenantName),
  tenant_tax_id: (bill) => text(bill.recipient.taxId),
  meter: (bill, line) => text(bill.stays[line.stayIndex]?.serial),
  kind: (bill, line) => line.kind,
  description: (bill, line) => text(line.description),
  quantity: (bill, line) => decimal(line.quantity),
  unit: (bill, line) => text(line.unit),
  unit_price: (bill, line) => decimal(line.unitPrice),
  amount: (bill, line) => amount(line.amount),
  tax_rate: (bill, line) => decimal(line.taxRate),
  currency: (bill) => text(bill.currency),
  bill_total: (bill) => amount(bill.total),
};

const FORMAT = { record_delimiter: 'windows', quoted_match: /[\r\n;]/ };
// A bill whose tariff has no charges still has a number to account for.
const NO_LINE = { kind: '', description: '', quantity: 0, unitPrice: 0, amount: 0, taxRate: 0 };

const rowsOf = (bill) =>
  (bill.lines.length > 0 ? bill.lines : [NO_LINE]).map((line) =>
    Object.values(COLUMNS).map((cell) => cell(bill, line)),
  );

/** A run as CSV, a row for each line of each bill that is not held. */
export async function exportRun({ db }, { orgId }, runId) {
  const run = await findRun(db, orgId, runId);
  const parts = [stringify([Object.keys(COLUMNS)], { ...FORMAT, bom: true })];
  for (const items of chunksOf(await unheldBills(db, runId).execute(), 200)) {
    parts.push(stringify((await withDocuments(db, { items })).items.flatMap(rowsOf), FORMAT));
    await letOthersRun();
  }
  // A draft that changed meanwhile would be exported as a mixture of two versions.
  requireVersion(await findRun(db, orgId, runId), run.version);
  return {
    filename: `bills-${run.period}${isIssued(run.status) ? '' : '-draft'}.csv`,
    content: parts.join(''),
  };
}
