import { DAY, HOUR, MINUTE } from '../support/calendar.js';

// Meters that have lost their clock report 1970 or 2000.
export const EARLIEST = Date.UTC(2005, 0, 1);
const MOST_AHEAD = 15 * MINUTE;
export const LONGEST_INTERVAL = 31 * DAY + HOUR;
const LARGEST = 1e12;
export const MOST_READINGS = 100_000;

function problemWithNumber(name, value) {
  if (!Number.isFinite(value)) return `${name} is not a finite number`;
  return Math.abs(value) > LARGEST ? `${name} is larger than 10^12` : null;
}

const problemWithAmount = (name, value) =>
  problemWithNumber(name, value) ??
  (value < 0 ? `${name} is negative; export is a meter of its own` : null);

function problemWithTime(instant, now) {
  if (!Number.isInteger(instant)) return 'the time is not an ISO 8601 time with an offset';
  if (instant < EARLIEST) return 'the time is before 2005; check the clock of the meter';
  return instant > now + MOST_AHEAD ? 'the time is more than 15 minutes in the future' : null;
}

const problemWithDuration = (duration) =>
  Number.isInteger(duration) && duration >= MINUTE && duration <= LONGEST_INTERVAL
    ? null
    : 'the interval is not between 1 minute and 31 days long';

export const problemWithInterval = (start, duration, value, now) =>
  problemWithTime(start, now) ?? problemWithDuration(duration) ?? problemWithAmount('value', value);

export const problemWithRead = (at, register, power, now) =>
  problemWithTime(at, now) ??
  ((register ?? power) == null ? 'it has neither a register nor a power' : null) ??
  (register == null ? null : problemWithAmount('register', register)) ??
  (power == null ? null : problemWithNumber('power', power));

/** Why a reading cannot be stored, or null. */
export const problemWith = ({ at, register, power, start, duration, value }, now) =>
  start == null
    ? problemWithRead(at, register, power, now)
    : problemWithInterval(start, duration, value, now);
