import { DAY, HOUR, MINUTE } from '../support/calendar.js';

// Meters that have lost their clock report 1970 or 2000.
export const EARLIEST = Date.UTC(2005, 0, 1);
const MOST_AHEAD = 15 * MINUTE;
export const LONGEST_INTERVAL = 31 * DAY + HOUR;
const LARGEST = 1e12;
export const MOST_READINGS = 100_000;

function problemWithNumber(name, value, { signed = false } = {}) {
  if (!Number.isFinite(value)) return `${name} is not a finite number`;
  if (Math.abs(value) > LARGEST) return `${name} is larger than 10^12`;
  return value < 0 && !signed ? `${name} is negative; export is a meter of its own` : null;
}

function problemWithTime(instant, now) {
  if (!Number.isInteger(instant)) return 'the time is not an ISO 8601 time with an offset';
  if (instant < EARLIEST) return 'the time is before 2005; check the clock of the meter';
  return instant > now + MOST_AHEAD ? 'the time is more than 15 minutes in the future' : null;
}

function problemWithInterval({ duration, value }) {
  if (!Number.isInteger(duration) || duration < MINUTE || duration > LONGEST_INTERVAL) {
    return 'the interval is not between 1 minute and 31 days long';
  }
  return problemWithNumber('value', value);
}

function problemWithRead({ register, power }) {
  if (register == null && power == null) return 'it has neither a register nor a power';
  return (
    (register == null ? null : problemWithNumber('register', register)) ??
    (power == null ? null : problemWithNumber('power', power, { signed: true }))
  );
}

/** Why a reading cannot be stored, or null. */
export const problemWith = (reading, now) =>
  reading.start == null
    ? (problemWithTime(reading.at, now) ?? problemWithRead(reading))
    : (problemWithTime(reading.start, now) ?? problemWithInterval(reading));
