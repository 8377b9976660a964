import Big from 'big.js';
import { roundProduct, roundTo } from '#rules/money';
import { MICRO } from '../../metering/amounts.js';
import { dayOfDate, daysOfPeriod } from '../../support/calendar.js';
import { rememberFor } from '../remember.js';

// A span is a stretch of one meter's month under the same terms: `{meter, from, to, stay, version}`.
// `stay` is null while the meter is vacant, and `version` where no tariff version holds.
// Once measured it also has `days`, metering's day rows clipped to it, each with its range.

const firstDayOf = rememberFor((version) => dayOfDate(version.from));

function spansOfStay(stay, from, to) {
  const { meter } = stay;
  const spans = [{ meter, from, to, stay, version: null }];
  for (const version of stay.tariff?.versions ?? []) {
    const startsAt = meter.site.calendar.startOfDay(firstDayOf(version));
    if (startsAt <= from) {
      spans[0].version = version;
    } else if (startsAt < to) {
      spans.at(-1).to = startsAt;
      spans.push({ meter, from: startsAt, to, stay, version });
    }
  }
  return spans;
}

/** A function from a site to `period` on its clocks: `{from, to, dayCount}`. */
export function monthsOf(period) {
  const { firstDay, endDay } = daysOfPeriod(period);
  return rememberFor((site) => ({
    ...site.calendar.spanOfPeriod(period),
    dayCount: endDay - firstDay,
  }));
}

/** Cuts a meter's month at every move and new tariff version. The spans cover it exactly. */
export function spansOfMonth(meter, month) {
  const spans = [];
  let reached = month.from;
  const vacantUntil = (to) => {
    if (reached < to) spans.push({ meter, from: reached, to, stay: null, version: null });
  };
  for (const stay of meter.stays) {
    const from = Math.max(stay.startsAt, month.from);
    const to = Math.min(stay.endsAt ?? Infinity, month.to);
    if (from >= to) continue;
    vacantUntil(from);
    spans.push(...spansOfStay(stay, from, to));
    reached = to;
  }
  vacantUntil(month.to);
  return spans;
}

export const overlaps = (stay, { from, to }) =>
  stay.startsAt < to && from < (stay.endsAt ?? Infinity);

export const isLetWithin = (meter, span) => meter.stays.some((stay) => overlaps(stay, span));

/** The days that a span lasts. Part of a day counts as its fraction of that local day. */
function daysIn({ meter, from, to }) {
  const { calendar } = meter.site;
  const position = (instant) => {
    const day = calendar.dayOf(instant);
    const start = calendar.startOfDay(day);
    if (instant === start) return day;
    return new Big(instant - start).div(calendar.startOfDay(day + 1) - start).plus(day);
  };
  return new Big(position(to)).minus(position(from));
}

/** A span's `dayCount`, and its `share` of the month, both to 4 decimals. */
export function lengthOf(span, month) {
  if (span.from === month.from && span.to === month.to)
    return { dayCount: month.dayCount, share: 1 };
  const days = daysIn(span);
  return { dayCount: roundTo(days, 4), share: roundTo(days.div(month.dayCount), 4) };
}

export const totalOfDays = (days) => days.reduce((sum, day) => sum + day.total, 0);

/** Millionths before the multiplier, as the quantity that a bill prints. */
export const measured = (meter, micro) => roundProduct([micro, meter.multiplier, 1 / MICRO], 3);
