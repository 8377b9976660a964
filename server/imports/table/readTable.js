import { parse } from 'csv-parse/sync';
import { formatNumber } from '#rules/formatNumbers';
import { invalid } from '../../support/errors.js';
import { readInputFile } from '../../support/readInputFile.js';

// The comma is last so that it loses a tie: it also turns up inside numbers.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 200;
const LENIENT = {
  bom: true,
  ltrim: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 100_000,
};

export function mostCommon(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  let best = { value: undefined, count: 0 };
  for (const [value, count] of counts) {
    if (count > best.count || (count === best.count && value < best.value)) best = { value, count };
  }
  return best;
}

/** The separator that splits the most rows alike. */
function separatorOf(bytes) {
  const scores = SEPARATORS.map((delimiter) => {
    const options = { ...LENIENT, delimiter, to: SAMPLE_ROWS, skip_records_with_error: true };
    const widths = parse(bytes.subarray(0, 50_000), options).map((cells) => cells.length);
    const split = widths.filter((width) => width > 1);
    return mostCommon(split).count + split.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** Counted before parsing, so that a file over the limit costs no time or memory. */
const hasMoreLines = (bytes, most) =>
  ['\n', '\r'].some((end) => {
    let count = 0;
    for (let at = -1; count <= most && (at = bytes.indexOf(end, at + 1)) >= 0;) count += 1;
    return count > most;
  });

/** Portals write ="0123" to keep a spreadsheet from dropping the zero. */
const tidy = (cell) => (cell.startsWith('="') ? cell.replace(/^="(.*)"\s*$/, '$1') : cell).trim();

/**
 * A CSV file as `{rows, separator, placeOf, refuse}`. Each row is `{number, cells}`, numbered as in a
 * spreadsheet; rows with nothing in them are left out. `refuse(row, cause)` makes the error.
 */
export async function readTable(file, { largestMb, mostRows, progress }) {
  const placeOf = (row) => (row ? `${file}, row ${row.number}` : file);
  const refuse = (row, cause) => invalid(`${placeOf(row)}: ${cause}`);
  if (/\.(xlsx?|ods|numbers)$/i.test(file)) {
    throw refuse(null, 'this is a workbook. Save the sheet as CSV and import that.');
  }
  const bytes = await readInputFile(file, largestMb);
  if (hasMoreLines(bytes, mostRows)) {
    throw refuse(null, `it has over ${formatNumber(mostRows)} lines. Split it into smaller files.`);
  }
  progress(`Reading ${file}`, bytes.length / 100);
  let separator, records;
  try {
    separator = separatorOf(bytes);
    records = parse(bytes, { ...LENIENT, delimiter: separator });
  } catch (error) {
    const cause = `this is not CSV from here on. Look for a quote mark that is never closed.`;
    throw refuse({ number: (error.records ?? 0) + 1 }, cause);
  }
  const rows = records
    .map((cells, index) => ({ number: index + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));
  if (rows.length === 0) throw refuse(null, 'it is empty.');
  return { rows, separator, placeOf, refuse };
}

/** A heading without its case, spaces and punctuation. */
export const headingKey = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

export const isTotalLabel = (text) => /^(sub ?-?|grand )?(totals?|sum)\b/i.test(text);

/** An unquoted separator inside a cell moves every cell after it, so such a row is refused. */
export function refuseOverflow(table, header, row) {
  if (row.cells.findLastIndex(Boolean) < header.cells.length) return;
  const cause = `it has more cells than the header. Put quotes round any cell that holds "${table.separator}".`;
  throw table.refuse(row, cause);
}
