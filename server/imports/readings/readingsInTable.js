import { convertUnit } from '#rules/units';
import { calendarOf } from '../../support/calendar.js';
import { zeroMeansBlank } from './blankZeros.js';
import { findColumns } from './findColumns.js';
import { placeInTime } from './placeInTime.js';
import { readEntries } from './readEntries.js';
import { gapsBetweenIntervals, gapsBetweenReads, measureIntervals } from './spacing.js';
import { unitCalled, usesOf } from './values.js';

const MOST_SHOWN = 6;

const hasValue = ({ value }) => value !== null;

function asRegisters(table, placed, meter, { unit, zeros }, skipped) {
  const read = placed.filter(hasValue);
  const dropZeros = zeros ? zeros === 'skip' : zeroMeansBlank(read);
  const entries = dropZeros ? read.filter(({ value }) => value !== 0) : read;
  if (entries.length === 0) throw table.refuse(null, 'every read is 0, and zeros are skipped.');
  skipped.zeros = read.length - entries.length;
  return {
    entries,
    readings: entries.map(({ at, value }) => ({
      meter,
      at,
      register: convertUnit(value, unit, meter.unit),
    })),
    from: entries[0].at,
    to: entries.at(-1).at,
    gaps: gapsBetweenReads(entries),
  };
}

function asIntervals(table, placed, meter, options) {
  if (placed.length === 1 && !options.minutes) {
    throw table.refuse(placed[0].row, 'one row does not show its interval. Add --minutes.');
  }
  measureIntervals(placed, options);
  const entries = placed.filter(hasValue);
  const uses = usesOf(entries, options.unit, meter);
  return {
    entries,
    readings: entries.map(({ start, duration }, index) => ({
      meter,
      start,
      duration,
      value: uses[index],
    })),
    from: entries[0].start,
    to: entries.at(-1).start + entries.at(-1).duration,
    gaps: gapsBetweenIntervals(entries),
  };
}

/** Where the headings say otherwise than the options. Headings can be wrong too, so these only warn. */
function doubtsAbout({ headings, time, value }, entries, { unit, zone, calendar }) {
  const doubts = [];
  const heading = headings.textOf(value);
  const units = heading
    .replace(/\b([km]) (?=w)/i, '$1')
    .split(/[^\p{L}\p{N}]+/u)
    .flatMap((word) => unitCalled(word) ?? []);
  if (units.length > 0 && !units.includes(unit)) {
    doubts.push(`The column is headed "${heading}", but it was read as ${unit}. Check --unit.`);
  }
  const saysUtc = time.some((index) => /\b(utc|gmt)\b/i.test(headings.textOf(index)));
  const shifted = ({ offset, clock, at }) => offset === null && clock !== at;
  if (saysUtc && !zone && entries.some(shifted)) {
    doubts.push(`The times are headed UTC, but were read in ${calendar.timeZone}. Check --zone.`);
  }
  return doubts;
}

function noMatch(table, { header, headings, where }) {
  const body = table.rows.filter((row) => row.number > (header?.number ?? 0));
  const held = where.map(({ index }) => {
    const texts = [...new Set(body.map(({ cells }) => `"${cells[index] ?? ''}"`))];
    return `Column ${headings.nameOf([index])} has ${texts.slice(0, MOST_SHOWN).join(', ')}${texts.length > MOST_SHOWN ? ' and more' : ''}.`;
  });
  return `no row matches --where. ${held.join(' ')}`;
}

/** A table's `readings` for the store, with the `entries` they came from and what was left out. */
export function readingsInTable(table, meter, given) {
  const options = { ...given, calendar: calendarOf(given.zone ?? meter.site.timeZone) };
  const skipped = { text: 0, empty: 0, filtered: 0, repeated: 0, zeros: 0 };
  const columns = findColumns(table, options);
  const entries = readEntries(table, columns, options, skipped);
  const placed = placeInTime(table, columns, entries, options, skipped);
  if (!placed.some(hasValue)) {
    throw table.refuse(
      null,
      skipped.filtered ? noMatch(table, columns) : 'no row has both a time and a value.',
    );
  }
  const shape = options.as === 'register' ? asRegisters : asIntervals;
  const found = shape(table, placed, meter, options, skipped);
  return { ...found, skipped, notes: doubtsAbout(columns, placed, options) };
}
