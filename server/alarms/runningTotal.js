import { MICRO, toMicro } from '../metering/amounts.js';

/**
 * The sum of meters whose values change one at a time. A meter stands for those below it, and they
 * count in its place while its value is unknown. A change costs only the path to the top.
 */
export class RunningTotal {
  #above;
  #nodes = new Map();

  /** `above` gives the meter upstream of one, or null at the top. */
  constructor(above) {
    this.#above = above;
  }

  #nodeOf(meter) {
    if (!this.#nodes.has(meter)) this.#nodes.set(meter, { own: null, below: 0, knownBelow: 0 });
    return this.#nodes.get(meter);
  }

  #shareOf(meter) {
    const { own, below, knownBelow } = this.#nodeOf(meter);
    return own ?? (knownBelow > 0 ? below : null);
  }

  /** `value` is null where it is no longer known. */
  set(meter, value) {
    let before = this.#shareOf(meter);
    this.#nodeOf(meter).own = value === null ? null : toMicro(value);
    for (let changed = meter; changed; changed = this.#above(changed)) {
      const after = this.#shareOf(changed);
      const upstream = this.#above(changed);
      const upstreamBefore = this.#shareOf(upstream);
      const node = this.#nodeOf(upstream);
      node.below += (after ?? 0) - (before ?? 0);
      node.knownBelow += Number(after !== null) - Number(before !== null);
      before = upstreamBefore;
    }
  }

  /** Null while no meter's value is known. */
  get value() {
    const micro = this.#shareOf(null);
    return micro === null ? null : micro / MICRO;
  }
}
