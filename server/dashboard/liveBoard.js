import { sql } from 'kysely';
import { calendarOf } from '../support/calendar.js';
import { groupBy, indexBy } from '../support/collections.js';
import { DayFrame } from './dayFrame.js';
import { SiteReadings } from './siteReadings.js';
import { tallySite } from './siteTally.js';

/** The zone in which the organisation's own load curve is drawn: the one with the most meters. */
function homeCalendar({ sites }) {
  const zones = [...groupBy(sites.values(), (site) => site.timeZone)].map(([zone, members]) => ({
    zone,
    meters: members.reduce((count, site) => count + site.meters.length, 0),
  }));
  return calendarOf(zones.sort((a, b) => b.meters - a.meters)[0]?.zone ?? 'UTC');
}

const isCurrent = ({ madeAt, expiresAt }, now) => now >= madeAt && now < expiresAt;

/**
 * One organisation's live figures. Every write that matters raises a revision in the database, so
 * one small query tells whether the last snapshot still stands, whichever process wrote.
 */
class LiveBoard {
  #platform;
  #orgId;
  #stampQuery;
  #revisionsQuery;
  #snapshot = null;
  #wasAsked = false;
  #running = Promise.resolve();
  #next = null;
  #estate = null;
  #home = null;
  #frames = new Map();
  #sites = new Map();

  constructor(platform, orgId) {
    this.#platform = platform;
    this.#orgId = orgId;
    const sites = platform.db.selectFrom('sites').where('orgId', '=', orgId);
    const siteSum = sites.select(sql`sum("readingsRevision" + "alarmsRevision")`.as('sum'));
    this.#stampQuery = platform.db
      .selectFrom('organisations')
      .select(['revision', siteSum.as('siteSum')])
      .where('id', '=', orgId)
      .compile();
    this.#revisionsQuery = sites.select(['id', 'readingsRevision', 'alarmsRevision']).compile();
  }

  /** A snapshot that has everything committed before this call. It never changes afterwards. */
  read() {
    this.#wasAsked = true;
    return this.#current();
  }

  /** Catches up ahead of the next reader, but only once for each read, so unwatched it costs nothing. */
  async prepare() {
    if (!this.#wasAsked) return;
    this.#wasAsked = false;
    await this.#current();
  }

  async #current() {
    const { db, now } = this.#platform;
    const [{ revision, siteSum }] = (await db.executeQuery(this.#stampQuery)).rows;
    const held = this.#snapshot;
    const isSame =
      held?.estate.organisation.revision === revision && held.siteSum === Number(siteSum);
    if (isSame && isCurrent(held, now())) return held;
    // A refresh already under way may have read too early, so latecomers share the one after it.
    this.#next ??= this.#running.then(() => {
      this.#next = null;
      const refresh = this.#refresh();
      this.#running = refresh.catch(() => this.#sites.clear());
      return refresh;
    });
    return this.#next;
  }

  async #refresh() {
    const { db, estates } = this.#platform;
    const estate = await estates.get(this.#orgId);
    const { rows } = await db.executeQuery(this.#revisionsQuery);
    const now = this.#platform.now();
    if (estate !== this.#estate || !this.#home.holds(now)) {
      this.#estate = estate;
      this.#home = this.#frameOf(homeCalendar(estate), now);
      this.#sites.clear();
    }
    const revisions = indexBy(rows, (row) => row.id);
    const tallies = new Map();
    for (const site of estate.sites.values()) {
      tallies.set(site.id, await this.#tallyOf(site, revisions.get(site.id), now));
    }
    this.#snapshot = {
      estate,
      tallies,
      frame: this.#home,
      siteSum: rows.reduce((sum, row) => sum + row.readingsRevision + row.alarmsRevision, 0),
      madeAt: now,
      expiresAt: Math.min(this.#home.end, ...[...tallies.values()].map((each) => each.expiresAt)),
    };
    return this.#snapshot;
  }

  #frameOf(calendar, now) {
    const { timeZone } = calendar;
    if (!this.#frames.get(timeZone)?.holds(now)) {
      this.#frames.set(timeZone, new DayFrame(calendar, now));
    }
    return this.#frames.get(timeZone);
  }

  async #tallyOf(site, revisions, now) {
    const frame = this.#frameOf(site.calendar, now);
    let held = this.#sites.get(site.id);
    if (held?.frame !== frame || held.readings.isAheadOf(revisions)) {
      const days = [frame.day, frame.pastDay, ...this.#home.daysIn(site.calendar)];
      held = { frame, readings: new SiteReadings(this.#platform.db, site, days, frame.pastDay) };
      this.#sites.set(site.id, held);
    }
    const changed = await held.readings.catchUp(revisions);
    if (changed || !isCurrent(held.tally, now)) held.tally = tallySite(held.readings, frame, now);
    return held.tally;
  }
}

const boardsByPlatform = new WeakMap();

export function boardOf(platform, orgId) {
  if (!boardsByPlatform.has(platform)) boardsByPlatform.set(platform, new Map());
  const boards = boardsByPlatform.get(platform);
  if (!boards.has(orgId)) boards.set(orgId, new LiveBoard(platform, orgId));
  return boards.get(orgId);
}

export const entryIn = (snapshot, meter) => snapshot.tallies.get(meter.siteId).entries.get(meter);
