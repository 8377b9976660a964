import { setImmediate as letOthersRun } from 'node:timers/promises';
import { chunksOf } from '../../support/collections.js';
import { newId } from '../../support/ids.js';
import { packDocument } from '../billDocument.js';
import { billChecks } from '../checks/billChecks.js';
import { totalAndCompare } from '../comparison.js';
import { loadPreviousBills } from './previousBills.js';

const BILLS_AT_ONCE = 200;

function composeBill(sheet, { currency, previous, existing }) {
  const { tenant, stays, meters, claims } = sheet;
  const { lines, totalCents, makeUp, comparison } = totalAndCompare({
    lines: sheet.stayLines.concat(sheet.otherLines),
    meters,
    currency,
    previous,
  });
  const names = new Set([tenant.name, tenant.ref]);
  for (const { serial, name } of stays) names.add(serial).add(name);
  const id = existing?.id ?? newId();
  const checks = sheet.checks.concat(billChecks({ lines, comparison }, currency));
  return {
    id,
    tenantId: tenant.id,
    tenantName: tenant.name,
    searchText: [...names].join('\n').toLowerCase(),
    held: existing?.held ?? 0,
    totalCents,
    previousCents: previous?.totalCents ?? null,
    makeUp,
    document: packDocument({ recipient: tenant, lines, stays, comparison }),
    claims,
    checks: checks.map((check) => ({ ...check, billId: id })),
  };
}

/** Turns complete sheets into bills, ready to store, and adds them to `bills` by tenant id. */
export async function composeBills({ db, estate, lastIssued, existingBills }, sheets, bills) {
  const { currency } = estate.organisation;
  for (const batch of chunksOf(sheets, BILLS_AT_ONCE)) {
    const ids = batch.map((sheet) => sheet.tenant.id);
    const previousBills = await loadPreviousBills(db, ids, lastIssued);
    batch.forEach((sheet, index) => {
      const id = ids[index];
      const [previous, existing] = [previousBills.get(id), existingBills.get(id)];
      bills.set(id, composeBill(sheet, { currency, previous, existing }));
    });
    await letOthersRun();
  }
}
