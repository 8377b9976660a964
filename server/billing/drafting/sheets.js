import { addMakeUp } from '../comparison.js';
import { monthsOf, overlaps } from '../pricing/spans.js';
import { claimOfEntry, claimsOfStay, lineOfEntry } from './claims.js';

/** Everything gathered for one tenant's bill. */
class Sheet {
  stays = [];
  stayLines = [];
  otherLines = [];
  claims = [];
  checks = [];
  meters = [];

  constructor(tenant, stayCount) {
    this.tenant = tenant;
    this.stayCount = stayCount;
  }

  get hasAllStays() {
    return this.stays.length === this.stayCount;
  }

  addStay(stay, description, period) {
    for (const span of stay.spans) {
      for (const line of span.lines) {
        line.stayIndex = this.stays.length;
        this.stayLines.push(line);
      }
    }
    this.stays.push(description);
    this.claims.push(...claimsOfStay(stay, period));
    addMakeUp(this.meters, stay);
  }

  adjust(claim, line) {
    this.claims.push(claim);
    this.otherLines.push(line);
  }

  addEntry(entry, period) {
    this.adjust(claimOfEntry(entry, period), lineOfEntry(entry));
  }
}

/** The sheets that are not yet bills, each begun when first asked for. */
export class Sheets {
  #open = new Map();

  constructor(estate, period) {
    this.tenants = estate.tenants;
    this.monthAt = monthsOf(period);
  }

  get isEmpty() {
    return this.#open.size === 0;
  }

  of(tenantId) {
    if (!this.#open.has(tenantId)) {
      const tenant = this.tenants.get(tenantId);
      const stays = tenant.stays.filter((stay) => overlaps(stay, this.monthAt(stay.meter.site)));
      this.#open.set(tenantId, new Sheet(tenant, stays.length));
    }
    return this.#open.get(tenantId);
  }

  /** Takes out the sheets of `tenantIds` that have all their stays. */
  takeComplete(tenantIds = [...this.#open.keys()]) {
    const complete = [];
    for (const id of tenantIds) {
      const sheet = this.#open.get(id);
      if (sheet?.hasAllStays && this.#open.delete(id)) complete.push(sheet);
    }
    return complete;
  }
}
