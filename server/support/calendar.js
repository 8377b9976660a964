import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

// Instants are epoch milliseconds. A "day" is a calendar date counted from 1970-01-01.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const SLOT = 15 * MINUTE;

export const dayOfDate = (isoDate) => Date.parse(`${isoDate}T00:00:00Z`) / DAY;
const dates = new LRUCache({
  max: 4000,
  memoMethod: (day) => new Date(day * DAY).toISOString().slice(0, 10),
});
export const dateOfDay = (day) => dates.memo(day);
export const periodOfDay = (day) => dateOfDay(day).slice(0, 7);
/** 1 is Monday, 7 is Sunday. */
export const weekdayOfDay = (day) => ((((day + 3) % 7) + 7) % 7) + 1;
export const toIso = (instant) => (instant == null ? null : new Date(instant).toISOString());

export function shiftPeriod(period, months) {
  const [year, month] = period.split('-').map(Number);
  return periodOfDay(Date.UTC(year, month - 1 + months) / DAY);
}

/** The days of a YYYY-MM period; `endDay` is the first day of the next. */
export const daysOfPeriod = (period) => ({
  firstDay: dayOfDate(`${period}-01`),
  endDay: dayOfDate(`${shiftPeriod(period, 1)}-01`),
});

export function isTimeZone(name) {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const twoDigits = (number) => (number < 10 ? `0${number}` : `${number}`);
const asClock = (minutes) => `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

/** One zone's calendar. Temporal costs about 15 µs a call, so each day's start is worked out once. */
class ZoneCalendar {
  #dayStarts = new Map();

  constructor(timeZone) {
    this.timeZone = timeZone;
  }

  startOfDay(day) {
    let start = this.#dayStarts.get(day);
    if (start === undefined) {
      const date = Temporal.PlainDate.from(dateOfDay(day));
      start = date.toZonedDateTime(this.timeZone).epochMilliseconds;
      this.#dayStarts.set(day, start);
    }
    return start;
  }

  dayOf(instant) {
    let day = Math.floor(instant / DAY);
    while (instant < this.startOfDay(day)) day -= 1;
    while (instant >= this.startOfDay(day + 1)) day += 1;
    return day;
  }

  /** 96, or 92 to 100 on the days that clocks change. */
  slotsIn(day) {
    return (this.startOfDay(day + 1) - this.startOfDay(day)) / SLOT;
  }

  /** The instants at which a YYYY-MM period starts and ends. */
  spanOfPeriod(period) {
    const { firstDay, endDay } = daysOfPeriod(period);
    return { from: this.startOfDay(firstDay), to: this.startOfDay(endDay) };
  }

  /** Milliseconds by which local clocks are ahead of UTC. */
  offsetAt(instant) {
    const day = this.dayOf(instant);
    if (this.slotsIn(day) === DAY / SLOT) return day * DAY - this.startOfDay(day);
    const zoned = Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(this.timeZone);
    return zoned.offsetNanoseconds / 1e6;
  }

  /** Minutes past midnight as a wall clock shows them. */
  clockMinuteAt(instant) {
    return Math.floor(((instant + this.offsetAt(instant)) % DAY) / MINUTE);
  }

  dateAt(instant) {
    return dateOfDay(this.dayOf(instant));
  }

  /** "HH:MM" on a wall clock. */
  clockAt(instant) {
    return asClock(this.clockMinuteAt(instant));
  }

  /** ISO 8601 with the local offset, so its first 16 characters are the site's own label. */
  isoAt(instant) {
    const offset = this.offsetAt(instant);
    const day = Math.floor((instant + offset) / DAY);
    const second = Math.floor((instant + offset - day * DAY) / 1000);
    const time = `${asClock(Math.floor(second / 60))}:${twoDigits(second % 60)}`;
    const zone = `${offset < 0 ? '-' : '+'}${asClock(Math.trunc(Math.abs(offset) / MINUTE))}`;
    return `${dateOfDay(day)}T${time}${zone}`;
  }
}

const calendars = new LRUCache({ max: 600, memoMethod: (timeZone) => new ZoneCalendar(timeZone) });

export const calendarOf = (timeZone) => calendars.memo(timeZone);
