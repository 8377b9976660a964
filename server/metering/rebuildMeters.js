import { DAY, daysOfPeriod } from '../support/calendar.js';
import { chunksOf, groupBy } from '../support/collections.js';
import { deleteDays } from './meterDays.js';
import { lockSites, MeteringWrites } from './meteringWrites.js';
import { loadStates } from './meterStates.js';
import { extentOf, Timeline } from './timeline.js';

/** Deletes the meters' days. Months that are left with no use at all have changed too. */
async function forgetUse(trx, meters, revisions) {
  for (const [siteId, ofSite] of groupBy(meters, (meter) => meter.siteId)) {
    for (const chunk of chunksOf(ofSite, 500)) {
      const months = await trx
        .updateTable('meterMonths')
        .set({ siteId, revision: revisions.get(siteId) })
        .where('orgId', '=', chunk[0].orgId)
        .where(
          'meterId',
          'in',
          chunk.map((meter) => meter.id),
        )
        .returning(['meterId', 'period'])
        .execute();
      for (const { meterId, period } of months) {
        const { firstDay, endDay } = daysOfPeriod(period);
        await deleteDays(trx, meterId, firstDay, endDay);
      }
    }
  }
}

/** Derives meters' use afresh from what was received, after a swap, `wrapsAt` or zone has changed. */
export async function rebuildMeters(trx, meters) {
  const revisions = await lockSites(trx, meters);
  const writes = new MeteringWrites(trx, revisions);
  const states = await loadStates(trx, { meterIds: meters.map((meter) => meter.id) });
  await forgetUse(trx, meters, revisions);
  for (const meter of meters) {
    const state = states.get(meter.id);
    if (!state) continue;
    const timeline = new Timeline(trx, meter, state);
    const received = {
      from: state.firstDay * DAY,
      to: (state.lastDay + 1) * DAY + state.intervalOverhang,
    };
    await timeline.pages.load(state.firstDay, state.lastDay);
    // The first page's saved state is always the fresh one, so this cleans from the very start.
    const stepped = state.firstRegisterDay !== null && (await timeline.reclean(received));
    state.rateAt = null;
    await writes.add(timeline, extentOf([received, stepped].filter(Boolean)));
    await writes.flush();
  }
}
