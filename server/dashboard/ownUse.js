import { scaleTo } from '../metering/combinedDays.js';
import { KNOWN, PARTIAL } from '../metering/slots.js';
import { upstreamOf } from '../metering/totals.js';

const depthOf = (meter) => (meter.parent ? 1 + depthOf(meter.parent) : 0);

const knows = (use, slot) => use !== undefined && (use.slotFlags[slot] & KNOWN) !== 0;

const nearestKnowing = (uses, meter, slot) =>
  uses.get(upstreamOf(meter, (each) => knows(uses.get(each), slot)));

/** Turns `values` from what a meter's sub-meters used into its own part, and passes the whole up. */
function settle(uses, meter, measured) {
  const { values, slotFlags } = uses.get(meter);
  const parent = uses.get(meter.parent);
  const scale = scaleTo('kWh', meter);
  for (let slot = 0; slot < values.length; slot += 1) {
    if (!(slotFlags[slot] & KNOWN)) continue;
    const own = measured[slot] * scale;
    // Over part of a slot a meter can show less than its sub-meters did over all of it.
    const whole = slotFlags[slot] & PARTIAL ? Math.max(own, values[slot]) : own;
    values[slot] = whole - values[slot];
    if (!meter.parent) continue;
    const upstream = knows(parent, slot) ? parent : nearestKnowing(uses, meter, slot);
    if (upstream) upstream.values[slot] += whole;
  }
}

/**
 * One day's use in millionths of a kWh, as `{values, slotFlags}` for each of `meters` that has a
 * row. A meter's sub-meters are taken off it slot by slot, so any grouping adds up, and they count
 * in its place for just as long as it is silent.
 */
export function ownUseOf(meters, rows) {
  const deepestFirst = meters
    .filter((meter) => rows.has(meter.id))
    .sort((a, b) => depthOf(b) - depthOf(a));
  const uses = new Map();
  for (const meter of deepestFirst) {
    const { slotFlags } = rows.get(meter.id);
    uses.set(meter, { values: new Float64Array(slotFlags.length), slotFlags });
  }
  for (const meter of deepestFirst) settle(uses, meter, rows.get(meter.id).values);
  return uses;
}

/** The whole millionths in a day's first `slots` slots, which may end in a fraction of one. */
export function useInFirst({ values }, slots = values.length) {
  const whole = Math.floor(slots);
  let total = (values[whole] ?? 0) * (slots - whole);
  for (let slot = 0; slot < whole; slot += 1) total += values[slot];
  return Math.round(total);
}
