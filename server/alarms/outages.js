import { OFFLINE_AFTER_MS } from '#rules/presence';
import { stayAt } from '../estate/loadEstate.js';
import { HOUR, MINUTE } from '../support/calendar.js';
import { groupBy } from '../support/collections.js';
import { newAlarm } from './alarmChanges.js';
import { outageNotice, silenceMessage } from './wording.js';

// A meter that is only a moment late is not worth a notice.
const SETTLE_MS = 4000;
// Meters that fell silent this close together are one incident.
const TOGETHER_MS = 2 * MINUTE;

const heardAt = (meter, view) => view.states.get(meter.id)?.liveSeenAt ?? null;

/** When a meter's silence becomes an outage. One that always reports slowly must be overdue too. */
function lapsesAt(meter, view) {
  const { liveSeenAt, arrivedAt, usualWait } = view.states.get(meter.id) ?? {};
  const overdueAt = usualWait ? arrivedAt + Math.min(usualWait, HOUR) * 1.5 : 0;
  return Math.max((liveSeenAt ?? 0) + OFFLINE_AFTER_MS, overdueAt);
}

/**
 * Whether another of the site's meters is about to count as offline too. That is known ahead, since
 * it has already been silent for nearly 15 minutes, so a lone outage is never kept waiting.
 */
function moreWillFollow(site, view, raisedAt) {
  const isEarly = view.now - raisedAt < TOGETHER_MS;
  const isAboutToLapse = (meter) => {
    const left = lapsesAt(meter, view) - view.now;
    return left >= 0 && left < TOGETHER_MS;
  };
  // A gateway that polls its meters in turn loses them over many minutes; a working one is heard.
  const isSilent = (meters) => meters.every((meter) => heardAt(meter, view) <= raisedAt);
  return [...groupBy(site.meters, (meter) => meter.gateway).values()].some(
    (meters) => meters.some(isAboutToLapse) && (isEarly || isSilent(meters)),
  );
}

function noticesOf(incident, outages, now) {
  const notice = (tenantId, own) => ({
    // A latecomer to the incident repeats the key, so only those not yet told hear of it.
    key: `outage:${incident}:${tenantId ?? 'operators'}`,
    topic: 'outages',
    tenantId,
    ...outageNotice(own, now, { namesGateway: !tenantId }),
    data: { siteId: own[0].meter.siteId, meterId: own[0].meter.id },
  });
  const byTenant = groupBy(outages, ({ meter }) => stayAt(meter, now)?.tenantId);
  byTenant.delete(undefined);
  return [notice(null, outages), ...[...byTenant].map(([tenantId, own]) => notice(tenantId, own))];
}

function announcementOf(site, outages, view) {
  const untold = outages.filter(({ alarm }) => !alarm.incident).sort((a, b) => a.seenAt - b.seenAt);
  if (untold.length === 0) return null;
  const raisedAt = untold.reduce((first, { alarm }) => Math.min(first, alarm.raisedAt), Infinity);
  if (view.now - raisedAt < SETTLE_MS || moreWillFollow(site, view, raisedAt)) return null;
  const isPartOf = (told) =>
    untold.every(({ seenAt }) => Math.abs(seenAt - told.seenAt) < TOGETHER_MS);
  const known = outages.find((outage) => outage.alarm.incident && isPartOf(outage));
  const incident = known?.alarm.incident ?? untold[0].alarm.id;
  const alarms = untold.map(({ alarm }) => alarm);
  return { incident, alarms, notices: noticesOf(incident, untold, view.now) };
}

/** Adds to `changes` the outages of a site that begin or end. Only live readings count. */
export function judgeOutages(site, { view, openAlarms, changes }) {
  const outages = [];
  for (const meter of site.meters) {
    const seenAt = heardAt(meter, view);
    if (seenAt === null) continue;
    let alarm = openAlarms.get(meter.id);
    if (view.now <= lapsesAt(meter, view)) {
      if (alarm) changes.cleared.push({ ...alarm, why: `${meter.name} is reporting again.` });
      continue;
    }
    if (!alarm) {
      alarm = newAlarm({
        meter,
        kind: 'outage',
        name: `${meter.name} is offline`,
        message: silenceMessage(meter, seenAt, view.now),
        severity: 'warning',
        raisedAt: view.now,
      });
      changes.raised.push(alarm);
    }
    outages.push({ meter, seenAt, alarm });
  }
  const announcement = announcementOf(site, outages, view);
  if (announcement) changes.announced.push(announcement);
}
