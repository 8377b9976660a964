const TYPED_TIME =
  /^(\d{4})-(\d\d)-(\d\d)(?:[T ](\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(Z|[+-]\d\d(?::?\d\d)?)?)?$/i;

/** A wall clock's reading as if it were UTC, or null for a date or time that no calendar has. */
export function clockOf(year, month, day, hour = 0, minute = 0, second = 0) {
  if (year < 1980 || year > 2199 || month < 1 || month > 12) return null;
  const midnight = Date.UTC(year, month - 1, day);
  if (day < 1 || midnight >= Date.UTC(year, month)) return null;
  const seconds = (hour * 60 + minute) * 60 + second;
  return minute > 59 || second > 59 || seconds > 86_400 ? null : midnight + seconds * 1000;
}

/** "Z", "+01", "+0100" or "+01:00" in milliseconds. */
export function offsetOf(text) {
  const digits = text.replace(/\D/g, '');
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return minutes * (text.startsWith('-') ? -60_000 : 60_000);
}

/** Reads YYYY-MM-DD with an optional time and offset. Null if it is anything else. */
export function readTypedTime(text) {
  const match = TYPED_TIME.exec(text);
  const clock = match && clockOf(...match.slice(1, 7).map((part = 0) => Number(part)));
  if (clock === null) return null;
  return { clock, hasTime: match[4] !== undefined, offset: match[7] ? offsetOf(match[7]) : null };
}
