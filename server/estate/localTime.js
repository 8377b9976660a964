import { readTypedTime } from '#rules/typedTime';
import { DAY } from '../support/calendar.js';
import { invalid } from '../support/errors.js';

/** When a zone's clocks showed `clock`: once, twice as they go back, or never as they go forward. */
export function instantsOfClock(calendar, clock) {
  const before = calendar.offsetAt(clock - DAY);
  const after = calendar.offsetAt(clock + DAY);
  if (before === after) return [clock - before];
  return [before, after]
    .filter((offset) => calendar.offsetAt(clock - offset) === offset)
    .map((offset) => clock - offset);
}

function resolve({ calendar }, text, daysLater) {
  const typed = readTypedTime(text);
  if (!typed) throw invalid(`"${text}" is not a date. Write it as 2024-06-30 or 2024-06-30 14:00.`);
  if (!typed.hasTime) return calendar.startOfDay(typed.clock / DAY + daysLater);
  if (typed.offset !== null) return typed.clock - typed.offset;
  const [first] = instantsOfClock(calendar, typed.clock);
  if (first === undefined) {
    throw invalid(`${text} did not occur in ${calendar.timeZone}: the clocks went forward.`);
  }
  return first;
}

/** A plain date is its first moment at the site. A time with no offset is on the site's clocks. */
export const instantIn = (site, text) => resolve(site, text, 0);

/** The same for the end of a stay, where a plain date is the last day occupied. */
export const endIn = (site, text) => resolve(site, text, 1);

export const isMidnight = ({ calendar }, instant) =>
  calendar.startOfDay(calendar.dayOf(instant)) === instant;

/** The reverse of `instantIn`. */
export const typedInstant = (site, instant) =>
  site.calendar
    .isoAt(instant)
    .slice(0, isMidnight(site, instant) ? 10 : 16)
    .replace('T', ' ');

/** The reverse of `endIn`. */
export const typedEnd = (site, instant) =>
  isMidnight(site, instant) ? site.calendar.dateAt(instant - 1) : typedInstant(site, instant);
