import { convertUnit } from '#rules/units';
import { groupBy } from '../support/collections.js';
import { forEachDay, loadDays } from './meterDays.js';
import { dayFromSlots, KNOWN, PARTIAL } from './slots.js';
import { upstreamOf } from './totals.js';

/** What takes a meter's stored amounts to millionths of `unit`. */
export const scaleTo = (unit, meter) => convertUnit(meter.multiplier, meter.unit, unit);

/** A meter's day in `unit`, with what its sub-meters measured wherever it has nothing itself. */
function filledDay(meter, day, { unit, below, rowOf }) {
  const count = meter.site.calendar.slotsIn(day);
  const values = new Float64Array(count);
  const flags = new Uint8Array(count);
  for (const child of below.get(meter) ?? []) {
    const filled = filledDay(child, day, { unit, below, rowOf });
    for (let slot = 0; slot < count; slot += 1) {
      values[slot] += filled.values[slot];
      flags[slot] |= filled.slotFlags[slot];
    }
  }
  const own = rowOf(meter, day);
  const scale = scaleTo(unit, meter);
  for (let slot = 0; own && slot < count; slot += 1) {
    if (!(own.slotFlags[slot] & KNOWN)) continue;
    const value = own.values[slot] * scale;
    values[slot] = own.slotFlags[slot] & PARTIAL ? Math.max(value, values[slot]) : value;
    flags[slot] = own.slotFlags[slot];
  }
  return dayFromSlots(day, values, flags);
}

const familyOf = (meter, below) => [
  meter,
  ...(below.get(meter) ?? []).flatMap((child) => familyOf(child, below)),
];

const DAYS_FILLED_AT_ONCE = 31;

async function fillFromSubMeters(db, root, days, { unit, below }, visit) {
  const family = familyOf(root, below);
  for (const group of groupBy(days, (day) => Math.floor(day / DAYS_FILLED_AT_ONCE)).values()) {
    const rows = await loadDays(db, family, group[0], group.at(-1) + 1);
    const rowOf = (meter, day) => rows.get(meter.id).find((row) => row.day === day);
    const known = new Set([...rows.values()].flat().map((row) => row.day));
    for (const day of group) {
      if (known.has(day)) visit(filledDay(root, day, { unit, below, rowOf }), 1);
    }
  }
}

/**
 * Calls `visit(row, scale)` with day rows that add up to what one site's meters used together, in
 * `unit`. A sub-meter counts only while nothing upstream of it has readings.
 */
export async function forEachCombinedDay(db, meters, { unit, ...range }, visit) {
  const included = new Set(meters);
  const below = groupBy(meters, (meter) => upstreamOf(meter, (each) => included.has(each)));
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
