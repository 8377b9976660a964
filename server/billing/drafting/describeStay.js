import { roundTo } from '#rules/money';
import { MICRO } from '../../metering/amounts.js';
import { ESTIMATED, RESET } from '../../metering/slots.js';
import { dateOfDay } from '../../support/calendar.js';
import { measured, totalOfDays } from '../pricing/spans.js';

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

/** What the meter's dial showed, and whatever keeps use from being its end less its start. */
function readsOf({ meter, from, to, days }) {
  const opening = days.find((day) => day.opening !== null)?.opening ?? null;
  const closing = days.findLast((day) => day.closing !== null)?.closing ?? null;
  // A swap at either end of the stay is already its opening or closing read.
  const swaps = meter.swaps.filter(({ at }) => from < at && at < to);
  const reset = days.some((day) => day.flags & RESET);
  const advance = swaps.reduce((sum, swap) => sum + swap.closing - swap.opening, closing - opening);
  const mayWrap = meter.wrapsAt && opening !== null && !reset;
  const hasWrapped = mayWrap && totalOfDays(days) / MICRO - advance > meter.wrapsAt / 2;
  return { opening, closing, swaps, reset, wrappedAt: hasWrapped ? meter.wrapsAt : null };
}

/** A priced stay as the bill shows it. */
export function describeStay(stay) {
  const { meter, from, to, spans, coverage } = stay;
  const { calendar } = meter.site;
  const [firstDay, lastDay] = [calendar.dayOf(from), calendar.dayOf(to - 1)];
  const { opening, closing, swaps, reset, wrappedAt } = readsOf(stay);
  const { daily, estimatedDays } = dailyUse(stay, firstDay, lastDay);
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
    opening,
    closing,
    swaps: swaps.map((swap) => ({
      at: calendar.isoAt(swap.at),
      closing: swap.closing,
      opening: swap.opening,
    })),
    reset,
    wrappedAt,
    used: sumOf(spans, 'used', 3),
    estimated: coverage.estimatedMicro && measured(meter, coverage.estimatedMicro),
    missingHours: coverage.missingHours,
    daily,
    estimatedDays,
  };
}
