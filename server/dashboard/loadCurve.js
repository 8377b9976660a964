import { MICRO } from '../metering/amounts.js';
import { ESTIMATED, KNOWN } from '../metering/slots.js';
import { dateOfDay, HOUR, SLOT } from '../support/calendar.js';

// Among hundreds of meters one is always estimating, so a total is marked only past this part.
const NOTABLY_ESTIMATED = 0.1;

/** The summed use of some of a site's meters in each slot of one day. */
export function loadOf({ calendar }, day, uses, meters) {
  const count = calendar.slotsIn(day);
  const total = new Float64Array(count);
  const estimated = new Float64Array(count);
  const flags = new Uint8Array(count);
  for (const meter of meters) {
    if (!uses.has(meter)) continue;
    const { values, slotFlags } = uses.get(meter);
    for (let slot = 0; slot < count; slot += 1) {
      total[slot] += values[slot];
      flags[slot] |= slotFlags[slot];
      if (slotFlags[slot] & ESTIMATED) estimated[slot] += values[slot];
    }
  }
  const start = calendar.startOfDay(day);
  return { start, end: start + count * SLOT, total, estimated, flags };
}

/** Mean kW in the slot that starts at `instant`, over the days of any number of sites. */
function meanPowerAt(days, instant) {
  let [total, estimated, isKnown] = [0, 0, false];
  for (const day of days) {
    if (instant < day.start || instant >= day.end) continue;
    const slot = Math.floor((instant - day.start) / SLOT);
    total += day.total[slot];
    estimated += day.estimated[slot];
    if (day.flags[slot] & KNOWN) isKnown = true;
  }
  return {
    kw: isKnown ? Math.round(((total / MICRO) * HOUR * 1000) / SLOT) / 1000 : null,
    isEstimated: estimated > Math.abs(total) * NOTABLY_ESTIMATED,
  };
}

/**
 * Today's load beside last week's. Today's stops at the last slot that every live meter has
 * finished reporting, since one that is still filling would look like a sudden drop.
 */
export function curveOf(days, frame, knownUntil) {
  const finished = Math.max(0, Math.floor((knownUntil - frame.start) / SLOT));
  const today = Array.from({ length: finished }, (_, slot) =>
    meanPowerAt(days, frame.start + slot * SLOT),
  );
  const lastWeek = frame.clocks.map((_, slot) => {
    const instant = frame.pastInstantOf(slot);
    return instant === null ? null : meanPowerAt(days, instant).kw;
  });
  return {
    date: dateOfDay(frame.day),
    timeZone: frame.calendar.timeZone,
    times: frame.clocks,
    today: today.map(({ kw }) => kw),
    estimated: today.flatMap(({ isEstimated }, slot) => (isEstimated ? [slot] : [])),
    lastWeek,
  };
}
