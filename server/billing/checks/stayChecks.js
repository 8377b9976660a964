import { RESET } from '../../metering/slots.js';
import { HOUR, SLOT } from '../../support/calendar.js';
import { measured, totalOfDays } from '../pricing/spans.js';
import {
  duration,
  measure,
  nameOfDay,
  nameOfInstant,
  nameOfMeter,
  nameOfSpan,
} from '../wording.js';
import { findJump } from './findJump.js';
import { LARGE_FALL, LARGE_RISE, LEAST_HOURS, reaches } from './thresholds.js';

// Each looks at one measured stay and gives what it found, as words that follow the meter's name.

const amountOn = (meter, micro) => measure(measured(meter, micro), meter.unit);

function noTariff({ spans }) {
  const span = spans.find(({ version }) => !version);
  return span && `has no tariff for ${nameOfSpan(span)}. Give the stay a tariff that covers it.`;
}

function jump(stay) {
  const found = findJump(stay, stay.lastMonth?.meanSlot);
  if (!found) return null;
  const { meter } = stay;
  const since = found.at ? ` from ${nameOfInstant(meter.site.calendar, found.at)}` : '';
  return `jumped by ${amountOn(meter, found.amount)}${since}, far above its usual rate. Was it swapped, or misread?`;
}

function fall({ meter, to, fellAt }) {
  if (fellAt == null || fellAt > to) return null;
  const when = nameOfInstant(meter.site.calendar, fellAt);
  return `has read below its last good read since ${when}, and nothing is counted meanwhile. If it was swapped, record the swap.`;
}

function reset({ days }) {
  const resets = days.filter((day) => day.flags & RESET).map(({ day }) => nameOfDay(day));
  return resets.length > 0 && `was reset on ${resets.join(', ')}. Use is counted on from zero.`;
}

function noReadings(stay) {
  const { coverage } = stay;
  if (coverage.knownHours > 0 || coverage.missingHours < LEAST_HOURS) return null;
  return `has no readings for ${nameOfSpan(stay)}, so no use is billed. Enter a hand read, or import its readings.`;
}

function gap(stay) {
  const { knownHours, missingHours } = stay.coverage;
  if (knownHours === 0 || missingHours < LEAST_HOURS) return null;
  return `has no readings for ${duration(missingHours)} of ${nameOfSpan(stay)}. That use is not billed unless they arrive.`;
}

function estimate({ meter, coverage: { estimatedHours, estimatedMicro } }) {
  if (estimatedHours < LEAST_HOURS) return null;
  return `has ${amountOn(meter, estimatedMicro)} estimated, spread over ${duration(estimatedHours)} between reads.`;
}

function zeroUse(stay) {
  if (stay.coverage.knownHours < LEAST_HOURS || totalOfDays(stay.days) !== 0) return null;
  return `measured nothing for ${nameOfSpan(stay)}, though it was let. It may be stuck or switched off.`;
}

function largeChange({ meter, tenant, days, coverage, lastMonth }) {
  const total = totalOfDays(days);
  if (total === 0 || lastMonth?.tenant !== tenant) return null;
  const expected = Math.round(lastMonth.meanSlot * coverage.knownHours * (HOUR / SLOT));
  const isLarge = total > expected * LARGE_RISE || total < expected * LARGE_FALL;
  if (!isLarge || !reaches('change', meter, total - expected)) return null;
  return `measured ${amountOn(meter, total)}, where last month's rate would give ${amountOn(meter, expected)}.`;
}

function findings(finders, stay) {
  const { meter } = stay;
  const checks = [];
  for (const [kind, find] of finders) {
    const words = find(stay);
    if (words) checks.push({ kind, meterId: meter.id, message: `${nameOfMeter(meter)} ${words}` });
  }
  return checks;
}

const ALL = Object.entries({
  no_tariff: noTariff,
  jump,
  fall,
  reset,
  no_readings: noReadings,
  gap,
  estimate,
  zero_use: zeroUse,
  large_change: largeChange,
});

export function stayChecks(stay) {
  const checks = findings(ALL, stay);
  const hasJumped = checks.some(({ kind }) => kind === 'jump');
  return hasJumped ? checks.filter(({ kind }) => kind !== 'large_change') : checks;
}

/** For a stay in an approved month. One that was never billed, as on a held bill, has had no review. */
export function repricedStayChecks(stay, { isAdjusted, wasBilled }) {
  if (isAdjusted && !wasBilled) return stayChecks(stay);
  return findings(Object.entries({ no_tariff: noTariff, ...(isAdjusted && { jump }) }), stay);
}
