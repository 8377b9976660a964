import Big from 'big.js';

// Use is kept in whole millionths of the meter's unit, so that sums are exact in any order.
export const MICRO = 1e6;

export const toMicro = (value) => Math.round(value * MICRO);

/** A stored amount as a decimal in the meter's unit, after its multiplier. */
export const quantityOf = (meter, micro) => new Big(micro).times(meter.multiplier).times('1e-6');

/**
 * The part of an amount that falls before `instant`, at an even rate. Differences of this
 * add up to the whole amount, however it is cut.
 */
export function partBefore(instant, from, to, amount) {
  if (instant >= to) return amount;
  return instant <= from ? 0 : Math.round(amount * ((instant - from) / (to - from)));
}

export const amountBefore = ({ from, to, amount }, instant) =>
  partBefore(instant, from, to, amount);
