import { clockOf, offsetOf } from '#rules/typedTime';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME = String.raw`(?<hour>\d\d?)[:.h](?<minute>\d\d)(?:[:.](?<second>\d\d)(?:[.,]\d+)?)?(?:\s*(?<half>[ap]m))?\s*(?<zone>z|utc|gmt|(?:utc|gmt)?[+-]\d\d(?::?\d\d)?)?`;
const spelling = (date) => new RegExp(String.raw`^${date}(?:(?:t|,?\s+)${TIME})?$`, 'i');

// `first` and `other` are the day and the month in an order that the whole column decides.
const SPELLINGS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<first>\d\d?)(?<mark>[-/.])(?<other>\d\d?)\k<mark>(?<year>\d{4}|\d\d)`,
  String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]+(?<name>[a-z]{3})[a-z]*[-/., ]+(?<year>\d{4}|\d\d)`,
  String.raw`(?<name>[a-z]{3})[a-z]*\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})`,
].map(spelling);
const MONTH_ONLY = /^(?<year>\d{4})-(?<month>\d\d)$/;
const DIGITS_ONLY =
  /^(?<year>(?:19|20)\d\d)(?<month>[01]\d)(?<day>[0-3]\d)(?:[t ]?(?<hour>\d\d):?(?<minute>\d\d)(?::?(?<second>\d\d))?(?<zone>z)?)?$/i;
const TIME_ONLY = new RegExp(`^${TIME}$`, 'i');
const EPOCH = /^(\d{9,10}(\.\d+)?|\d{13})$/;

function partsOf(text) {
  for (const pattern of SPELLINGS) {
    const match = pattern.exec(text);
    if (match) return match.groups;
  }
  return (MONTH_ONLY.exec(text) ?? DIGITS_ONLY.exec(text))?.groups;
}

/** "date", "dateTime", "time", "digits" (a number that may be a time), or null. */
export function timeShapeOf(text) {
  if (EPOCH.test(text) || DIGITS_ONLY.test(text)) return 'digits';
  const parts = partsOf(text);
  if (parts) return parts.hour ? 'dateTime' : 'date';
  return text.includes(':') && TIME_ONLY.test(text) ? 'time' : null;
}

/** "dmy" or "mdy" for `cells` (each `{row, text}`), refusing to guess where it would matter. */
export function dateOrderOf(table, cells, chosen) {
  if (chosen) return chosen;
  let doubtful;
  for (const cell of cells) {
    const { first, other, mark } = SPELLINGS[1].exec(cell.text)?.groups ?? {};
    if (first > 12 || mark === '.') return 'dmy';
    if (other > 12) return 'mdy';
    if (first && Number(first) !== Number(other)) doubtful ??= cell;
  }
  if (!doubtful) return 'dmy';
  const cause = `"${doubtful.text}" could be day first or month first. Add --date-order dmy or --date-order mdy.`;
  throw table.refuse(doubtful.row, cause);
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
  return { clock, hasTime: parts.hour !== undefined, offset };
}

export function notADate(text) {
  return /^[3-7]\d{4}([.,]\d+)?$/.test(text)
    ? `"${text}" looks like a spreadsheet's day number. Format the column as dates and save it again.`
    : `"${text}" is not a date that can be read. Write it as 2024-06-30 or 2024-06-30 14:00.`;
}
