import { setImmediate as letOthersRun } from 'node:timers/promises';
import { loadDayTotals } from '../metering/meterDays.js';
import { loadStates } from '../metering/meterStates.js';
import { groupBy } from '../support/collections.js';

/** The latest of an organisation's meters, kept between rounds. Only what changed is read again. */
export class MeterView {
  states = new Map();
  #revisions = new Map();
  #todays = new Map();

  constructor(db, estate) {
    this.db = db;
    this.estate = estate;
  }

  async refresh(now) {
    this.now = now;
    const sites = await this.db
      .selectFrom('sites')
      .select(['id', 'readingsRevision'])
      .where('orgId', '=', this.estate.organisation.id)
      .execute();
    for (const { id: siteId, readingsRevision } of sites) {
      const afterRevision = this.#revisions.get(siteId);
      if (afterRevision === readingsRevision) continue;
      for (const [meterId, state] of await loadStates(this.db, { siteId, afterRevision })) {
        this.states.set(meterId, state);
      }
      this.#revisions.set(siteId, readingsRevision);
      await letOthersRun();
    }
  }

  /** Makes `usedToday` answer for these meters. */
  async refreshToday(meters) {
    const dayOf = (meter) => meter.site.calendar.dayOf(this.now);
    const versionOf = (meter) => `${dayOf(meter)} ${this.states.get(meter.id)?.revision}`;
    const stale = meters.filter((meter) => this.#todays.get(meter)?.version !== versionOf(meter));
    for (const [day, group] of groupBy(stale, dayOf)) {
      const rows = await loadDayTotals(this.db, group, day, day + 1);
      for (const meter of group) {
        this.#todays.set(meter, { version: versionOf(meter), micro: rows.get(meter.id)[0]?.total });
      }
    }
  }

  /** In millionths, before the multiplier; undefined where nothing of today is known. */
  usedToday(meter) {
    return this.#todays.get(meter).micro;
  }
}
