import { isOffline } from '#rules/presence';
import { loadStates } from '../metering/meterStates.js';
import { toIso } from '../support/calendar.js';
import { groupBy } from '../support/collections.js';

/** Worst first. */
export const GATEWAY_STATUSES = ['offline', 'degraded', 'waiting', 'online'];

function statusOf(heardCount, silentCount) {
  if (heardCount === 0) return 'waiting';
  if (silentCount === heardCount) return 'offline';
  return silentCount > 0 ? 'degraded' : 'online';
}

function healthOf(site, name, meters, states, now) {
  const heard = meters.map((meter) => states.get(meter.id)?.liveSeenAt).filter(Boolean);
  const silentCount = heard.filter((instant) => isOffline(instant, now)).length;
  const newest = heard.length > 0 ? heard.reduce((a, b) => Math.max(a, b)) : null;
  return {
    id: `${site.id}/${name ?? ''}`,
    name,
    siteId: site.id,
    siteName: site.name,
    status: statusOf(heard.length, silentCount),
    meterCount: meters.length,
    reportingCount: heard.length - silentCount,
    lastReadingAt: newest && site.calendar.isoAt(newest),
    lagSeconds: newest && Math.max(0, Math.round((now - newest) / 1000)),
  };
}

/** A site's live meters that name no gateway count as one, whose name is null. */
export async function systemHealth({ db, estates, now }, orgId) {
  const { sites } = await estates.get(orgId);
  const states = await loadStates(db, { orgId });
  const isExpected = (meter) => meter.gateway || states.get(meter.id)?.liveSeenAt;
  const rank = (gateway) => GATEWAY_STATUSES.indexOf(gateway.status);
  const items = [...sites.values()].flatMap((site) =>
    [...groupBy(site.meters.filter(isExpected), (meter) => meter.gateway)].map(([name, meters]) =>
      healthOf(site, name, meters, states, now()),
    ),
  );
  return { asOf: toIso(now()), items: items.sort((a, b) => rank(a) - rank(b)), next: null };
}
