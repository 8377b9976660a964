import { readTime } from '../../estate/spelledTime.js';
import { dateOrderOf, notADate } from '../table/dates.js';
import { decimalMarkOf, readNumber } from '../table/numbers.js';
import { isTotalLabel, refuseOverflow } from '../table/readTable.js';
import { cellShapeOf, startsOfSpans } from './timeSpans.js';
import { isNoValue, looksLikeValue, withoutUnit } from './values.js';

const FEWEST_HOURS = 23;

/** Sorts the rows under the header into those with a time and the rest, which it counts. */
function timedRows(table, { header, time, value, where }, skipped) {
  const body = table.rows.filter((row) => row.number > (header?.number ?? 0));
  skipped.text = table.rows.length - body.length - (header ? 1 : 0);
  const hasDate = ({ cells }) => cellShapeOf(cells[time[0]]) !== null;
  const [first, last] = [body.find(hasDate), body.findLast(hasDate)];
  const timed = [];
  for (const row of body) {
    const parts = time.map((index) => row.cells[index] ?? '');
    const valueText = row.cells[value] ?? '';
    const amidReadings = row.number >= first?.number && row.number <= last?.number;
    const isLabel = amidReadings
      ? row.cells.some(isTotalLabel) || parts[0] === header?.cells[time[0]] || !valueText
      : !/^\p{Nd}/u.test(parts[0]) || !looksLikeValue(valueText) || row.cells.some(isTotalLabel);
    if (isLabel && !hasDate(row)) skipped.text += 1;
    else if (!where.every(({ index, start }) => row.cells[index]?.toLowerCase().startsWith(start)))
      skipped.filtered += 1;
    else if (parts.includes('')) skipped.empty += 1;
    else timed.push({ row, text: parts.join(' '), valueText });
  }
  return timed;
}

/** Portals differ on what hour 3 or 25 means when the clocks change, so such a column is not read. */
function refuseNumberedHours(table, timed, { headings, time, value }) {
  const day = timed.slice(0, FEWEST_HOURS).map(({ row }) => row.cells);
  if (day.length < FEWEST_HOURS || day.some((cells) => cells[time[0]] !== day[0][time[0]])) return;
  if (time.some((index) => ['time', 'dateTime'].includes(cellShapeOf(day[0][index])))) return;
  const countsUp = (first, column) =>
    column !== value && day.every((cells, hour) => Number(cells[column]) === Number(first) + hour);
  const column = day[0].findIndex(countsUp);
  if (column < 0) return;
  const cause = `column ${headings.nameOf([column])} numbers the hours of a day instead of giving their times. Write them like 01:00, and add --stamp end if that is when the hour ends.`;
  throw table.refuse(timed[0].row, cause);
}

function withoutEnds(table, timed, { as, stamp }) {
  const starts = timed.length > 0 && startsOfSpans(timed.map(({ text }) => text));
  if (!starts) return timed;
  if (as === 'register' || stamp === 'end') {
    const wayOut = as === 'register' ? 'a register is read at one time' : 'leave out --stamp end';
    throw table.refuse(timed[0].row, `"${timed[0].text}" gives a start and an end: ${wayOut}.`);
  }
  return timed.map((entry, index) => ({ ...entry, text: starts[index] }));
}

/**
 * The table's readings in file order, each `{row, text, clock, offset, value}`. An empty cell gives
 * a null value, since its time still says how long intervals are and which hour is the repeated one.
 */
export function readEntries(table, columns, options, skipped) {
  const timed = withoutEnds(table, timedRows(table, columns, skipped), options);
  refuseNumberedHours(table, timed, columns);
  const order = dateOrderOf(table, timed, options.dateOrder);
  const numbers = timed.map(({ row, valueText }) => ({
    row,
    text: withoutUnit(valueText, options.unit),
  }));
  const mark = decimalMarkOf(table, numbers, options.decimal);

  return timed.map(({ row, text, valueText }, index) => {
    if (columns.header) refuseOverflow(table, columns.header, row);
    const time = readTime(text, order);
    if (!time) throw table.refuse(row, notADate(text));
    const value = isNoValue(valueText) ? null : readNumber(numbers[index].text, mark);
    if (value === null) skipped.empty += 1;
    else if (!Number.isFinite(value)) {
      const like = `12${mark}5`;
      throw table.refuse(row, `"${valueText}" is not a number of ${options.unit}, like ${like}.`);
    }
    return { row, text, clock: time.clock, offset: time.offset, at: null, value };
  });
}
