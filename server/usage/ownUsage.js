import { setImmediate as letOthersRun } from 'node:timers/promises';
import { boardOf } from '../dashboard/liveBoard.js';
import { listMeters, meterDetail } from '../dashboard/meterViews.js';
import { meterUse } from './meterUse.js';
import { groupMeters, summariseUsage } from './summariseUsage.js';

async function ownMeters(platform, actor, meterId) {
  const snapshot = await boardOf(platform, actor.orgId).read();
  const now = platform.now();
  const wanted = meterId
    ? [{ id: meterId }]
    : listMeters(snapshot, actor, { limit: snapshot.estate.meters.size }, now).items;
  return wanted.map(({ id }) => meterDetail(snapshot, actor, id, now));
}

/** A summary of the period for each group of a tenant's meters that may be added up. */
export async function ownUsage(platform, actor, { meterId, ...period }) {
  const items = [];
  for (const group of groupMeters(await ownMeters(platform, actor, meterId))) {
    const uses = [];
    for (const meter of group) {
      uses.push(await meterUse(platform, actor, meter, period));
      await letOthersRun();
    }
    items.push(summariseUsage(uses, period.span));
  }
  return { items };
}
