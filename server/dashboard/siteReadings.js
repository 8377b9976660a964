import { loadOpenAlarms } from '../alarms/openAlarms.js';
import { forEachDay } from '../metering/meterDays.js';
import { loadStates } from '../metering/meterStates.js';
import { groupBy } from '../support/collections.js';

/** What the live figures need of one site, kept in memory and brought up to date meter by meter. */
export class SiteReadings {
  states = new Map();
  alarms = new Map();
  #readingsRevision = -1;
  #alarmsRevision = -1;

  /** `days` are the site-local days to hold. */
  constructor(site, days) {
    this.site = site;
    this.rowsByDay = new Map(days.map((day) => [day, new Map()]));
  }

  /** Whether it holds more than the database does, as after a restore. */
  isAheadOf({ readingsRevision }) {
    return this.#readingsRevision > readingsRevision;
  }

  /** Gives true if anything changed. The revisions must have been read before this call. */
  async catchUp(db, estate, { readingsRevision, alarmsRevision }) {
    const newReadings = readingsRevision !== this.#readingsRevision;
    const newAlarms = alarmsRevision !== this.#alarmsRevision;
    if (newReadings) await this.#reloadChangedMeters(db, estate);
    if (newAlarms) await this.#reloadAlarms(db);
    this.#readingsRevision = readingsRevision;
    this.#alarmsRevision = alarmsRevision;
    return newReadings || newAlarms;
  }

  async #reloadChangedMeters(db, estate) {
    const states = await loadStates(db, {
      siteId: this.site.id,
      afterRevision: this.#readingsRevision,
    });
    const meters = [];
    for (const [meterId, state] of states) {
      this.states.set(meterId, state);
      // One added since the estate was read comes in with the next estate.
      if (estate.meters.has(meterId)) meters.push(estate.meters.get(meterId));
    }
    for (const [day, rows] of this.rowsByDay) {
      for (const meter of meters) rows.delete(meter.id);
      const range = { firstDay: day, endDay: day + 1, withSlots: true };
      await forEachDay(db, meters, range, (row) => rows.set(row.meterId, row));
    }
  }

  async #reloadAlarms(db) {
    const open = await loadOpenAlarms(db, { siteId: this.site.id });
    // An outage is the same fact as being offline, which the meter's own state tells.
    const ofRules = open.filter((alarm) => alarm.kind !== 'outage');
    this.alarms = groupBy(ofRules, (alarm) => alarm.meterId);
  }
}
