import { roundProduct } from '#rules/money';
import { figure, measure } from '../wording.js';

function nameOfTier(floor, ceiling, unit) {
  if (ceiling === Infinity) return floor === 0 ? 'all use' : `over ${measure(floor, unit)}`;
  return `${floor === 0 ? 'first' : `${figure(floor)} to`} ${measure(ceiling, unit)}`;
}

/** A line for each tier that the use reaches. Limits shrink with the share of the month. */
export function tieredCharge({ name, tiers }, { meter, used, share }) {
  const lines = [];
  let floor = 0;
  for (const { name: tierName, upTo, price } of tiers) {
    const ceiling = upTo == null ? Infinity : roundProduct([upTo, share], 3);
    lines.push({
      description: `${name}: ${tierName ?? nameOfTier(floor, ceiling, meter.unit)}`,
      // Both are whole thousandths, so rounding removes only binary noise.
      quantity: roundProduct([Math.min(used, ceiling) - floor], 3),
      unit: meter.unit,
      unitPrice: price,
    });
    if (used <= ceiling) break;
    floor = ceiling;
  }
  return lines;
}
