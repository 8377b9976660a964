import { isOffline } from '#rules/presence';
import { convertUnit, unitFamily } from '#rules/units';
import { blanks, prepared } from '../db/prepared.js';
import { chunksOf } from '../support/collections.js';
import { MICRO } from './amounts.js';

export const blankState = (meter) => ({
  meterId: meter.id,
  orgId: meter.orgId,
  siteId: meter.siteId,
  revision: 0,
  pastRevision: 0,
  lastSeenAt: null,
  liveSeenAt: null,
  arrivedAt: null,
  lastWait: null,
  usualWait: null,
  power: null,
  powerAt: null,
  rate: null,
  rateAt: null,
  register: null,
  registerAt: null,
  fellAt: null,
  lastResetAt: null,
  firstDay: null,
  lastDay: null,
  firstRegisterDay: null,
  lastRegisterDay: null,
  // How far any interval runs past the end of its page. Null for a meter that has sent none.
  intervalOverhang: null,
});

const statesOf = prepared((db, column, count) =>
  db
    .selectFrom('meterStates')
    .selectAll()
    .where('revision', '>', 0)
    .where(column, 'in', blanks(count)),
);

/**
 * The latest of each meter that has readings, by meter id: of an organisation, a site or a list.
 * `afterRevision` leaves out those not written since a site's `readingsRevision` had that value.
 */
export async function loadStates(db, { orgId, siteId, meterIds, afterRevision = 0 }) {
  const column = meterIds ? 'meterId' : siteId ? 'siteId' : 'orgId';
  const states = new Map();
  for (const ids of chunksOf(meterIds ?? [siteId ?? orgId], 500)) {
    for (const state of await statesOf(db, [afterRevision, ...ids], column, ids.length)) {
      states.set(state.meterId, state);
    }
  }
  return states;
}

/** Power that flows the other way belongs to an export meter, not to this one. */
export const kwOf = (meter, power) =>
  Math.round(Math.max(0, power) * meter.multiplier * MICRO) / MICRO;

/** kW, or the meter's unit an hour for a volume. Null unless a reading of the last 15 minutes tells. */
export function liveValueOf(meter, state, now) {
  if (!state || isOffline(state.lastSeenAt, now)) return null;
  const isEnergy = unitFamily(meter.unit) === 'energy';
  if (isEnergy && !isOffline(state.powerAt, now)) return kwOf(meter, state.power);
  if (isOffline(state.rateAt, now)) return null;
  return kwOf(meter, isEnergy ? convertUnit(state.rate, meter.unit, 'kWh') : state.rate);
}
