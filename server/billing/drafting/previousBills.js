import { indexBy } from '../../support/collections.js';

export const PREVIOUS_BILL = ['id', 'tenantId', 'period', 'totalCents', 'makeUp'];

/** By tenant id, the last bill issued up to `lastIssued`, the latest run that has any. */
export async function loadPreviousBills(db, tenantIds, lastIssued) {
  if (!lastIssued) return new Map();
  const issued = db.selectFrom('bills').select(PREVIOUS_BILL).where('sequence', 'is not', null);
  const latest = await issued
    .where('tenantId', 'in', tenantIds)
    .where('period', '=', lastIssued.period)
    .execute();
  const bills = indexBy(latest, (bill) => bill.tenantId);
  const absent = tenantIds.filter((id) => !bills.has(id));
  if (absent.length === 0) return bills;
  const older = await issued
    .where('tenantId', 'in', absent)
    .where('period', '<', lastIssued.period)
    .orderBy('period')
    .execute();
  for (const bill of older) bills.set(bill.tenantId, bill);
  return bills;
}
