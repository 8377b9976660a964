import { isOffline } from '#rules/presence';
import { liveUnit } from '#rules/units';
import { stayAt } from '../estate/loadEstate.js';
import { MICRO } from '../metering/amounts.js';
import { pageOfArray } from '../http/paging.js';
import { notFound } from '../support/errors.js';
import { hasFallen, worstMeterFirst } from './health.js';
import { entryIn } from './liveBoard.js';

const localTime = ({ site }, at) => (at == null ? null : site.calendar.isoAt(at));

function identityOf(meter, stay, now) {
  const { id, serial, name, kind, unit, direction, x, y, site, floor } = meter;
  return {
    id,
    serial,
    name,
    kind,
    unit,
    direction,
    x,
    y,
    liveUnit: liveUnit(unit),
    siteId: site.id,
    siteName: site.name,
    buildingId: floor.building.id,
    buildingName: floor.building.name,
    floorId: floor.id,
    floorName: floor.name,
    tenantId: stay?.tenantId ?? null,
    tenantName: stay?.tenant.name ?? null,
    stay: stay
      ? {
          id: stay.id,
          from: localTime(meter, stay.startsAt),
          to: localTime(meter, stay.endsAt),
          current: stay === stayAt(meter, now),
        }
      : null,
  };
}

export function operatorView({ meter, state, status, concern, liveValue, todayUse, share }, now) {
  return {
    status,
    liveValue,
    todayUse,
    lastSeen: localTime(meter, state?.lastSeenAt),
    reason: concern?.reason ?? null,
    concern: concern && { ...concern, since: localTime(meter, concern.since) },
    share: share && {
      liveKw: share.live === null ? null : share.live / MICRO,
      todayKwh: (share.today ?? 0) / MICRO,
    },
    subMeters: meter.children.length,
    ...identityOf(meter, stayAt(meter, now), now),
  };
}

const latestStayOf = (meter, tenantId, now) =>
  meter.stays.findLast((stay) => stay.tenantId === tenantId && stay.startsAt <= now);

/** A tenant learns nothing of other tenants, of the operator's alarms, or of readings outside their stay. */
function tenantView({ meter, state, liveValue }, tenantId, now) {
  const stay = latestStayOf(meter, tenantId, now);
  const isTheirs = (at) => stay === stayAt(meter, now) && at > stay.startsAt;
  const lastSeen = isTheirs(state?.lastSeenAt) ? state.lastSeenAt : null;
  const sources = [state?.powerAt, state?.rateAt].filter((at) => !isOffline(at, now));
  return {
    ...identityOf(meter, stay, now),
    status: isOffline(lastSeen, now) ? 'offline' : 'online',
    liveValue: sources.every(isTheirs) ? liveValue : null,
    lastSeen: localTime(meter, lastSeen),
    reason: null,
  };
}

const viewFor = ({ role, tenantId }, entry, now) =>
  role === 'tenant' ? tenantView(entry, tenantId, now) : operatorView(entry, now);

/** The meter, if the actor may see it. */
export function visibleMeter({ estate }, { role, tenantId }, meterId, now) {
  const meter = estate.meters.get(meterId);
  if (!meter || (role === 'tenant' && !latestStayOf(meter, tenantId, now))) throw notFound('Meter');
  return meter;
}

const folded = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

// Estate records are replaced, never changed, so each is folded once.
const searchTexts = new WeakMap();
function searchTextOf(record) {
  if (!searchTexts.has(record)) {
    searchTexts.set(record, folded(`${record.name} ${record.serial ?? ''}`));
  }
  return searchTexts.get(record);
}

function matcher({ search = '', siteId, buildingId, floorId, kind }, stayOf) {
  const words = folded(search).split(/\s+/).filter(Boolean);
  const hasWord = (meter, word) => {
    const tenant = stayOf(meter)?.tenant;
    return searchTextOf(meter).includes(word) || (tenant && searchTextOf(tenant).includes(word));
  };
  return (meter) =>
    (!siteId || meter.siteId === siteId) &&
    (!buildingId || meter.floor.buildingId === buildingId) &&
    (!floorId || meter.floorId === floorId) &&
    (!kind || meter.kind === kind) &&
    words.every((word) => hasWord(meter, word));
}

export function listMeters(snapshot, actor, { status, attention, ...query }, now) {
  const isTenant = actor.role === 'tenant';
  const stayOf = (meter) =>
    isTenant ? latestStayOf(meter, actor.tenantId, now) : stayAt(meter, now);
  const view = (entry) => viewFor(actor, entry, now);
  let entries = [...snapshot.estate.meters.values()]
    .filter((meter) => !isTenant || stayOf(meter))
    .filter(matcher(query, stayOf))
    .map((meter) => entryIn(snapshot, meter));
  if (status) entries = entries.filter((each) => (isTenant ? view(each) : each).status === status);
  if (attention) {
    entries = entries.filter((entry) => !isTenant && entry.concern).sort(worstMeterFirst);
  }
  // "E-1" is also part of E-10 to E-1999, and must not be lost among them.
  const serial = query.search?.trim().toLowerCase();
  const exact = entries.findIndex(({ meter }) => meter.serial.toLowerCase() === serial);
  if (exact > 0) entries.unshift(...entries.splice(exact, 1));
  const { items, next } = pageOfArray(entries, query);
  const asOf = snapshot.frame.calendar.isoAt(now);
  return { items: items.map(view), next, total: entries.length, asOf };
}

export function meterDetail(snapshot, actor, meterId, now) {
  const meter = visibleMeter(snapshot, actor, meterId, now);
  const entry = entryIn(snapshot, meter);
  const { calendar, timeZone } = meter.site;
  const common = {
    ...viewFor(actor, entry, now),
    asOf: calendar.isoAt(now),
    today: calendar.dateAt(now),
    timeZone,
  };
  if (actor.role === 'tenant') return common;
  const { multiplier, wrapsAt, gateway, parent } = meter;
  const { state } = entry;
  return {
    ...common,
    multiplier,
    wrapsAt,
    gateway,
    parent: parent && { id: parent.id, name: parent.name },
    register: state?.register ?? null,
    registerAt: localTime(meter, state?.registerAt),
    fellAt: hasFallen(state) ? localTime(meter, state.fellAt) : null,
    hasPlan: meter.floor.planHash !== null,
  };
}
