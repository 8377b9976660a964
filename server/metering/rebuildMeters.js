import { DAY } from '../support/calendar.js';
import { lockSites, MeteringWrites } from './meteringWrites.js';
import { loadStates } from './meterStates.js';
import { extentOf, Timeline } from './timeline.js';

/** Derives meters' use afresh from what was received, after a swap, `wrapsAt` or zone has changed. */
export async function rebuildMeters(trx, meters) {
  const revisions = await lockSites(trx, meters);
  const writes = new MeteringWrites(trx, revisions);
  const states = await loadStates(trx, { meterIds: meters.map((meter) => meter.id) });
  for (const meter of meters) {
    const state = states.get(meter.id);
    if (!state) continue;
    const timeline = new Timeline(trx, meter, state);
    const received = {
      from: state.firstDay * DAY,
      to: (state.lastDay + 1) * DAY + state.longestInterval,
    };
    await timeline.pages.load(state.firstDay, state.lastDay);
    // The first page's saved state is always the fresh one, so this cleans from the very start.
    const stepped = state.firstRegisterDay !== null && (await timeline.reclean(received));
    await trx.deleteFrom('meterDays').where('meterId', '=', meter.id).execute();
    // Months that are left with no use at all have changed too.
    await trx
      .updateTable('meterMonths')
      .set({ siteId: meter.siteId, revision: revisions.get(meter.siteId) })
      .where('orgId', '=', meter.orgId)
      .where('meterId', '=', meter.id)
      .execute();
    state.rateAt = null;
    await writes.add(timeline, extentOf([received, stepped].filter(Boolean)));
    await writes.flush();
  }
}
