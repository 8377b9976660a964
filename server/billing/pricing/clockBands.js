import { DAY, dateOfDay, MINUTE, SLOT, weekdayOfDay } from '../../support/calendar.js';
import { rememberFor } from '../remember.js';

const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const minuteOf = (clock) => Number(clock.slice(0, -3)) * 60 + Number(clock.slice(-2));

/** A test of a minute of the day, for the windows that apply to that weekday and month. */
function clockTest(when, day) {
  if (!when) return () => true;
  const weekday = WEEKDAYS[weekdayOfDay(day) - 1];
  const month = Number(dateOfDay(day).slice(5, 7));
  const windows = when
    .filter(
      ({ days, months }) => (days?.includes(weekday) ?? true) && (months?.includes(month) ?? true),
    )
    .map(({ from, to }) => [from ? minuteOf(from) : 0, to ? minuteOf(to) : DAY / MINUTE]);
  return (minute) =>
    windows.some(([from, to]) =>
      from < to ? from <= minute && minute < to : minute >= from || minute < to,
    );
}

function stretchesOfDay(whens, calendar, day) {
  const tests = whens.map((when) => clockTest(when, day));
  const stretches = [];
  for (let slot = 0; slot < calendar.slotsIn(day); slot += 1) {
    const minute = calendar.clockMinuteAt(calendar.startOfDay(day) + slot * SLOT);
    const band = tests.findIndex((covers) => covers(minute));
    const last = stretches.at(-1);
    if (last?.band === band) last.end += 1;
    else stretches.push({ band, start: slot, end: slot + 1 });
  }
  return stretches.filter(({ band }) => band >= 0);
}

/**
 * For bands given by their `when` lists (none: always), a function from a calendar to a function
 * from a day to its stretches of slots, `{band, start, end}`. The first band that matches wins.
 */
export const timetableOf = (whens) =>
  rememberFor((calendar) => {
    const byDay = new Map();
    return (day) => byDay.get(day) ?? byDay.set(day, stretchesOfDay(whens, calendar, day)).get(day);
  });
