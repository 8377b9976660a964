import { formatAgo, formatDuration } from '../../shared/format';
import { statusLook } from './presence';

const NO_BREAK = '\u00a0';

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

function wordsFor({ concern: { kind, since, acknowledged }, reason, status, serverNow }) {
  if (kind === 'unheard') return reason;
  if (kind === 'silent') return `Offline for ${formatDuration(serverNow - Date.parse(since))}`;
  if (status === 'offline') return `${reason}, offline`;
  const age = formatAgo(since, serverNow).replaceAll(' ', NO_BREAK);
  return `${reason}, ${acknowledged ? 'acknowledged' : age}`;
}

/** A present meter's `{tone, icon, label}`: what is wrong and since when, or else its status. */
export const describeStatus = (meter) =>
  meter.concern ? { ...LOOKS[meter.concern.kind], label: wordsFor(meter) } : statusLook(meter);
