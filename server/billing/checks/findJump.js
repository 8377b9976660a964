import { HOUR, SLOT } from '../../support/calendar.js';
import { totalOfDays } from '../pricing/spans.js';
import { JUMP_RATIO, reaches } from './thresholds.js';

// A load that switches on and off is also far above its standby, but does so again and again.
const MOST_BURSTS = 3;

function rangeOf(days) {
  let lowest = Infinity;
  let highest = 0;
  for (const day of days) {
    lowest = Math.min(lowest, day.lowest);
    highest = Math.max(highest, day.highest);
  }
  return { lowest, highest };
}

/** The slots of at least `floor`, and the highest of the rest. Null if they come in many bursts. */
function slotsAbove(days, floor) {
  let lowest = Infinity;
  let rest = 0;
  let amount = 0;
  let bursts = 0;
  let wasHigh = false;
  let first;
  for (const { day, values } of days) {
    for (let slot = 0; slot < values.length; slot += 1) {
      const value = values[slot];
      const isHigh = value >= floor;
      if (isHigh) {
        if (!wasHigh) {
          bursts += 1;
          if (bursts > MOST_BURSTS) return null;
          first ??= { day, slot };
        }
        amount += value;
        if (value < lowest) lowest = value;
      } else if (value > rest) {
        rest = value;
      }
      wasHigh = isHigh;
    }
  }
  return { lowest, rest, amount, first };
}

/** The top slots, taken down to the first step of JUMP_RATIO with no slot inside it. */
function topCluster(days, highest) {
  let cluster = slotsAbove(days, highest / JUMP_RATIO);
  while (cluster && cluster.rest * JUMP_RATIO > cluster.lowest) {
    cluster = slotsAbove(days, cluster.lowest / JUMP_RATIO);
  }
  return cluster;
}

/**
 * Use at many times the rate of all else in a stay, as an unrecorded swap or a mistyped read
 * gives: `{amount, at}` or null. `usual` is last month's mean slot, for a stay with nothing else.
 */
export function findJump({ meter, days }, usual) {
  if (!reaches('jump', meter, totalOfDays(days))) return null;
  const { lowest, highest } = rangeOf(days);
  const isImpossible = reaches('impossibleInAnHour', meter, highest * (HOUR / SLOT));
  const isOrdinary = highest < JUMP_RATIO * Math.min(lowest, usual || Infinity);
  if (isOrdinary && !isImpossible) return null;
  const cluster = topCluster(days, highest);
  if (!cluster) return isImpossible ? { amount: totalOfDays(days), at: null } : null;

  const standsOut = cluster.rest > 0 || (usual > 0 && cluster.lowest >= usual * JUMP_RATIO);
  if (!isImpossible && !(standsOut && reaches('jump', meter, cluster.amount))) return null;
  const { day, slot } = cluster.first;
  return { amount: cluster.amount, at: meter.site.calendar.startOfDay(day) + slot * SLOT };
}
