import { roundTo } from '#rules/money';
import { MICRO } from '../../metering/amounts.js';
import { ESTIMATED, RESET } from '../../metering/slots.js';
import { dateOfDay, HOUR, SLOT } from '../../support/calendar.js';
import { measured } from '../pricing/spans.js';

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

// Only for the chart, so it can skip decimal arithmetic.
function dailyUse({ meter, days }, firstDay, lastDay) {
  const daily = Array(lastDay - firstDay + 1).fill(null);
  const estimatedDays = [];
  for (const { day, total, flags } of days) {
    daily[day - firstDay] = Math.round((total * meter.multiplier * 1000) / MICRO) / 1000;
    if (flags & ESTIMATED) estimatedDays.push(day - firstDay);
  }
  return { daily, estimatedDays };
}

const sumOf = (spans, key, decimals) =>
  spans.length === 1
    ? spans[0][key]
    : roundTo(
        spans.reduce((sum, span) => sum + span[key], 0),
        decimals,
      );

/** A priced stay as the bill shows it. */
export function describeStay(stay, coverage) {
  const { meter, from, to, days, spans } = stay;
  const { calendar } = meter.site;
  const [firstDay, lastDay] = [calendar.dayOf(from), calendar.dayOf(to - 1)];
  return {
    meterId: meter.id,
    serial: meter.serial,
    name: meter.name,
    kind: meter.kind,
    unit: meter.unit,
    direction: meter.direction,
    siteName: meter.site.name,
    place: `${meter.floor.building.name}, ${meter.floor.name}`,
    from: calendar.isoAt(from),
    to: calendar.isoAt(to),
    firstDay: dateOfDay(firstDay),
    lastDay: dateOfDay(lastDay),
    days: sumOf(spans, 'dayCount', 4),
    multiplier: meter.multiplier,
    opening: days.find((day) => day.opening !== null)?.opening ?? null,
    closing: days.findLast((day) => day.closing !== null)?.closing ?? null,
    swaps: meter.swaps
      .filter(({ at }) => from <= at && at < to)
      .map(({ at, closing, opening }) => ({ at: calendar.isoAt(at), closing, opening })),
    reset: days.some((day) => day.flags & RESET),
    used: sumOf(spans, 'used', 3),
    estimated: coverage.estimatedMicro && measured(meter, coverage.estimatedMicro),
    missingHours: coverage.missingHours,
    ...dailyUse(stay, firstDay, lastDay),
  };
}
