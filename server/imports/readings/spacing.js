import { Temporal } from 'temporal-polyfill';
import { DAY, HOUR, MINUTE } from '../../support/calendar.js';
import { mostCommon } from '../table/readTable.js';

/** So many equal steps in a row are a change of interval, not rows gone missing. */
const SETTLED_RUN = 12;
/** A step this many times the usual one has at least one row missing from it. */
const GAP_RATIO = 1.5;
const MONTH = 30 * DAY;

/** Evens out loggers' jitter, clock changes and the lengths of months. */
function nominal(step) {
  if (step >= 28 * DAY - HOUR && step <= 31 * DAY + HOUR) return MONTH;
  const grain = step >= DAY - HOUR ? DAY : step >= MINUTE ? MINUTE : 1;
  return Math.round(step / grain) * grain;
}

/** For each of the `instants`, the step that is usual in its part of the file. */
function usualSteps(instants) {
  const steps = instants.slice(1).map((at, index) => nominal(Math.abs(at - instants[index])));
  const commonest = mostCommon(steps).value;
  const usual = [];
  let current = commonest;
  for (let start = 0, end = 0; start < steps.length; start = end) {
    while (steps[end] === steps[start]) end += 1;
    const run = end - start;
    if (run >= SETTLED_RUN || (run > 2 && steps[start] === commonest)) current = steps[start];
    while (usual.length < end) usual.push(current);
  }
  usual.push(current);
  return usual;
}

function stepFrom(at, step, direction, timeZone) {
  if (step < DAY) return at + direction * step;
  const length = step === MONTH ? { months: direction } : { days: (direction * step) / DAY };
  const zoned = Temporal.Instant.fromEpochMilliseconds(at).toZonedDateTimeISO(timeZone);
  return zoned.add(length).epochMilliseconds;
}

/**
 * Gives each entry the `start` and `duration` of its interval. It reaches to the neighbouring row,
 * but not across a gap: a missing interval stays unknown.
 */
export function measureIntervals(entries, { stamp, minutes, calendar }) {
  const direction = stamp === 'end' ? -1 : 1;
  const ordered = direction < 0 ? entries.toReversed() : entries;
  const usual = minutes ? null : usualSteps(ordered.map(({ at }) => at));
  for (const [index, entry] of ordered.entries()) {
    const step = usual?.[index] ?? nominal(minutes * MINUTE);
    const neighbour = ordered[index + 1]?.at;
    const adjoins = Math.abs(neighbour - entry.at) < step * GAP_RATIO;
    const edge = adjoins ? neighbour : stepFrom(entry.at, step, direction, calendar.timeZone);
    entry.start = Math.min(entry.at, edge);
    entry.duration = Math.abs(edge - entry.at);
  }
}

/** The stretches, each `{from, to}`, that no interval covers. */
export const gapsBetweenIntervals = (entries) =>
  entries.slice(1).flatMap(({ start }, index) => {
    const from = entries[index].start + entries[index].duration;
    return from < start ? [{ from, to: start }] : [];
  });

/** The stretches in which register reads were due and did not come. */
export function gapsBetweenReads(entries) {
  const usual = usualSteps(entries.map(({ at }) => at));
  return entries.slice(1).flatMap(({ at }, index) => {
    const from = entries[index].at;
    return at - from >= usual[index] * GAP_RATIO ? [{ from, to: at }] : [];
  });
}
