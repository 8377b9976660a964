import { formatAgo, formatDuration } from '../../shared/format';

const LOOKS = {
  critical: { tone: 'danger', icon: 'notifications' },
  warning: { tone: 'warning', icon: 'notifications' },
  info: { tone: 'brand', icon: 'notifications' },
  silent: { tone: 'warning', icon: 'cloud-offline' },
  unheard: { tone: 'warning', icon: 'cloud-offline' },
  fallen: { tone: 'warning', icon: 'trending-down' },
};

/** By the kind of concern, which for an alarm is its severity. */
export const concernLook = (kind) => LOOKS[kind];

function wordsFor({ concern: { kind, since, acknowledged }, reason, serverNow }) {
  if (kind === 'unheard') return reason;
  if (kind === 'silent') return `Offline for ${formatDuration(serverNow - Date.parse(since))}`;
  return `${reason} • ${acknowledged ? 'acknowledged' : formatAgo(since, serverNow)}`;
}

/** What is wrong with a present meter and since when, or null. */
export const describeConcern = (meter) =>
  meter.concern ? { ...LOOKS[meter.concern.kind], text: wordsFor(meter) } : null;
