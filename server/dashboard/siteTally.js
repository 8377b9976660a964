import { isOffline, OFFLINE_AFTER_MS } from '#rules/presence';
import { MICRO, toMicro } from '../metering/amounts.js';
import { liveValueOf } from '../metering/meterStates.js';
import { ownShares, upstreamOf } from '../metering/totals.js';
import { MINUTE } from '../support/calendar.js';
import { meterHealth } from './health.js';
import { useInFirst } from './ownUse.js';
import { figuresOf, sumOfMeters } from './placeSums.js';

const NO_ALARMS = [];

/** When the figures next change with no new reading: something goes stale, or the minute turns. */
function nextChange(states, now) {
  let next = now - (now % MINUTE) + MINUTE;
  const staleFrom = (at) => (isOffline(at, now) ? Infinity : at + OFFLINE_AFTER_MS + 1);
  for (const { lastSeenAt, powerAt, rateAt } of states.values()) {
    next = Math.min(next, staleFrom(lastSeenAt), staleFrom(powerAt), staleFrom(rateAt));
  }
  return next;
}

function entryOf(meter, { states, alarms: alarmsByMeter, days }, frame, now) {
  const state = states.get(meter.id);
  const alarms = alarmsByMeter.get(meter.id) ?? NO_ALARMS;
  const today = days.get(frame.day).rows.get(meter.id);
  const { status, concern } = meterHealth(state, alarms, now);
  return {
    meter,
    state,
    alarms,
    status,
    concern,
    liveValue: liveValueOf(meter, state, now),
    todayUse: today ? Math.round(useInFirst(today) * meter.multiplier) / MICRO : null,
    share: null,
  };
}

/**
 * Everything live about one site at `now`. An entry's `share` is what an electricity meter adds to
 * the totals above it, in whole millionths, so that every level is exactly the sum of the next.
 */
export function tallySite(readings, frame, now) {
  const { site, counted } = readings;
  const days = new Map(readings.days);
  const entries = new Map();
  for (const meter of site.meters) entries.set(meter, entryOf(meter, readings, frame, now));

  const live = ownShares(counted, (meter) => entries.get(meter).liveValue);

  for (const meter of counted) {
    const entry = entries.get(meter);
    const today = days.get(frame.day).uses.get(meter);
    const past = days.get(frame.pastDay).uses.get(meter);
    // A meter that reports every quarter hour is compared up to its last report, not up to now.
    const measuredAt = entry.state?.rateAt;
    const knownUntil = isOffline(measuredAt, now) ? now : Math.min(measuredAt, now);
    entry.share = {
      live: live.has(meter) ? toMicro(live.get(meter)) : null,
      today: today ? useInFirst(today) : null,
      lastWeek: past ? useInFirst(past, frame.pastSlotsBy(knownUntil)) : null,
      knownUntil,
      coveredBy: upstreamOf(meter, (each) => live.has(each)),
    };
  }

  const sums = sumOfMeters([...entries.values()]);
  return {
    site,
    frame,
    entries,
    days,
    sums,
    figures: figuresOf(sums),
    load: [...days.values()].map((day) => day.load),
    madeAt: now,
    expiresAt: nextChange(readings.states, now),
  };
}
