import { blankState, loadStates } from './meterStates.js';

// By the estate's own site objects, so that any change to the estate forgets it all.
const leftAtSite = new WeakMap();

/**
 * Meters' states for one transaction, which may change them. Where nothing else has written a
 * site's readings since this thread did, they are the ones that it left, and are not read again.
 */
export class StateCache {
  #trx;
  #revisions;
  #bySite = new Map();

  /** `revisions` is what `lockSites` gave. */
  constructor(trx, revisions) {
    this.#trx = trx;
    this.#revisions = revisions;
  }

  #statesAt(site) {
    if (!this.#bySite.has(site)) {
      const revision = this.#revisions.get(site.id);
      const left = leftAtSite.get(site);
      // Taken out, since a rollback would not undo changes to them.
      leftAtSite.delete(site);
      const states = left?.revision === revision - 1 ? left.states : new Map();
      this.#bySite.set(site, { revision, states });
    }
    return this.#bySite.get(site).states;
  }

  async statesOf(meters) {
    const missing = meters.filter(({ id, site }) => !this.#statesAt(site).has(id));
    const stored = await loadStates(this.#trx, { meterIds: missing.map(({ id }) => id) });
    for (const meter of missing) {
      this.#statesAt(meter.site).set(meter.id, stored.get(meter.id) ?? blankState(meter));
    }
    return meters.map(({ id, site }) => this.#statesAt(site).get(id));
  }

  /** Call it only once the transaction has committed. */
  keep() {
    for (const [site, left] of this.#bySite) leftAtSite.set(site, left);
  }
}
