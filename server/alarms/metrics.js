import { isOffline, OFFLINE_AFTER_MS } from '#rules/presence';
import { convertUnit, unitFamily } from '#rules/units';
import { amountBefore, MICRO } from '../metering/amounts.js';
import { kwOf, liveValueOf } from '../metering/meterStates.js';
import { loadPowerSamples } from '../metering/powerSamples.js';
import { rateAtEndOf } from '../metering/rates.js';
import { Timeline } from '../metering/timeline.js';

// Each metric tells, for one meter in a MeterView:
//   valueOf     its value now, or null if unknown
//   knownUntil  the instant up to which its readings vouch for that value
//   historyOf   `{at, value}` changes, in time order, that cover the time since `from`

const stateOf = (meter, view) => view.states.get(meter.id);
const isEnergy = (meter) => unitFamily(meter.unit) === 'energy';
const sendsPower = (meter, view) =>
  isEnergy(meter) && !isOffline(stateOf(meter, view).powerAt, view.now);

const measuresOf = (meter, view, from) =>
  new Timeline(view.db, meter, stateOf(meter, view)).measures({ from, to: view.now + 1 });

/** A reading stands until the next. One that came late says nothing of the time it was on its way. */
function standsUntil(meter, view) {
  const { lastSeenAt, arrivedAt } = stateOf(meter, view);
  return Math.min(view.now, lastSeenAt + view.now - (arrivedAt ?? view.now));
}

/** Turns `{at, value, seenAt}` samples into changes, with an unknown wherever the meter went offline. */
function withGaps(samples, now) {
  return samples.flatMap(({ at, value, seenAt }, index) =>
    isOffline(seenAt, samples[index + 1]?.at ?? now)
      ? [
          { at, value },
          { at: seenAt + OFFLINE_AFTER_MS, value: null },
        ]
      : { at, value },
  );
}

function ratesOf(meter, measures) {
  return measures.toArray().map((measure, index) => {
    const rate = rateAtEndOf(measures, index);
    const value = kwOf(meter, isEnergy(meter) ? convertUnit(rate, meter.unit, 'kWh') : rate);
    // Across a gap only the mean is known, not that the load was there throughout.
    return { at: measure.estimated ? measure.to : measure.from, value, seenAt: measure.to };
  });
}

const power = {
  valueOf: (meter, view) => liveValueOf(meter, stateOf(meter, view), view.now),
  knownUntil: (meter, view) =>
    sendsPower(meter, view) ? standsUntil(meter, view) : stateOf(meter, view).rateAt,
  async historyOf(meter, view, from) {
    const start = from - OFFLINE_AFTER_MS;
    const { powerAt, rateAt } = stateOf(meter, view);
    if (!isEnergy(meter) || isOffline(powerAt, rateAt ?? powerAt)) {
      return withGaps(ratesOf(meter, await measuresOf(meter, view, start)), view.now);
    }
    const powers = await loadPowerSamples(view.db, meter, start, Math.max(powerAt, start));
    const samples = powers.map(({ at, kw }) => ({ at, value: kw, seenAt: at }));
    return withGaps(samples, view.now);
  },
};

const quantity = (meter, micro) => Math.round(micro * meter.multiplier) / MICRO;

const consumption = {
  valueOf(meter, view) {
    // Just after midnight a reporting meter has used nothing yet, which is not "unknown".
    const isReporting = !isOffline(stateOf(meter, view)?.rateAt, view.now);
    const micro = view.usedToday(meter) ?? (isReporting ? 0 : null);
    return micro === null ? null : quantity(meter, micro);
  },
  knownUntil: standsUntil,
  async historyOf(meter, view, from) {
    const { calendar } = meter.site;
    const start = Math.max(from, calendar.startOfDay(calendar.dayOf(view.now)));
    let micro = view.usedToday(meter) ?? 0;
    const changes = [];
    const measures = (await measuresOf(meter, view, start)).toArray();
    for (const measure of measures.filter(({ to }) => to > start).sort((a, b) => b.to - a.to)) {
      changes.push({ at: Math.min(measure.to, view.now), value: quantity(meter, micro) });
      micro -= measure.amount - amountBefore(measure, start);
    }
    // With nothing used before them, a meter's history starts at its first reading.
    const firstAt = micro > 0 ? start : Math.max(start, measures[0]?.from ?? start);
    return [{ at: firstAt, value: quantity(meter, micro) }, ...changes.reverse()];
  },
};

const offline = {
  valueOf: (meter, view) => Number(isOffline(stateOf(meter, view)?.lastSeenAt, view.now)),
  knownUntil: (meter, view) => view.now,
  historyOf(meter, view) {
    const { lastSeenAt } = stateOf(meter, view);
    return isOffline(lastSeenAt, view.now) ? [{ at: lastSeenAt + OFFLINE_AFTER_MS, value: 1 }] : [];
  },
};

export const METRIC_READERS = { power, consumption, offline };
