// `size` is in the family's base unit: Wh for energy, decilitres for volume.
const UNITS = {
  Wh: { family: 'energy', size: 1 },
  kWh: { family: 'energy', size: 1e3 },
  MWh: { family: 'energy', size: 1e6 },
  dl: { family: 'volume', size: 1 },
  l: { family: 'volume', size: 10 },
  m3: { family: 'volume', size: 1e4 },
};

export const METER_UNITS = Object.keys(UNITS);
export const METER_KINDS = ['electric', 'water', 'gas'];

export const unitFamily = (unit) => UNITS[unit].family;

/** Units are powers of ten apart, so moving the exponent converts without binary noise. */
export function convertUnit(value, from, to) {
  if (from === to) return value;
  if (unitFamily(from) !== unitFamily(to)) throw new RangeError(`${from} is not a kind of ${to}.`);
  const [digits, exponent] = value.toExponential().split('e');
  return Number(
    `${digits}e${Number(exponent) + Math.round(Math.log10(UNITS[from].size / UNITS[to].size))}`,
  );
}

/** The unit in which meters of one family are added up. */
export const totalUnit = (unit) => (unitFamily(unit) === 'energy' ? 'kWh' : 'm3');

/** The unit of a live value: power for energy, flow for volume. */
export const liveUnit = (unit) => (unitFamily(unit) === 'energy' ? 'kW' : `${unit}/h`);
