import { convertUnit } from '#rules/units';
import { groupBy } from '../support/collections.js';
import { KNOWN, PARTIAL } from './slots.js';
import { upstreamOf } from './totals.js';

/** What takes a meter's stored amounts to millionths of `unit`. */
export const scaleTo = (unit, meter) => convertUnit(meter.multiplier, meter.unit, unit);

/** For each of `meters`, the nearest of them that it feeds. Null has those with none above them. */
export function metersBelow(meters) {
  const included = new Set(meters);
  return groupBy(meters, (meter) => upstreamOf(meter, (each) => included.has(each)));
}

/**
 * One day's `{values, slotFlags}` of a meter in millionths of `unit`, in which its sub-meters count
 * for just as long as it is silent. `onOwnUse` is told each meter's use less that of its
 * sub-meters, slot by slot, so that any grouping of those adds up.
 */
export function useBehind(meter, day) {
  const { slots, unit, below, rowOf, onOwnUse } = day;
  const values = new Float64Array(slots);
  const slotFlags = new Uint8Array(slots);
  for (const child of below.get(meter) ?? []) {
    const part = useBehind(child, day);
    for (let slot = 0; slot < slots; slot += 1) {
      values[slot] += part.values[slot];
      slotFlags[slot] |= part.slotFlags[slot];
    }
  }
  const row = rowOf(meter);
  if (!row) return { values, slotFlags };
  const scale = scaleTo(unit, meter);
  const own = below.has(meter) ? new Float64Array(slots) : values;
  for (let slot = 0; slot < slots; slot += 1) {
    const flags = row.slotFlags[slot];
    if (!(flags & KNOWN)) continue;
    const measured = row.values[slot] * scale;
    // Over part of a slot a meter can show less than its sub-meters did over all of it.
    const whole = flags & PARTIAL ? Math.max(measured, values[slot]) : measured;
    own[slot] = whole - values[slot];
    values[slot] = whole;
    slotFlags[slot] = flags;
  }
  onOwnUse?.(meter, { values: own, slotFlags: row.slotFlags });
  return { values, slotFlags };
}
