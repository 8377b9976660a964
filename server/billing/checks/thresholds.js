import { convertUnit, totalUnit } from '#rules/units';
import { MICRO } from '../../metering/amounts.js';

// Below these, a finding is not worth an operator's time. docs/billing.md lists them.
export const LEAST_HOURS = 1;
export const LARGE_RISE = 1.5;
export const LARGE_FALL = 0.5;
export const LARGE_PRICE_SHARE = 0.25;
export const LEAST_MONEY = 10;
export const JUMP_RATIO = 20;
export const SUB_METERS_OVER = 0.02;
// A parent also feeds common areas and losses.
export const SUB_METERS_UNDER = 0.25;

const AMOUNTS = {
  noticeable: { kWh: 1, m3: 0.1 },
  change: { kWh: 50, m3: 5 },
  jump: { kWh: 100, m3: 10 },
  impossibleInAnHour: { kWh: 20_000, m3: 2_000 },
};

/** A stored amount in kWh or m3, after the meter's multiplier. */
export const inCommonUnit = ({ unit, multiplier }, micro) =>
  convertUnit((micro * multiplier) / MICRO, unit, totalUnit(unit));

export const threshold = (name, meter) => AMOUNTS[name][totalUnit(meter.unit)];

export const reaches = (name, meter, micro) =>
  Math.abs(inCommonUnit(meter, micro)) >= threshold(name, meter);
