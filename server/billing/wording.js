import { formatDay } from '#rules/formatDates';
import { countOf, formatMoney, formatNumber, formatQuantity } from '#rules/formatNumbers';
import { dateOfDay } from '../support/calendar.js';

export const nameOfDay = (day) => formatDay(dateOfDay(day));

export const nameOfInstant = (calendar, instant) =>
  `${nameOfDay(calendar.dayOf(instant))} ${calendar.clockAt(instant)}`;

/** "1 Jun to 15 Jun", naming the last day that a span touches. */
export function nameOfSpan({ meter, from, to }) {
  const [first, last] = [from, to - 1].map((instant) => meter.site.calendar.dayOf(instant));
  return first === last ? nameOfDay(first) : `${nameOfDay(first)} to ${nameOfDay(last)}`;
}

export const nameOfMeter = ({ name, serial }) => (name === serial ? serial : `${name} (${serial})`);

export const figure = (value) => formatNumber(value, 3);
export const measure = (value, unit) => formatQuantity(value, unit, 3);

/** A count that may have a fraction: "2.5 days". */
export const lengthIn = (count, unit) => `${figure(count)} ${unit}${count === 1 ? '' : 's'}`;

export const duration = (hours) =>
  hours < 48 ? lengthIn(hours, 'hour') : lengthIn(Math.round(hours / 2.4) / 10, 'day');

export const describeRunTotal = ({ billCount, totalCents, currency }) =>
  `${countOf(billCount, 'bill')}, ${formatMoney(totalCents / 100, currency)}`;
