import { mostCommon } from '../table/readTable.js';
import { Headings } from './Headings.js';
import { cellShapeOf } from './timeSpans.js';
import { looksLikeValue } from './values.js';

const HEAD_ROWS = 60;
const SAMPLE_ROWS = 600;
const LONG_ID = /^\d{13,}$/;
const EDGE_HEADINGS = { start: /\b(from|start|begin)\b/i, end: /\b(until|end|to)\b/i };

const isHeading = (text) => Boolean(text) && !cellShapeOf(text) && !looksLikeValue(text);

/** Rows from all through the file, since a column can be empty for months. */
function sampleOf(rows) {
  const step = Math.ceil(rows.length / SAMPLE_ROWS);
  return rows.filter((_, index) => index % step === 0);
}

/** The columns that hold times in the usual row, each with its shape. */
function timeShapesIn(sample) {
  const patterns = sample
    .map(({ cells }) => cells.flatMap((text, index) => (cellShapeOf(text) ? [index] : [])))
    .filter((indexes) => indexes.length > 0);
  const usual = mostCommon(patterns.map(String)).value?.split(',').map(Number) ?? [];
  return usual.map((index) => {
    const shapes = sample.map(({ cells }) => cellShapeOf(cells[index])).filter(Boolean);
    return { index, shape: mostCommon(shapes).value };
  });
}

/** The ways to read a row's time: one column, or a date's and a time of day's. */
function timeChoices(shapes) {
  const shaped = (...wanted) =>
    shapes.filter(({ shape }) => wanted.includes(shape)).map(({ index }) => index);
  const [written, clocks] = [shaped('date', 'dateTime'), shaped('time')];
  const dates = written.length > 0 ? written : shaped('digits');
  const hasClock = (index) => shaped('dateTime').includes(index);
  return dates.flatMap((date, position) => {
    if (hasClock(date) || clocks.length === 0) return [[date]];
    return (clocks.length === dates.length ? [clocks[position]] : clocks).map((one) => [date, one]);
  });
}

function valueChoices(body, time) {
  const width = Math.max(0, ...body.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => index).filter((index) => {
    const written = body.map(({ cells }) => cells[index]).filter((text) => /\d/.test(text ?? ''));
    const numbers = written.filter((text) => looksLikeValue(text) && !LONG_ID.test(text)).length;
    return !time.includes(index) && numbers > 0 && numbers >= written.length / 2;
  });
}

/** The rows above the readings that could name columns, nearest first. */
function headersAbove(rows, shapes) {
  const head = rows.slice(0, HEAD_ROWS);
  const isReading = ({ cells }) =>
    shapes.length > 0 &&
    shapes.every(({ index, shape }) => cellShapeOf(cells[index]) === shape) &&
    cells.some((text, index) => looksLikeValue(text) && index !== shapes[0].index);
  const end = head.findIndex(isReading);
  return head
    .slice(0, end < 0 ? undefined : end)
    .filter(({ cells }) => cells.filter(isHeading).length > 1)
    .filter(({ cells }) => !cells.some(cellShapeOf))
    .reverse();
}

function timeColumns(headings, shapes, { as, time, stamp = 'start' }) {
  if (time) {
    const isClock = (column) => shapes.some((one) => one.index === column && one.shape === 'time');
    const names = headings.has(time) ? [time] : time.split(',');
    return names.map((name) => headings.columnOf(name)).sort((a, b) => isClock(a) - isClock(b));
  }
  const choices = timeChoices(shapes);
  const isEdge = (index) => EDGE_HEADINGS[stamp].test(headings.textOf(index));
  // Beside a shared date, an end of 00:00 belongs to the next day, so only a start is taken unasked.
  const byClock = stamp === 'start' ? choices.filter((choice) => isEdge(choice.at(-1))) : [];
  const edges = byClock.length === 1 ? byClock : choices.filter(([date]) => isEdge(date));
  if (as !== 'register' && edges.length === 1) return edges[0];
  return headings.theOnly(choices, {
    subject: 'dates',
    option: '--time',
    ifNone:
      'They should look like 2024-06-30 14:00 or 1719756000. In a spreadsheet, format day numbers as dates, and epoch times as plain digits.',
  });
}

function valueColumn(headings, body, time, { value }) {
  if (value) return headings.columnOf(value);
  const choices = valueChoices(body, time).map((index) => [index]);
  const ifNone = 'Name the column of readings with --value to see what is wrong with it.';
  return headings.theOnly(choices, { subject: 'numbers', option: '--value', ifNone })[0];
}

/** Finds the `time` columns, the `value` column, the `where` filters and the `header` row, if any. */
export function findColumns(table, options) {
  const sample = sampleOf(table.rows);
  if (!sample.some(({ cells }) => cells.some((text) => /^\p{Nd}|\p{Nd}$/u.test(text)))) {
    throw table.refuse(null, 'it holds no readings, only text.');
  }
  const shapes = timeShapesIn(sample);
  const headings = new Headings(table, headersAbove(table.rows, shapes));
  const { header } = headings;
  const time = timeColumns(headings, shapes, options);
  const body = sample.filter(
    (row) => row.number > (header?.number ?? 0) && cellShapeOf(row.cells[time[0]]),
  );
  const value = valueColumn(headings, body, time, options);
  if (time.includes(value)) throw table.refuse(header, '--time and --value are the same column.');
  const where = (options.where ?? []).map(({ column, text }) => ({
    index: headings.columnOf(column),
    start: text.toLowerCase(),
  }));
  return { headings, header, time, value, where };
}
