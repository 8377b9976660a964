import { totalUnit } from '#rules/units';
import { dayOfDate } from '../support/calendar.js';
import { forbidden, invalid, notFound } from '../support/errors.js';
import { Buckets } from './buckets.js';
import { forEachCombinedDay } from './combinedDays.js';
import { loadUseWithin } from './useWithin.js';

const MOST_DAYS = { '15m': 366, day: 3660, month: 7320, year: 7320 };
const MOST_METER_DAYS = 4_000_000;

function rangeOf({ interval, from, to }) {
  const [firstDay, endDay] = [dayOfDate(from), dayOfDate(to) + 1];
  if (endDay <= firstDay) throw invalid('"to" is before "from".');
  if (endDay - firstDay > MOST_DAYS[interval]) {
    throw invalid(`By ${interval}, ask for at most ${MOST_DAYS[interval]} days.`, 'range_too_long');
  }
  return { interval, firstDay, endDay };
}

async function seriesOfMeters(db, { site, meters, unit }, range) {
  if (meters.length * (range.endDay - range.firstDay) > MOST_METER_DAYS) {
    const days = Math.floor(MOST_METER_DAYS / meters.length);
    throw invalid(`For a site of this size, ask for at most ${days} days.`, 'range_too_long');
  }
  const buckets = new Buckets(site.calendar, range);
  const wanted = { ...range, unit, withSlots: buckets.needsSlots };
  await forEachCombinedDay(db, meters, wanted, (row, scale) => buckets.add(row, scale));
  return { unit, ...buckets.toSeries() };
}

async function seriesOfStays(db, meter, stays, range) {
  const { calendar } = meter.site;
  const windows = stays
    .map(({ startsAt, endsAt }) => ({
      meter,
      from: Math.max(startsAt, calendar.startOfDay(range.firstDay)),
      to: Math.min(endsAt ?? Infinity, calendar.startOfDay(range.endDay)),
    }))
    .filter(({ from, to }) => from < to);
  const buckets = new Buckets(calendar, range);
  for (const row of (await loadUseWithin(db, windows)).flat()) buckets.add(row, meter.multiplier);
  return { unit: meter.unit, ...buckets.toSeries() };
}

function siteSelection(site, kind) {
  const meters = site.meters.filter((meter) => meter.kind === kind && meter.direction !== 'export');
  const units = new Set(meters.map((meter) => totalUnit(meter.unit)));
  if (units.size > 1) {
    throw invalid(`Units differ. This site meters ${kind} both in kWh and in m3.`, 'units_differ');
  }
  return { site, meters, unit: [...units][0] ?? (kind === 'electric' ? 'kWh' : 'm3') };
}

/** Use in buckets, for a meter or a site. A tenant sees a meter only during their own stays. */
export async function readingSeries({ db, estates }, actor, query) {
  if (Boolean(query.meterId) === Boolean(query.siteId)) {
    throw invalid('Give either meterId or siteId.');
  }
  const range = rangeOf(query);
  const estate = await estates.get(actor.orgId);
  if (query.siteId) {
    if (actor.role !== 'operator') throw forbidden();
    const site = estate.sites.get(query.siteId);
    if (!site) throw notFound('Site');
    return seriesOfMeters(db, siteSelection(site, query.kind), range);
  }
  const meter = estate.meters.get(query.meterId);
  if (!meter) throw notFound('Meter');
  if (actor.role === 'operator') {
    return seriesOfMeters(db, { site: meter.site, meters: [meter], unit: meter.unit }, range);
  }
  const stays = meter.stays.filter((stay) => stay.tenantId === actor.tenantId);
  if (stays.length === 0) throw notFound('Meter');
  return seriesOfStays(db, meter, stays, range);
}
