import { timeShapeOf } from '../../estate/spelledTime.js';
import { mostCommon } from '../table/readTable.js';

// "14:00-14:15", or "30.06.2024 14:00 - 30.06.2024 14:15".
const SPAN =
  /^(?<start>(?:.*[ T])?(?<from>\d\d?:\d\d)(?::\d\d)?) ?[-–] ?(?:\S+ )?(?<to>\d\d?:\d\d)(?::\d\d)?$/;

const minutesOf = (clock) => Number(clock.slice(0, -3)) * 60 + Number(clock.slice(-2));

/** As `timeShapeOf`, for a cell that may give both ends of its interval. */
export const cellShapeOf = (text = '') =>
  timeShapeOf(text) ?? timeShapeOf(SPAN.exec(text)?.groups.start ?? '');

/**
 * Where the texts give both ends of an interval, their starts; else null. "04:00-05:00" could also
 * be a time with an offset, but down a column an offset stays put, while an end follows its start.
 */
export function startsOfSpans(texts) {
  if (!texts.every((text) => SPAN.test(text))) return null;
  const spans = texts.map((text) => SPAN.exec(text).groups);
  const ends = mostCommon(spans.map(({ to }) => to));
  const lengths = mostCommon(spans.map(({ from, to }) => minutesOf(to) - minutesOf(from)));
  const areSpans = lengths.count > ends.count || !texts.some(timeShapeOf);
  return areSpans ? spans.map(({ start }) => start) : null;
}
