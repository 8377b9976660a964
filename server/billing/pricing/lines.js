import Big from 'big.js';
import { lineAmount, sumAmounts } from '#rules/money';
import { groupBy } from '../../support/collections.js';

export const toCents = (amount) => Math.round(amount * 100);
export const sumOfLines = (lines) => sumAmounts(lines.map((line) => line.amount));

/** Every line is made here, so every amount is the printed quantity × the printed price. */
export const makeLine = ({ kind, description, quantity, unit, unitPrice, ...rest }) => ({
  kind,
  description,
  quantity,
  unit,
  unitPrice,
  amount: lineAmount(quantity, unitPrice),
  taxRate: rest.taxRate ?? 0,
  stayIndex: rest.stayIndex ?? null,
  meterId: rest.meterId ?? null,
  note: rest.note ?? null,
  entryId: rest.entryId ?? null,
});

/** A line for a sum that was not measured: an adjustment, a credit or a charge. */
export const lumpSumLine = ({ cents, taxRate, ...line }) =>
  makeLine({ ...line, quantity: 1, unit: '', unitPrice: cents / 100, taxRate: Number(taxRate) });

/** `lines`, followed by a tax line for each rate among them. */
export function withTax(lines, currency) {
  const taxed = lines.filter((line) => line.taxRate !== 0);
  const taxLines = [...groupBy(taxed, (line) => line.taxRate)]
    .sort(([a], [b]) => a - b)
    .map(([rate, covered]) =>
      makeLine({
        kind: 'tax',
        description: `Tax ${new Big(rate).times(100)}%`,
        quantity: sumOfLines(covered),
        unit: currency,
        unitPrice: rate,
      }),
    );
  return [...lines, ...taxLines];
}
