export const EVENT_LOOKS = {
  alarm: { label: 'Alarm raised', icon: 'notifications', tone: 'danger' },
  acknowledged: { label: 'Alarm acknowledged', icon: 'eye', tone: 'brand' },
  cleared: { label: 'Alarm cleared', icon: 'checkmark-circle', tone: 'good' },
  outage: { label: 'Outage', icon: 'cloud-offline', tone: 'warning' },
  recovered: { label: 'Back online', icon: 'cloud-done', tone: 'good' },
  reset: { label: 'Register reset', icon: 'refresh', tone: 'warning' },
  hand_read: { label: 'Hand read', icon: 'create', tone: 'brand' },
  swap: { label: 'Meter swap', icon: 'swap-horizontal', tone: 'brand' },
  stay: { label: 'Occupancy', icon: 'people', tone: 'brand' },
};

// A newer server may record types that this release does not know.
const OTHER = { label: 'Event', icon: 'information-circle', tone: 'neutral' };

export const eventLook = (type) => EVENT_LOOKS[type] ?? OTHER;
