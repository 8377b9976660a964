import { asTyped, isWholeMonth, readTime } from '../../estate/spelledTime.js';
import { DAY } from '../../support/calendar.js';
import { dateOrderOf, notADate } from '../table/dates.js';
import { decimalMarkOf, readNumber } from '../table/numbers.js';
import { isTotalLabel, refuseOverflow } from '../table/readTable.js';

const NUMBER_COLUMNS = ['multiplier', 'wrapsAt', 'x', 'y'];
const DATE_COLUMNS = ['from', 'to'];
const LEFT_BLANK = /^(|-+|–|—|n\/a)$/i;
const SHORTENED_NUMBER = /^\d[.,]\d+E\+\d+$/i;

function readCells(table, records, options) {
  const cellsOf = (columns) =>
    records.flatMap(({ row, fields }) =>
      columns.flatMap((key) => (fields[key] ? [{ row, fields, key, text: fields[key] }] : [])),
    );
  const numbers = cellsOf(NUMBER_COLUMNS);
  const mark = decimalMarkOf(table, numbers, options.decimal);
  for (const { row, fields, key, text } of numbers) {
    fields[key] = readNumber(text, mark);
    if (!Number.isFinite(fields[key])) throw table.refuse(row, `${key} "${text}" is not a number.`);
  }
  const dates = cellsOf(DATE_COLUMNS);
  const month = dates.find(({ text }) => isWholeMonth(text));
  if (month) throw table.refuse(month.row, `${month.key} "${month.text}" needs its day too.`);
  const order = dateOrderOf(table, dates, options.dateOrder);
  const times = dates.map(({ text }) => readTime(text, order));
  const unread = dates[times.indexOf(null)];
  if (unread) throw table.refuse(unread.row, notADate(unread.text));
  // Spreadsheets add 00:00 to plain dates. Taken as an instant, "to" would lose its last day.
  const plain = times.every(({ clock, offset }) => offset === null && clock % DAY === 0);
  for (const [index, { fields, key }] of dates.entries()) {
    fields[key] = asTyped(plain ? { ...times[index], hasTime: false } : times[index]);
  }
}

function isLabel(row, fields, estate) {
  if (estate.metersBySerial.has(fields.serial)) return false;
  const filled = row.cells.filter(Boolean);
  return filled.length === 1 || (isTotalLabel(filled[0]) && !fields.kind && !fields.from);
}

/** The rows under the header as `{row, fields}`, with numbers and dates read, and empty cells left out. */
export function readMeterRows(table, { header, indexes }, estate, options) {
  const records = [];
  for (const row of table.rows.filter(({ number }) => number > header.number)) {
    const fields = {};
    for (const [key, index] of indexes) {
      if (!LEFT_BLANK.test(row.cells[index] ?? '')) fields[key] = row.cells[index];
    }
    const repeatsHeader = fields.serial === header.cells[indexes.get('serial')];
    if (repeatsHeader || isLabel(row, fields, estate)) continue;
    refuseOverflow(table, header, row);
    if (!fields.serial) throw table.refuse(row, 'it has no serial. Give one on every row.');
    if (SHORTENED_NUMBER.test(fields.serial)) {
      const cause = `the spreadsheet shortened a serial to "${fields.serial}". Format the column as text and enter it again.`;
      throw table.refuse(row, cause);
    }
    records.push({ row, fields });
  }
  if (records.length === 0) throw table.refuse(header, 'there are no meters under the header.');
  readCells(table, records, options);
  return records;
}
