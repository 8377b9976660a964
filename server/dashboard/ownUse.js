import { useBehind } from '../metering/subMeters.js';

/**
 * One day's use in millionths of a kWh, less that of sub-meters, as `{values, slotFlags}` for each
 * meter that has a row. `below` is from `metersBelow`.
 */
export function ownUseOf(below, rows, slots) {
  const uses = new Map();
  const rowOf = (meter) => rows.get(meter.id);
  const day = { slots, unit: 'kWh', below, rowOf, onOwnUse: (meter, use) => uses.set(meter, use) };
  for (const meter of below.get(null) ?? []) useBehind(meter, day);
  return uses;
}

/** The whole millionths in a day's first `slots` slots, which may end in a fraction of one. */
export function useInFirst({ values }, slots = values.length) {
  const whole = Math.floor(slots);
  let total = (values[whole] ?? 0) * (slots - whole);
  for (let slot = 0; slot < whole; slot += 1) total += values[slot];
  return Math.round(total);
}
