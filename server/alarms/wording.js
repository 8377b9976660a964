import { hasThreshold, thresholdUnit } from '#rules/alarmUnits.js';

const figure = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 3 }).format;
const amount = (value, unit) => `${figure(value)} ${unit.replace('m3', 'm³')}`;
const meters = (count) => `${figure(count)} ${count === 1 ? 'meter' : 'meters'}`;

const placeOf = ({ scope, isSite }) =>
  isSite ? scope.name : `${scope.name} at ${scope.site.name}`;

export function breachMessage(rule, subject, { value }) {
  const place = placeOf(subject);
  if (!hasThreshold(rule)) return `${place} is offline.`;
  if (rule.metric === 'offline') return `${place} has ${meters(value)} offline.`;
  const unit = thresholdUnit(rule.metric, subject.scope.unit);
  const limit = `${rule.op === 'gt' ? 'above' : 'below'} ${amount(rule.threshold, unit)}`;
  return rule.metric === 'power'
    ? `${place} is at ${amount(value, unit)}, ${limit}.`
    : `${place} has used ${amount(value, unit)} today, ${limit}.`;
}

export const endMessage = (rule, subject, { value }) =>
  `${rule.name}: ${placeOf(subject)} ${value === null ? 'has no current reading' : 'is back to normal'}.`;

/** The time of day, with the date where that is not today. */
function localTime({ calendar }, instant, now) {
  const clock = calendar.clockAt(instant);
  const isToday = calendar.dayOf(instant) === calendar.dayOf(now);
  return isToday ? clock : `${clock} on ${calendar.dateAt(instant)}`;
}

export const silenceMessage = (meter, seenAt, now) =>
  `${meter.name} has not reported since ${localTime(meter.site, seenAt, now)}.`;

/** One notice for `{meter, seenAt}` outages at a site. Tenants are not told of gateways. */
export function outageNotice(outages, now, { namesGateway }) {
  const [{ meter, seenAt }] = outages;
  const { site, gateway } = meter;
  const since = `since ${localTime(site, seenAt, now)}`;
  if (outages.length === 1) {
    return { title: `${meter.name} is offline`, body: `${site.name}: no readings ${since}.` };
  }
  const shared = namesGateway && gateway && outages.every((each) => each.meter.gateway === gateway);
  const behind = shared ? `, all behind the gateway ${gateway}` : '';
  return {
    title: `${meters(outages.length)} offline at ${site.name}`,
    body: `No readings ${since} from ${meter.name} and ${figure(outages.length - 1)} more${behind}.`,
  };
}
