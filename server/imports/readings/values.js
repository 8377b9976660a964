import Big from 'big.js';
import { convertUnit, METER_UNITS, unitFamily } from '#rules/units';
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

/** The use, in `meterUnit`, that a cell's `value` stands for over `duration`. */
export function useOf(value, duration, unit, meterUnit) {
  if (!(unit in POWER_UNITS)) return convertUnit(value, unit, meterUnit);
  const hourly = new Big(convertUnit(value, POWER_UNITS[unit], meterUnit));
  // A quarter of a value often ends in half a millionth. Rounding all of those up would add up.
  return hourly.times(duration).div(HOUR).round(6, Big.roundHalfEven).toNumber();
}
