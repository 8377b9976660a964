import { ESTIMATED } from '../../metering/slots.js';
import { HOUR, SLOT } from '../../support/calendar.js';

const SLOTS_AN_HOUR = HOUR / SLOT;

/** How much of a stay's time up to `now` has readings, and how much of that is estimated. */
export function coverageOf({ from, to, days }, now) {
  let known = 0;
  let estimatedSlots = 0;
  let estimatedMicro = 0;
  for (const { knownSlots, flags, values, slotFlags } of days) {
    known += knownSlots;
    if (!(flags & ESTIMATED)) continue;
    for (let slot = 0; slot < values.length; slot += 1) {
      if (!(slotFlags[slot] & ESTIMATED)) continue;
      estimatedSlots += 1;
      estimatedMicro += values[slot];
    }
  }
  const due = Math.max(0, Math.floor((Math.min(to, now) - from) / SLOT));
  return {
    knownHours: known / SLOTS_AN_HOUR,
    missingHours: Math.max(0, due - known) / SLOTS_AN_HOUR,
    estimatedHours: estimatedSlots / SLOTS_AN_HOUR,
    estimatedMicro,
  };
}
