import { liveUnit, unitFamily } from '#rules/units';
import { listEvents } from '../events/listEvents.js';
import { MICRO } from '../metering/amounts.js';
import { loadDays } from '../metering/meterDays.js';
import { loadPowerSamples } from '../metering/powerSamples.js';
import { ESTIMATED, KNOWN, PARTIAL } from '../metering/slots.js';
import { scaleTo } from '../metering/subMeters.js';
import { DAY, HOUR, SLOT } from '../support/calendar.js';
import { groupBy } from '../support/collections.js';

const RECENT_EVENTS = 5;

const isEnergy = (meter) => unitFamily(meter.unit) === 'energy';

/** Each slot's mean rate by its start. Part of a slot would read as a dip, so it is left out. */
async function measuredRates(db, meter, from, to) {
  const { calendar } = meter.site;
  const days = await loadDays(db, [meter], calendar.dayOf(from), calendar.dayOf(to - 1) + 1);
  const scale = scaleTo(isEnergy(meter) ? 'kWh' : meter.unit, meter);
  const rates = new Map();
  for (const { day, values, slotFlags } of days.get(meter.id)) {
    slotFlags.forEach((flags, slot) => {
      if (!(flags & KNOWN) || flags & PARTIAL) return;
      rates.set(calendar.startOfDay(day) + slot * SLOT, {
        value: Math.round(values[slot] * scale * (HOUR / SLOT)) / MICRO,
        estimated: Boolean(flags & ESTIMATED),
      });
    });
  }
  return rates;
}

function meanOf(samples) {
  const total = samples.reduce((sum, { kw }) => sum + kw, 0);
  return { value: Math.round((total / samples.length) * MICRO) / MICRO, estimated: false };
}

/** The last 24 hours of whole slots. Where no use was measured, the power that was sent stands in. */
async function lastDayOf(db, meter, now) {
  const to = now - (now % SLOT);
  const from = to - DAY;
  const rates = await measuredRates(db, meter, from, to);
  const sent = isEnergy(meter) ? await loadPowerSamples(db, meter, from, to) : [];
  const samples = groupBy(sent, ({ at }) => at - (at % SLOT));
  return Array.from({ length: DAY / SLOT }, (_, slot) => {
    const start = from + slot * SLOT;
    const point = rates.get(start) ?? (samples.has(start) && meanOf(samples.get(start)));
    return { start: meter.site.calendar.isoAt(start), value: null, estimated: false, ...point };
  });
}

export async function meterActivity(platform, { meter, alarms }, now) {
  const events = await listEvents(platform, meter.orgId, {
    meterId: meter.id,
    limit: RECENT_EVENTS,
  });
  return {
    unit: liveUnit(meter.unit),
    series: await lastDayOf(platform.db, meter, now),
    alarms: alarms.map((alarm) => ({
      ...alarm,
      raisedAt: meter.site.calendar.isoAt(alarm.raisedAt),
    })),
    events: events.items,
  };
}
