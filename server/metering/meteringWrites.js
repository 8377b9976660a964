import { sql } from 'kysely';
import { insertRows } from '../db/bulk.js';
import { prepared } from '../db/prepared.js';
import { recordEvents } from '../events/recordEvents.js';
import { periodOfDay, shiftPeriod } from '../support/calendar.js';
import { deleteDays } from './meterDays.js';
import { OVERLAP_DEPTH } from './overlaps.js';
import { rateAtEndOf } from './rates.js';
import { spreadOverDays } from './spreadOverDays.js';
import { extentOf, reachesBeyond } from './timeline.js';

const MOST_DAYS_HELD = 4000;

export const wholeDays = ({ calendar }, { from, to }) => ({
  from: calendar.startOfDay(calendar.dayOf(from)),
  to: calendar.startOfDay(calendar.dayOf(to - 1) + 1),
});

const raiseRevision = prepared((db) =>
  db
    .updateTable('sites')
    .set({ readingsRevision: sql`"readingsRevision" + 1` })
    .where('id', '=', '')
    .returning('readingsRevision'),
);

/** Takes the sites' write locks, always in the same order, and gives their new revisions. */
export async function lockSites(trx, meters) {
  const revisions = new Map();
  for (const siteId of [...new Set(meters.map((meter) => meter.siteId))].sort()) {
    const [{ readingsRevision }] = await raiseRevision(trx, [siteId]);
    revisions.set(siteId, readingsRevision);
  }
  return revisions;
}

function noteLatestRate(state, measures) {
  const last = measures.length - 1;
  if (last < 0 || measures.to(last) < state.rateAt) return;
  state.rate = rateAtEndOf(measures, last);
  state.rateAt = measures.to(last);
}

/** Derives use from changed timelines, and writes it all in a few statements. */
export class MeteringWrites {
  #trx;
  #revisions;
  #pastBefore;
  #rows = { pages: [], days: [], months: [], states: [], events: [] };

  /** A change to use before `pastBefore` moves the meter's `pastRevision` too. */
  constructor(trx, revisions, pastBefore = Infinity) {
    this.#pastBefore = pastBefore;
    this.#trx = trx;
    this.#revisions = revisions;
  }

  /** `span` is where the meter's use may have changed, if anywhere. */
  async add(timeline, span) {
    const { meter, state, pages } = timeline;
    state.revision = this.#revisions.get(meter.siteId);
    if (span) await this.#derive(timeline, span);
    for (const page of pages.changedPages()) this.#rows.pages.push(page.toRow());
    this.#rows.states.push(state);
    if (this.#rows.days.length > MOST_DAYS_HELD) await this.flush();
  }

  async #derive(timeline, span) {
    const { meter, state } = timeline;
    let window = wholeDays(meter.site, span);
    let measures = await timeline.measures(window);
    // A long measure that overlaps the change is shared out afresh along its whole length.
    let reach = span;
    for (let depth = 0; depth < OVERLAP_DEPTH && measures.hasOverlap; depth += 1) {
      reach = extentOf(
        measures.toArray().filter(({ from, to }) => to > reach.from && from < reach.to),
      );
    }
    if (reachesBeyond(reach, window)) {
      window = wholeDays(meter.site, extentOf([reach, window]));
      measures = await timeline.measures(window);
    }
    const days = spreadOverDays(meter, measures, window);
    await this.#replaceDays(meter, days);
    await this.#replaceResetEvents(timeline, window, measures);
    noteLatestRate(state, measures);

    if (window.from < this.#pastBefore) state.pastRevision = state.revision;

    const { id: meterId, orgId, siteId } = meter;
    const lastPeriod = periodOfDay(days.at(-1).day);
    for (let period = periodOfDay(days[0].day); ; period = shiftPeriod(period, 1)) {
      this.#rows.months.push({ orgId, siteId, period, meterId, revision: state.revision });
      if (period === lastPeriod) break;
    }
  }

  async #replaceDays({ id: meterId }, days) {
    if (days.some((row) => row.knownSlots === 0)) {
      await deleteDays(this.#trx, meterId, days[0].day, days.at(-1).day + 1);
    }
    for (const row of days) if (row.knownSlots > 0) this.#rows.days.push(row);
  }

  // A late read can show that what looked like a reset was not one.
  async #replaceResetEvents({ meter, state }, window, measures) {
    if (state.lastResetAt > window.from) {
      await this.#trx
        .deleteFrom('events')
        .where('meterId', '=', meter.id)
        .where('type', '=', 'reset')
        .where((event) => event.between('at', window.from + 1, window.to))
        .execute();
    }
    for (const { to: at, opening, closing } of measures.resets) {
      if (at <= window.from || at > window.to) continue;
      const message = `${meter.name}: the register was reset from ${opening} to ${closing} ${meter.unit}.`;
      this.#rows.events.push({ meter, type: 'reset', message, at });
      state.lastResetAt = Math.max(state.lastResetAt, at);
    }
  }

  async flush() {
    const trx = this.#trx;
    const { pages, days, months, states, events } = this.#rows;
    this.#rows = { pages: [], days: [], months: [], states: [], events: [] };
    await insertRows(trx, 'readingPages', pages, { replaceOn: ['day', 'meterId'] });
    await insertRows(trx, 'meterDays', days, { replaceOn: ['day', 'meterId'] });
    await insertRows(trx, 'meterMonths', months, { replaceOn: ['orgId', 'period', 'meterId'] });
    await insertRows(trx, 'meterStates', states, {
      replaceOn: ['meterId'],
      fixed: ['orgId', 'siteId'],
    });
    await recordEvents(trx, events);
  }
}
