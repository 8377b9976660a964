import { HOUR, MINUTE } from '../support/calendar.js';
import { MICRO } from './amounts.js';

// A coarse register read every few seconds moves in jerks, so its rate is a mean over this long.
const RATE_OVER = 5 * MINUTE;

/** The meter's unit an hour, before its multiplier, as the measure at `index` ends. */
export function rateAtEndOf(measures, index) {
  const { to } = measures[index];
  let { from, amount } = measures[index];
  for (let back = index - 1; to - from < RATE_OVER && measures[back]?.to === from; back -= 1) {
    from = measures[back].from;
    amount += measures[back].amount;
  }
  return amount / MICRO / ((to - from) / HOUR);
}
