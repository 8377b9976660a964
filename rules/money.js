import Big from 'big.js';

// All arithmetic is decimal, and halves round away from zero. Adding 0 turns -0 into 0.
const roundDecimal = (decimal, decimals) => decimal.round(decimals, Big.roundHalfUp).toNumber() + 0;

const SCALES = [1, 10, 100, 1000, 10_000];
// A binary product of a few factors is within about 1e-15 of the decimal one, relatively.
const BINARY_ERROR = 1e-13;

/**
 * The decimal product of `factors`, to at most 4 decimals. Binary arithmetic is many times faster,
 * and rounds the same way unless it lands within its own error of a half.
 */
export function roundProduct(factors, decimals) {
  let scaled = SCALES[decimals];
  for (const factor of factors) scaled *= factor;
  const nearest = Math.round(scaled);
  if (0.5 - Math.abs(scaled - nearest) > Math.abs(scaled) * BINARY_ERROR) {
    return nearest / SCALES[decimals] + 0;
  }
  return roundDecimal(
    factors.reduce((product, factor) => product.times(factor), new Big(1)),
    decimals,
  );
}

/** `value` is a number or a Big. */
export const roundTo = (value, decimals) => roundDecimal(new Big(value), decimals);

export const lineAmount = (quantity, unitPrice) => roundProduct([quantity, unitPrice], 2);

/** Amounts are whole cents, so adding them as integers is exact. */
export const sumAmounts = (amounts) =>
  amounts.reduce((cents, amount) => cents + Math.round(amount * 100), 0) / 100;

/** The total that a bill's quantities and prices give, whatever the bill itself says. */
export const totalOfLines = (lines) =>
  sumAmounts(lines.map((line) => lineAmount(line.quantity, line.unitPrice)));

export const totalsMismatch = (shown, stated) => new Big(shown).minus(stated).abs().gt(0.01);
