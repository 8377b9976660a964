import { stayAt } from '../../estate/loadEstate.js';
import { dayLists } from '../../metering/dayRanges.js';
import { daysOfPeriod, DAY, shiftPeriod, SLOT } from '../../support/calendar.js';
import { indexBy } from '../../support/collections.js';

// Less than a day of readings says little about a meter's usual rate.
const LEAST_SLOTS = DAY / SLOT;

/**
 * By meter id, the month before `period`: the meter's `meanSlot`, and its `tenant` if one had it
 * from start to end.
 */
export async function loadLastMonth(db, estate, meterIds, period) {
  const lastPeriod = shiftPeriod(period, -1);
  const { firstDay, endDay } = daysOfPeriod(lastPeriod);
  const rows = await db
    .selectFrom('meterDays')
    .select(({ fn }) => ['meterId', fn.sum('total').as('total'), fn.sum('knownSlots').as('slots')])
    .where('meterId', 'in', meterIds)
    .where('day', 'in', [...dayLists(firstDay, endDay)].flat())
    .groupBy('meterId')
    .execute();
  const lastMonth = new Map();
  for (const { meterId, total, slots } of rows) {
    if (slots < LEAST_SLOTS) continue;
    const meter = estate.meters.get(meterId);
    const { calendar } = meter.site;
    const stay = stayAt(meter, calendar.startOfDay(firstDay));
    const lasted = stay && (stay.endsAt ?? Infinity) >= calendar.startOfDay(endDay);
    lastMonth.set(meterId, { meanSlot: total / slots, tenant: lasted ? stay.tenant : null });
  }
  return lastMonth;
}

/** By meter id, since when its register has been below its last good read. */
export async function loadFalls(db, orgId) {
  const rows = await db
    .selectFrom('meterStates')
    .select(['meterId', 'fellAt'])
    .where('orgId', '=', orgId)
    .where('fellAt', 'is not', null)
    .execute();
  return new Map(rows.map((row) => [row.meterId, row.fellAt]));
}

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
