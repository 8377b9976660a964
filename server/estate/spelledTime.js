import { clockOf, offsetOf } from '#rules/typedTime';
import { HOUR } from '../support/calendar.js';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME = String.raw`(?<hour>\d\d?)[:.h](?<minute>\d\d)(?:[:.](?<second>\d\d)(?:[.,]\d+)?)?(?:\s*(?<half>[ap]m))?\s*(?<zone>z|utc|gmt|(?:utc|gmt)?[+-]\d\d(?::?\d\d)?)?`;
const WEEKDAY = String.raw`(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* `;
const spelling = (date) =>
  new RegExp(String.raw`^(?:${WEEKDAY})?${date}(?:(?:t|,?\s+)${TIME})?$`, 'i');

// `first` and `other` are the day and the month in an order that the whole column decides.
const SPELLINGS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<first>\d\d?)(?<mark>[-/.])(?<other>\d\d?)\k<mark>(?<year>\d{4}|\d\d)`,
  String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]+(?<name>[a-z]{3})[a-z]*[-/., ]+(?<year>\d{4}|\d\d)`,
  String.raw`(?<name>[a-z]{3})[a-z]*\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})`,
].map(spelling);
const MONTHS_ONLY = [
  /^(?<year>\d{4})[-/](?<month>\d\d)$/,
  /^(?<month>\d\d?)[-/](?<year>\d{4})$/,
  new RegExp(
    String.raw`^(?<name>${MONTHS.join('|')})[a-z]*(?:-|\.? (?=\d{4}))(?<year>\d{4}|\d\d)$`,
    'i',
  ),
];
const DIGITS_ONLY =
  /^(?<year>(?:19|20)\d\d)(?<month>[01]\d)(?<day>[0-3]\d)(?:[t ]?(?<hour>\d\d):?(?<minute>\d\d)(?::?(?<second>\d\d))?(?<zone>z)?)?$/i;
const TIME_ONLY = new RegExp(`^${TIME}$`, 'i');
const EPOCH = /^(\d{9,10}(\.\d+)?|\d{13})$/;

const PATTERNS = [...SPELLINGS, ...MONTHS_ONLY, DIGITS_ONLY];
const LARGEST_OFFSET = 14 * HOUR;

function partsOf(text) {
  for (const pattern of PATTERNS) {
    const match = pattern.exec(text);
    if (match) return match.groups;
  }
}

export const isWholeMonth = (text) => MONTHS_ONLY.some((pattern) => pattern.test(text));

/** "date", "dateTime", "time", "digits" (a number that may be a time), or null. */
export function timeShapeOf(text) {
  if (EPOCH.test(text) || DIGITS_ONLY.test(text)) return 'digits';
  const parts = partsOf(text);
  if (parts) return parts.hour ? 'dateTime' : 'date';
  return text.includes(':') && TIME_ONLY.test(text) ? 'time' : null;
}

/** "dmy" or "mdy" where a date proves it, "either" where that matters and it does not, else null. */
export function orderShownBy(text) {
  const { first, other, mark } = SPELLINGS[1].exec(text)?.groups ?? {};
  if (first > 12 || mark === '.') return 'dmy';
  if (other > 12) return 'mdy';
  return first && Number(first) !== Number(other) ? 'either' : null;
}

function hourOf({ hour = 0, half }) {
  if (!half) return Number(hour);
  return hour > 12 ? NaN : (hour % 12) + (half.toLowerCase() === 'pm' ? 12 : 0);
}

/** As `readTypedTime`, for every spelling that exports and spreadsheets use. */
export function readTime(text, order) {
  if (EPOCH.test(text)) {
    const clock =
      text.length === 13 && !text.includes('.') ? Number(text) : Math.round(text * 1000);
    return { clock, hasTime: true, offset: 0 };
  }
  const parts = partsOf(text);
  if (!parts) return null;
  const { first, other, name, minute = 0, second = 0, zone } = parts;
  const dayFirst = order === 'dmy';
  const month = name
    ? MONTHS.indexOf(name.toLowerCase()) + 1
    : (parts.month ?? (dayFirst ? other : first));
  const day = parts.day ?? (dayFirst ? first : other) ?? 1;
  const year = Number(parts.year) + (parts.year.length === 4 ? 0 : parts.year < 80 ? 2000 : 1900);
  const clock = clockOf(year, +month, +day, hourOf(parts), +minute, +second);
  if (!Number.isFinite(clock)) return null;
  const offset = zone ? offsetOf(zone.replace(/^[a-z]+/i, '')) : null;
  if (Math.abs(offset) > LARGEST_OFFSET) return null;
  return { clock, hasTime: parts.hour !== undefined, offset };
}

/** What `readTime` gave, as the setup file writes it. */
export function asTyped({ clock, hasTime, offset }) {
  const iso = new Date(clock - (offset ?? 0)).toISOString();
  if (offset !== null) return iso;
  return hasTime ? iso.slice(0, 19) : iso.slice(0, 10);
}
