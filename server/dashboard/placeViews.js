import { notFound } from '../support/errors.js';
import { worstMeterFirst, worstPlaceFirst } from './health.js';
import { curveOf, loadOf } from './loadCurve.js';
import { operatorView } from './meterViews.js';
import { figuresOf, sumOfMeters, sumOfSites } from './placeSums.js';

function overview(sums, load, frame, now) {
  const { calendar } = frame;
  return {
    ...figuresOf(sums),
    asOf: calendar.isoAt(now),
    newestReadingAt: sums.newestAt === null ? null : calendar.isoAt(sums.newestAt),
    curve: curveOf(load, frame, Math.min(sums.knownUntil, now)),
    attention: sums.worst.map((entry) => operatorView(entry, now)),
  };
}

const entriesOf = (tally, meters) => meters.map((meter) => tally.entries.get(meter));
const metersOfBuilding = (building) => building.floors.flatMap((floor) => floor.meters);
const figuresOfMeters = (tally, meters) => figuresOf(sumOfMeters(entriesOf(tally, meters)));

function overviewOfMeters(tally, meters, now) {
  const load = [...tally.days].map(([day, { uses }]) => loadOf(tally.site, day, uses, meters));
  return overview(sumOfMeters(entriesOf(tally, meters)), load, tally.frame, now);
}

function found(records, id, subject) {
  if (!records.has(id)) throw notFound(subject);
  return records.get(id);
}

const siteRecord = ({ id, name, type }) => ({ id, name, type });
const buildingRecord = ({ id, siteId, name }) => ({ id, siteId, name });
// The hash makes a new plan a new address, which no image cache has seen.
const floorRecord = ({ id, buildingId, name, planHash }) => ({
  id,
  buildingId,
  name,
  planImageUrl: planHash && `/api/floors/${id}/plan?version=${planHash}`,
});

export function dashboardView({ tallies, frame }, now) {
  const all = [...tallies.values()];
  const load = all.flatMap((tally) => tally.load);
  return {
    ...overview(sumOfSites(all), load, frame, now),
    sites: all
      .map(({ site, figures }) => Object.assign(siteRecord(site), figures))
      .sort(worstPlaceFirst),
  };
}

export const siteList = ({ tallies }, now) =>
  [...tallies.values()].map(({ site, figures }) => ({
    ...siteRecord(site),
    status: figures.status,
    timeZone: site.timeZone,
    today: site.calendar.dateAt(now),
  }));

export function siteView({ tallies }, id, now) {
  const tally = found(tallies, id, 'Site');
  const { site, sums, load, frame } = tally;
  const buildings = site.buildings.map((building) => ({
    ...buildingRecord(building),
    ...figuresOfMeters(tally, metersOfBuilding(building)),
  }));
  return {
    ...siteRecord(site),
    ...overview(sums, load, frame, now),
    buildings: buildings.sort(worstPlaceFirst),
  };
}

export function buildingView({ estate, tallies }, id, now) {
  const building = found(estate.buildings, id, 'Building');
  const tally = tallies.get(building.siteId);
  const floors = building.floors.map((floor) => ({
    ...floorRecord(floor),
    ...figuresOfMeters(tally, floor.meters),
  }));
  return {
    ...buildingRecord(building),
    siteName: building.site.name,
    ...overviewOfMeters(tally, metersOfBuilding(building), now),
    floors: floors.sort(worstPlaceFirst),
  };
}

export function floorView({ estate, tallies }, id, now) {
  const floor = found(estate.floors, id, 'Floor');
  const { building } = floor;
  const tally = tallies.get(building.siteId);
  return {
    ...floorRecord(floor),
    siteName: building.site.name,
    buildingName: building.name,
    ...overviewOfMeters(tally, floor.meters, now),
    meters: entriesOf(tally, floor.meters)
      .sort((a, b) => worstMeterFirst(a, b) || Number(!a.share) - Number(!b.share))
      .map((entry) => operatorView(entry, now)),
  };
}
