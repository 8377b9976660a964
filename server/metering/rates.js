import { HOUR, MINUTE } from '../support/calendar.js';
import { MICRO } from './amounts.js';

// A coarse register read every few seconds moves in jerks, so its rate is a mean over this long.
const RATE_OVER = 5 * MINUTE;

/** The meter's unit an hour, before its multiplier, as the measure at `index` ends. */
export function rateAtEndOf(measures, index) {
  const to = measures.to(index);
  let from = measures.from(index);
  let amount = measures.amount(index);
  for (let back = index - 1; back >= 0; back -= 1) {
    if (to - from >= RATE_OVER || measures.to(back) !== from) break;
    from = measures.from(back);
    amount += measures.amount(back);
  }
  return amount / MICRO / ((to - from) / HOUR);
}
