import { groupBy } from '../support/collections.js';
import { forEachDay, loadDays } from './meterDays.js';
import { dayFromSlots, PARTIAL } from './slots.js';
import { metersBelow, scaleTo, useBehind } from './subMeters.js';

const familyOf = (meter, below) => [
  meter,
  ...(below.get(meter) ?? []).flatMap((child) => familyOf(child, below)),
];

const DAYS_FILLED_AT_ONCE = 31;

async function fillFromSubMeters(db, root, days, { unit, below }, visit) {
  const family = familyOf(root, below);
  for (const group of groupBy(days, (day) => Math.floor(day / DAYS_FILLED_AT_ONCE)).values()) {
    const rows = await loadDays(db, family, group[0], group.at(-1) + 1);
    const known = new Set([...rows.values()].flat().map((row) => row.day));
    for (const day of group) {
      if (!known.has(day)) continue;
      const rowOf = (meter) => rows.get(meter.id).find((row) => row.day === day);
      const slots = root.site.calendar.slotsIn(day);
      const { values, slotFlags } = useBehind(root, { slots, unit, below, rowOf });
      visit(dayFromSlots(day, values, slotFlags), 1);
    }
  }
}

/**
 * Calls `visit(row, scale)` with day rows that add up to what one site's meters used together, in
 * `unit`. A sub-meter counts only while nothing upstream of it has readings.
 */
export async function forEachCombinedDay(db, meters, { unit, ...range }, visit) {
  const below = metersBelow(meters);
  const roots = new Map(
    (below.get(null) ?? []).map((meter) => [
      meter.id,
      { meter, scale: scaleTo(unit, meter), wholeDays: below.has(meter) ? new Set() : null },
    ]),
  );
  await forEachDay(db, below.get(null) ?? [], range, (row) => {
    const { meter, scale, wholeDays } = roots.get(row.meterId);
    if (wholeDays) {
      if (row.knownSlots < meter.site.calendar.slotsIn(row.day) || row.flags & PARTIAL) return;
      wholeDays.add(row.day);
    }
    visit(row, scale);
  });
  const days = Array.from({ length: range.endDay - range.firstDay }, (_, n) => range.firstDay + n);
  for (const { meter, wholeDays } of roots.values()) {
    if (!wholeDays) continue;
    const lacking = days.filter((day) => !wholeDays.has(day));
    await fillFromSubMeters(db, meter, lacking, { unit, below }, visit);
  }
}
