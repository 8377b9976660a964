import { loadOpenAlarms } from '../alarms/openAlarms.js';
import { unpackSlots } from '../metering/slots.js';
import { metersBelow } from '../metering/subMeters.js';
import { isConsumption } from '../metering/totals.js';
import { groupBy } from '../support/collections.js';
import { changedMetersQuery, slotsKey } from './changedMeters.js';
import { loadOf } from './loadCurve.js';
import { ownUseOf } from './ownUse.js';

/** What the live figures need of one site, kept in memory and brought up to date meter by meter. */
export class SiteReadings {
  states = new Map();
  alarms = new Map();
  /** By site-local day: each meter's stored `rows`, and the `uses` and `load` that follow. */
  days = new Map();
  #db;
  #below;
  #everyDay;
  #recentDays;
  #readingsRevision = -1;
  #alarmsRevision = -1;

  /** `days` are those to hold, of which any up to `pastDay` are a week old. */
  constructor(db, site, days, pastDay) {
    this.#db = db;
    this.site = site;
    this.counted = site.meters.filter(isConsumption);
    this.#below = metersBelow(this.counted);
    for (const day of days) this.days.set(day, { rows: new Map() });
    const reader = (wanted) => ({ days: wanted, since: changedMetersQuery(db, site.id, wanted) });
    this.#everyDay = reader([...this.days.keys()]);
    this.#recentDays = reader(this.#everyDay.days.filter((day) => day > pastDay));
  }

  /** Whether it holds more than the database does, as after a restore. */
  isAheadOf({ readingsRevision }) {
    return this.#readingsRevision > readingsRevision;
  }

  /** Gives true if anything changed. The revisions must have been read before this call. */
  async catchUp({ readingsRevision, alarmsRevision }) {
    const newReadings = readingsRevision !== this.#readingsRevision;
    const newAlarms = alarmsRevision !== this.#alarmsRevision;
    if (newReadings) await this.#reloadChangedMeters();
    if (newAlarms) await this.#reloadAlarms();
    this.#readingsRevision = readingsRevision;
    this.#alarmsRevision = alarmsRevision;
    return newReadings || newAlarms;
  }

  async #reloadChangedMeters() {
    const revision = this.#readingsRevision;
    let reader = revision < 0 ? this.#everyDay : this.#recentDays;
    let changed = await reader.since(revision);
    // Last week is read again only after a write that reached back so far.
    if (reader !== this.#everyDay && changed.some((state) => state.pastRevision > revision)) {
      reader = this.#everyDay;
      changed = await reader.since(revision);
    }
    for (const state of changed) this.states.set(state.meterId, state);
    for (const day of reader.days) {
      const { rows } = this.days.get(day);
      takeSlots(rows, changed, slotsKey(day));
      const fresh = ownUseOf(this.#below, rows, this.site.calendar.slotsIn(day));
      const load = loadOf(this.site, day, fresh, this.counted);
      this.days.set(day, { rows, uses: fresh, load });
    }
  }

  async #reloadAlarms() {
    const open = await loadOpenAlarms(this.#db, { siteId: this.site.id });
    // An outage is the same fact as being offline, which the meter's own state tells.
    const ofRules = open.filter((alarm) => alarm.kind !== 'outage');
    this.alarms = groupBy(ofRules, (alarm) => alarm.meterId);
  }
}

/** Moves one day's slots from the states into `rows`. */
function takeSlots(rows, states, key) {
  for (const state of states) {
    if (state[key] === null) rows.delete(state.meterId);
    else rows.set(state.meterId, unpackSlots({ slots: state[key] }));
    state[key] = null;
  }
}
