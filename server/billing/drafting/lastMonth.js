import { stayAt } from '../../estate/loadEstate.js';
import { dayLists } from '../../metering/dayRanges.js';
import { daysOfPeriod, DAY, shiftPeriod, SLOT } from '../../support/calendar.js';
import { indexBy } from '../../support/collections.js';
import { totalOfDays } from '../pricing/spans.js';
import { loadWrittenSince } from './inputs.js';

// Less than a day of readings says little about a meter's usual rate.
const LEAST_SLOTS = DAY / SLOT;

/** A meter's month as `[meterId, total, knownSlots]`. Null if a cut day counts a slot twice. */
export function useOfMonth(meter, spans) {
  const days = spans.length === 1 ? spans[0].days : spans.flatMap((span) => span.days);
  if (days.some(({ day }, index) => day === days[index + 1]?.day)) return null;
  return [meter.id, totalOfDays(days), days.reduce((sum, day) => sum + day.knownSlots, 0)];
}

/** By meter id, the `useOfMonth` that the run before `period` measured, where it still holds. */
export async function loadLastUse(db, orgId, period) {
  const lastPeriod = shiftPeriod(period, -1);
  const run = await db
    .selectFrom('billingRuns')
    .innerJoin('runMeters', 'runMeters.runId', 'billingRuns.id')
    .select(['inputs', 'use'])
    .where('orgId', '=', orgId)
    .where('period', '=', lastPeriod)
    .executeTakeFirst();
  if (!run) return new Map();
  const use = indexBy(JSON.parse(run.use), ([meterId]) => meterId);
  const written = await loadWrittenSince(db, orgId, JSON.parse(run.inputs).readings, [lastPeriod]);
  for (const { meterId } of written) use.delete(meterId);
  return use;
}

async function sumUse(db, meterIds, { firstDay, endDay }) {
  if (meterIds.length === 0) return [];
  const rows = await db
    .selectFrom('meterDays')
    .select(({ fn }) => ['meterId', fn.sum('total').as('total'), fn.sum('knownSlots').as('slots')])
    .where('meterId', 'in', meterIds)
    .where('day', 'in', [...dayLists(firstDay, endDay)].flat())
    .groupBy('meterId')
    .execute();
  return rows.map(({ meterId, total, slots }) => [meterId, total, slots]);
}

/**
 * By meter id, the month before `period`: the meter's `meanSlot`, and its `tenant` if one had it
 * from start to end. Only the meters that `lastUse` lacks are read.
 */
export async function loadLastMonth(db, meters, period, lastUse) {
  const days = daysOfPeriod(shiftPeriod(period, -1));
  const unknown = meters.map((meter) => meter.id).filter((id) => !lastUse.has(id));
  const summed = indexBy(await sumUse(db, unknown, days), ([meterId]) => meterId);
  const lastMonth = new Map();
  for (const meter of meters) {
    const [, total, slots = 0] = lastUse.get(meter.id) ?? summed.get(meter.id) ?? [];
    if (slots < LEAST_SLOTS) continue;
    const { calendar } = meter.site;
    const stay = stayAt(meter, calendar.startOfDay(days.firstDay));
    const lasted = stay && (stay.endsAt ?? Infinity) >= calendar.startOfDay(days.endDay);
    lastMonth.set(meter.id, { meanSlot: total / slots, tenant: lasted ? stay.tenant : null });
  }
  return lastMonth;
}
