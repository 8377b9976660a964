import { formatRate } from '#rules/formatNumbers';
import { lineAmount, sumAmounts } from '#rules/money';
import { groupBy } from '../../support/collections.js';

export const toCents = (amount) => Math.round(amount * 100);
export const sumOfLines = (lines) => sumAmounts(lines.map((line) => line.amount));

/** Every line is made here, so every amount is the printed quantity × the printed price. */
export const makeLine = (line) => ({
  kind: line.kind,
  description: line.description,
  quantity: line.quantity,
  unit: line.unit,
  unitPrice: line.unitPrice,
  amount: lineAmount(line.quantity, line.unitPrice),
  taxRate: line.taxRate ?? 0,
  stayIndex: null,
  meterId: line.meterId ?? null,
  note: line.note ?? null,
  entryId: line.entryId ?? null,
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
        description: `Tax ${formatRate(rate)}`,
        quantity: sumOfLines(covered),
        unit: currency,
        unitPrice: rate,
      }),
    );
  return [...lines, ...taxLines];
}
