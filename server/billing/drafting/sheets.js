import { addMakeUp } from '../comparison.js';
import { claimOfEntry, claimsOfStay, lineOfEntry } from './claims.js';

/** Everything gathered for one tenant's bill. */
class Sheet {
  stays = [];
  lines = [];
  claims = [];
  checks = [];
  meters = {};

  addStay(stay, description, period) {
    for (const span of stay.spans) {
      for (const line of span.lines) {
        line.stayIndex = this.stays.length;
        this.lines.push(line);
      }
    }
    this.stays.push(description);
    this.claims.push(...claimsOfStay(stay, period));
    addMakeUp(this.meters, stay);
  }

  adjust(claim, line) {
    this.claims.push(claim);
    this.lines.push(line);
  }

  addEntry(entry, period) {
    this.adjust(claimOfEntry(entry, period), lineOfEntry(entry));
  }
}

/** Sheets by tenant id, each begun when first asked for. */
export class Sheets extends Map {
  of(tenantId) {
    if (!this.has(tenantId)) this.set(tenantId, new Sheet());
    return this.get(tenantId);
  }
}
