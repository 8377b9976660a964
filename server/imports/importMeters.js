import { formatNumber } from '#rules/formatNumbers';
import { applySetup } from '../estate/applySetup.js';
import { listProblems, SetupRefusal } from '../estate/setup/problems.js';
import { MOST_METERS } from '../estate/setup/setupSchema.js';
import { invalid } from '../support/errors.js';
import { findMeterColumns } from './meters/meterColumns.js';
import { readMeterRows } from './meters/readMeterRows.js';
import { setupFromRows } from './meters/setupFromRows.js';
import { readTable } from './table/readTable.js';

const LIMITS = { largestMb: 20, mostRows: MOST_METERS };

/** The row of the innermost part of the document that `path` goes through. */
function rowAt(path, { document, rowOf }) {
  let [part, row] = [document];
  for (const key of path) {
    part = part?.[key];
    row = rowOf.get(part) ?? row;
  }
  return row;
}

/** Adds or updates meters, tenants and stays from a spreadsheet, under the setup file's rules. */
export async function importMeters(platform, estate, file, options = {}) {
  const { progress = () => {} } = options;
  const table = await readTable(file, { ...LIMITS, progress });
  const columns = findMeterColumns(table);
  const records = readMeterRows(table, columns, estate, options);
  const setup = setupFromRows(table, records, estate);
  progress(`Checking and saving ${formatNumber(records.length)} rows`, records.length);
  try {
    const { created, updated, notes } = await applySetup(platform, setup.document);
    const skipped = { text: table.rows.length - records.length - 1 };
    const ignoredColumns = columns.ignored;
    return { rows: records.length, created, updated, notes, skipped, ignoredColumns };
  } catch (error) {
    if (!(error instanceof SetupRefusal)) throw error;
    throw invalid(listProblems(error.problems, ({ path }) => table.placeOf(rowAt(path, setup))));
  }
}
