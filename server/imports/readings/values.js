import { convertUnit, METER_UNITS, unitFamily } from '#rules/units';
import { MICRO } from '../../metering/amounts.js';
import { HOUR } from '../../support/calendar.js';
import { invalid } from '../../support/errors.js';
import { looksLikeNumber } from '../table/numbers.js';

// Each unit of power, and the unit of energy that an hour of it gives.
const POWER_UNITS = { W: 'Wh', kW: 'kWh' };
export const FILE_UNITS = [...METER_UNITS, ...Object.keys(POWER_UNITS)];

const UNIT_BESIDE = /(?<=\d) ?([km]?wh?|m[3³]|d?l)$/i;
const NO_VALUE = /^(|-+|–|—|n\/?a|nan|null|none|unknown|unavailable)$/i;

export const unitCalled = (text) =>
  FILE_UNITS.find((unit) => unit.toLowerCase() === text.toLowerCase().replace('³', '3'));

export const isNoValue = (text) => NO_VALUE.test(text);

export const looksLikeValue = (text) => looksLikeNumber(text.replace(UNIT_BESIDE, ''));

/** A cell's number without its unit. Another unit is left in place, to be refused. */
export const withoutUnit = (text, unit) =>
  text.replace(UNIT_BESIDE, (whole, beside) => (unitCalled(beside) === unit ? '' : whole));

export function refuseWrongUnit(meter, { as, unit }) {
  const isPower = unit in POWER_UNITS;
  if (as === 'power' && !isPower) throw invalid(`--as power needs --unit W or kW, not ${unit}.`);
  if (as !== 'power' && isPower) {
    throw invalid(`${unit} is a unit of power. Use --as power, or --unit ${POWER_UNITS[unit]}.`);
  }
  if (unitFamily(POWER_UNITS[unit] ?? unit) !== unitFamily(meter.unit)) {
    throw invalid(`${meter.serial} counts in ${meter.unit}, so it cannot take values in ${unit}.`);
  }
}

/** The use of each of `intervals`, in time order, in the meter's unit. */
export function usesOf(intervals, unit, meter) {
  if (!(unit in POWER_UNITS)) {
    return intervals.map(({ value }) => convertUnit(value, unit, meter.unit));
  }
  // Use is kept in millionths, and a quarter of a watt-hour figure is finer than that. What rounding
  // leaves over is carried through the day, so that it cannot add up over a month.
  let [day, carried] = [null, 0];
  return intervals.map(({ start, duration, value }) => {
    const today = meter.site.calendar.dayOf(start);
    if (today !== day) [day, carried] = [today, 0];
    const hourly = convertUnit(value, POWER_UNITS[unit], meter.unit);
    const exact = (hourly * MICRO * duration) / HOUR + carried;
    carried = exact - Math.round(exact);
    return Math.round(exact) / MICRO + 0;
  });
}
