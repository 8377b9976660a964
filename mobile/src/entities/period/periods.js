import dayjs from 'dayjs';
import { formatDate, formatDateRange, formatPeriod } from '../../shared/format';

// A period is `{span, from, to}`: a calendar day, week, month or year, or any run of `dates`.
// Both dates are site-local and included.

const dateOf = (day) => day.format('YYYY-MM-DD');

export const addToDate = (date, count, unit) => dateOf(dayjs(date).add(count, unit));

export const daysIn = ({ from, to }) => dayjs(to).diff(from, 'day') + 1;

export function periodAround(date, span) {
  const day = dayjs(date);
  // dayjs starts its weeks on Sunday.
  const start = span === 'week' ? day.subtract((day.day() + 6) % 7, 'day') : day.startOf(span);
  return { span, from: dateOf(start), to: dateOf(start.add(1, span).subtract(1, 'day')) };
}

/** The period that lies `steps` of its own kind later, or earlier where negative. */
export function shiftPeriod(period, steps) {
  const { span, from, to } = period;
  if (span !== 'dates') return periodAround(addToDate(from, steps, span), span);
  const days = steps * daysIn(period);
  return { span, from: addToDate(from, days, 'day'), to: addToDate(to, days, 'day') };
}

export const includesDate = ({ from, to }, date) => from <= date && date <= to;

export function nameOfPeriod({ span, from, to }) {
  if (span === 'day') return `${dayjs(from).format('ddd')} ${formatDate(from)}`;
  if (span === 'month') return formatPeriod(from);
  return span === 'year' ? from.slice(0, 4) : formatDateRange(from, to);
}
