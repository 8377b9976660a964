import { formatPeriod } from '#rules/formatDates';
import { formatMoney } from '#rules/formatNumbers';
import { sumOfLines } from '../pricing/lines.js';
import { LARGE_PRICE_SHARE, LEAST_MONEY } from './thresholds.js';

/** Large changes that the meters' use does not explain: new prices, and adjustments. */
export function billChecks({ lines, comparison }, currency) {
  if (!comparison) return [];
  const last = () =>
    `${formatMoney(comparison.total, currency)} for ${formatPeriod(comparison.period)}`;
  const least = Math.max(LEAST_MONEY, Math.abs(comparison.total) * LARGE_PRICE_SHARE);
  return [
    ['New prices', comparison.reasons.find(({ kind }) => kind === 'price')?.amount ?? 0],
    ['Adjustments', sumOfLines(lines.filter(({ kind }) => kind === 'adjustment'))],
  ]
    .filter(([, amount]) => Math.abs(amount) >= least)
    .map(([cause, amount]) => ({
      kind: 'large_change',
      meterId: null,
      message: `${cause} ${amount > 0 ? 'raise' : 'lower'} this bill by ${formatMoney(Math.abs(amount), currency)}. The last bill was ${last()}.`,
    }));
}

export const monthOpenCheck = (period) => ({
  kind: 'month_open',
  meterId: null,
  message: `This is a preview: ${formatPeriod(period)} had not ended at every site. Recalculate once it has.`,
});
