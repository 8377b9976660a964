import Big from 'big.js';

// All arithmetic is decimal, and halves round away from zero. Adding 0 turns -0 into 0.
export const roundTo = (value, decimals) =>
  new Big(value).round(decimals, Big.roundHalfUp).toNumber() + 0;

export const lineAmount = (quantity, unitPrice) => roundTo(new Big(quantity).times(unitPrice), 2);

/** Amounts are whole cents, so adding them as integers is exact. */
export const sumAmounts = (amounts) =>
  amounts.reduce((cents, amount) => cents + Math.round(amount * 100), 0) / 100;

/** The total that a bill's quantities and prices give, whatever the bill itself says. */
export const totalOfLines = (lines) =>
  sumAmounts(lines.map((line) => lineAmount(line.quantity, line.unitPrice)));

export const totalsMismatch = (shown, stated) => new Big(shown).minus(stated).abs().gt(0.01);
