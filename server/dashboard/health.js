import { countOf } from '#rules/formatNumbers';
import { isOffline, OFFLINE_AFTER_MS } from '#rules/presence';

export const METER_STATUSES = ['online', 'offline', 'alarm'];
/** Worst first. */
export const PLACE_STATUSES = ['fault', 'warning', 'ok'];

// What can be wrong with a meter, worst first.
const URGENCY = ['critical', 'silent', 'warning', 'fallen', 'info', 'unheard'];

const byUrgency = (a, b) =>
  URGENCY.indexOf(a.kind) - URGENCY.indexOf(b.kind) ||
  Number(a.acknowledged) - Number(b.acknowledged) ||
  b.since - a.since;

const concern = (kind, reason, since) => ({ kind, reason, since, acknowledged: false });

// A false zero rights itself with the next read, and is not worth an operator's time.
export const hasFallen = (state) =>
  state?.fellAt != null && state.lastSeenAt - state.fellAt >= OFFLINE_AFTER_MS;

/** A meter's status, and its most urgent concern, if it has any. */
export function meterHealth(state, alarms, now) {
  const lastSeen = state?.lastSeenAt ?? null;
  const offline = isOffline(lastSeen, now);
  const concerns = alarms.map((alarm) => ({
    ...concern(alarm.severity, alarm.name, alarm.raisedAt),
    acknowledged: alarm.state === 'acknowledged',
  }));
  if (lastSeen === null) concerns.push(concern('unheard', 'No readings yet', null));
  else if (offline) concerns.push(concern('silent', 'Offline', lastSeen));
  if (hasFallen(state)) concerns.push(concern('fallen', 'Register fell', state.fellAt));
  const statusWhileHeard = alarms.length > 0 ? 'alarm' : 'online';
  return {
    status: offline ? 'offline' : statusWhileHeard,
    concern: concerns.sort(byUrgency)[0] ?? null,
  };
}

/** The status of a site, building or floor with these counts, and the reason in a few words. */
export function placeHealth({ meters, offline, alarms, critical, fallen }) {
  const allOffline = meters > 0 && offline === meters;
  const faults = [
    critical > 0 && countOf(critical, 'critical alarm'),
    offline > 0 && `${allOffline && meters > 1 ? 'All ' : ''}${countOf(offline, 'meter')} offline`,
    alarms > critical && countOf(alarms - critical, critical > 0 ? 'other alarm' : 'alarm'),
    fallen > 0 && `${countOf(fallen, 'register')} fell`,
  ].filter(Boolean);
  if (faults.length > 0) {
    return { status: critical > 0 || allOffline ? 'fault' : 'warning', reason: faults.join(', ') };
  }
  return {
    status: 'ok',
    reason: meters > 0 ? `${countOf(meters, 'meter')} online` : 'No meters yet',
  };
}

const troubles = ({ counts }) => counts.offline + counts.alarms + counts.fallen;

export const worstPlaceFirst = (a, b) =>
  PLACE_STATUSES.indexOf(a.status) - PLACE_STATUSES.indexOf(b.status) ||
  b.counts.critical - a.counts.critical ||
  troubles(b) - troubles(a);

export const worstMeterFirst = (a, b) =>
  a.concern && b.concern
    ? byUrgency(a.concern, b.concern)
    : Number(!a.concern) - Number(!b.concern);
