import { isOffline } from '@emc/rules/presence';
import { useNow } from '../../shared/format';

const DAY_MS = 86_400_000;

/**
 * Notes how far the phone's clock is ahead of the server's as a record arrives, so that a phone set
 * to the wrong time does not think every meter offline.
 */
export const withClockLead = (record, asOf) => ({
  ...record,
  clockLead: Date.now() - Date.parse(asOf),
});

/** A meter as it stands now, however long ago it was fetched. `serverNow` is on the server's clock. */
export function presentMeter(meter, phoneNow) {
  const serverNow = phoneNow - meter.clockLead;
  const seenAt = meter.lastSeen && Date.parse(meter.lastSeen);
  const silent = isOffline(seenAt, serverNow) && { status: 'offline', liveValue: null };
  return { ...meter, ...silent, serverNow };
}

export const usePresentMeter = (meter) => presentMeter(meter, useNow());

/** Whether the site-local day of `asOf` still lasts, which it does not for data stored overnight. */
export function isSameDayThere(asOf, serverNow) {
  const midnight = Date.parse(`${asOf.slice(0, 10)}T00:00:00${asOf.slice(19)}`);
  return serverNow < midnight + DAY_MS;
}

const LOOKS = {
  online: { label: 'Online', tone: 'good', icon: 'checkmark' },
  offline: { label: 'Offline', tone: 'warning', icon: 'cloud-offline' },
  alarm: { label: 'Alarm', tone: 'danger', icon: 'notifications' },
};
const MOVED_OUT = { label: 'Moved out', tone: 'neutral' };

export const statusLook = ({ status, stay }) =>
  stay?.current === false ? MOVED_OUT : LOOKS[status];
