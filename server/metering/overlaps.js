import { amountBefore } from './amounts.js';
import { MeasureList } from './measureList.js';

const isRegisterStep = (measure) => measure.closing !== null;

function isFiner(a, b) {
  if (isRegisterStep(a) !== isRegisterStep(b)) return isRegisterStep(b);
  return (a.to - a.from - (b.to - b.from) || a.from - b.from) < 0;
}

/** For each measure, the stretches in which it is the finest, and what finer ones measured of the rest. */
function divide(measures) {
  const shares = measures.map((measure) => ({ measure, stretches: [], measuredByOthers: 0 }));
  const edges = [...new Set(measures.flatMap(({ from, to }) => [from, to]))].sort((a, b) => a - b);
  let active = [];
  let next = 0;
  for (let index = 0; index < edges.length - 1; index += 1) {
    const [from, to] = [edges[index], edges[index + 1]];
    active = active.filter(({ measure }) => measure.to > from);
    while (shares[next]?.measure.from === from) active.push(shares[next++]);
    if (active.length === 0) continue;
    const finest = active.reduce((best, each) =>
      isFiner(each.measure, best.measure) ? each : best,
    );
    finest.stretches.push({ from, to });
    const amount = amountBefore(finest.measure, to) - amountBefore(finest.measure, from);
    for (const share of active) if (share !== finest) share.measuredByOthers += amount;
  }
  return shares;
}

function spreadRemainder({ measure, stretches, measuredByOthers }) {
  const length = stretches.reduce((sum, { from, to }) => sum + to - from, 0);
  const remainder = { from: 0, to: length, amount: Math.max(0, measure.amount - measuredByOthers) };
  let elapsed = 0;
  return stretches.map(({ from, to }) => {
    const before = amountBefore(remainder, elapsed);
    elapsed += to - from;
    return { ...measure, from, to, amount: amountBefore(remainder, elapsed) - before };
  });
}

export const byStart = (a, b) => a.from - b.from;

const settle = (measures) => divide(measures.sort(byStart)).flatMap(spreadRemainder);

/** How many overlaps away a measure can change another's share: see the two rounds below. */
export const OVERLAP_DEPTH = 2;

/**
 * A `MeasureList` cut so that no time counts twice. The finest measure of any moment
 * stands, and a coarser one spreads what is left of it over the rest. Intervals are settled among
 * themselves first; a register then fills what they leave.
 */
export function withoutOverlaps(list) {
  if (!list.hasOverlap) return list;
  const measures = list.toArray();
  const intervals = settle(measures.filter((measure) => !isRegisterStep(measure)));
  return MeasureList.of(settle([...intervals, ...measures.filter(isRegisterStep)]).sort(byStart));
}
