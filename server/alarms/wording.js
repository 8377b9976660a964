import { hasThreshold, thresholdUnit } from '#rules/alarmUnits';
import { formatDay } from '#rules/formatDates';
import { countOf, formatNumber, formatQuantity } from '#rules/formatNumbers';

const placeOf = ({ scope, isSite }) =>
  isSite ? scope.name : `${scope.name} at ${scope.site.name}`;

export function breachMessage(rule, subject, { value }) {
  const place = placeOf(subject);
  if (!hasThreshold(rule)) return `${place} is offline.`;
  if (rule.metric === 'offline') return `${place} has ${countOf(value, 'meter')} offline.`;
  const unit = thresholdUnit(rule.metric, subject.scope.unit);
  const limit = `${rule.op === 'gt' ? 'above' : 'below'} ${formatQuantity(rule.threshold, unit, 3)}`;
  // Rounding must not make the value look equal to its limit.
  const amount = formatQuantity(value, unit, Math.abs(value - rule.threshold) < 1 ? 3 : 1);
  return rule.metric === 'power'
    ? `${place} was at ${amount}, ${limit}.`
    : `${place} had used ${amount} in the day, ${limit}.`;
}

export const endMessage = (rule, subject, { value }) =>
  `${rule.name}: ${placeOf(subject)} ${value === null ? 'has no current reading' : 'is back to normal'}.`;

/** The time of day, with the date where that is not today. */
function localTime({ calendar }, instant, now) {
  const clock = calendar.clockAt(instant);
  const isToday = calendar.dayOf(instant) === calendar.dayOf(now);
  return isToday ? clock : `${clock} on ${formatDay(calendar.dateAt(instant))}`;
}

export const silenceMessage = (meter, seenAt, now) =>
  `${meter.name} at ${meter.site.name} has not reported since ${localTime(meter.site, seenAt, now)}.`;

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
    title: `${countOf(outages.length, 'meter')} offline at ${site.name}`,
    body: `No readings ${since} from ${meter.name} and ${formatNumber(outages.length - 1)} more${behind}.`,
  };
}
