import { formatNumber } from '#rules/formatNumbers';
import { quantityOf } from '../metering/amounts.js';
import { problemWith } from '../metering/checkReading.js';
import { storeReadings } from '../metering/storeReadings.js';
import { loadUseWithin } from '../metering/useWithin.js';
import { periodOfDay } from '../support/calendar.js';
import { groupBy } from '../support/collections.js';
import { invalid } from '../support/errors.js';
import { readingsInTable } from './readings/readingsInTable.js';
import { refuseWrongUnit } from './readings/values.js';
import { readTable } from './table/readTable.js';

const LIMITS = { largestMb: 50, mostRows: 600_000 };

function refuseUnstorable(table, { readings, entries }, now) {
  for (const [index, reading] of readings.entries()) {
    const problem = problemWith(reading, now);
    if (problem) throw table.refuse(entries[index].row, `${problem}.`);
  }
}

/** The meter's use over the file's range as it is now stored, so resets and glitches are allowed for. */
async function storedUse(trx, meter, { from, to }) {
  const [days] = await loadUseWithin(trx, [{ meter, from, to }]);
  const totalOf = (rows) =>
    quantityOf(
      meter,
      rows.reduce((sum, { total }) => sum + total, 0),
    ).toNumber();
  const months = [...groupBy(days, ({ day }) => periodOfDay(day))];
  return {
    total: totalOf(days),
    months: months.map(([period, rows]) => ({ period, total: totalOf(rows) })),
  };
}

/** A dry run stores too, so that it gives the same figures, and then takes it all back. */
async function store(platform, { id, orgId }, found, dryRun) {
  const trx = await platform.db.startTransaction().execute();
  try {
    // A swap may have been recorded while the file was being read.
    const meter = (await platform.estates.get(orgId, trx)).meters.get(id);
    for (const reading of found.readings) reading.meter = meter;
    const counts = await storeReadings(platform, found.readings, { trx });
    const use = await storedUse(trx, meter, found);
    await (dryRun ? trx.rollback() : trx.commit()).execute();
    return { ...counts, ...use };
  } catch (error) {
    await trx.rollback().execute();
    throw error;
  }
}

/** Stores one meter's readings from a CSV export, all or none. `options` are the command's. */
export async function importReadings(platform, estate, file, options) {
  const { progress = () => {}, dryRun = false } = options;
  const meter = estate.metersBySerial.get(options.meter);
  if (!meter) {
    const wayOut = 'Add it first with "emc setup" or "emc import meters".';
    throw invalid(`There is no meter "${options.meter}". ${wayOut}`);
  }
  refuseWrongUnit(meter, options);
  const table = await readTable(file, { ...LIMITS, progress });
  progress(`Checking ${formatNumber(table.rows.length)} rows`, table.rows.length);
  const found = readingsInTable(table, meter, options);
  refuseUnstorable(table, found, platform.now());
  progress(`Storing ${formatNumber(found.readings.length)} readings`, table.rows.length);
  const stored = await store(platform, meter, found, dryRun);

  const { calendar } = meter.site;
  const range = ({ from, to }) => ({ from: calendar.isoAt(from), to: calendar.isoAt(to) });
  return {
    meter: meter.serial,
    dryRun,
    readings: found.readings.length,
    ...range(found),
    unit: meter.unit,
    multiplier: meter.multiplier,
    ...stored,
    gaps: found.gaps.map(range),
    skipped: found.skipped,
    notes: found.notes,
  };
}
