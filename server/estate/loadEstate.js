import { prepared } from '../db/prepared.js';
import { calendarOf } from '../support/calendar.js';
import { indexBy } from '../support/collections.js';
import { notFound } from '../support/errors.js';

const byId = (rows) => indexBy(rows, (row) => row.id);
const byName = new Intl.Collator('en', { numeric: true }).compare;
const inNameOrder = (rows) => rows.sort((a, b) => byName(a.name, b.name) || byName(a.id, b.id));

function link(organisation, rows) {
  const sites = byId(inNameOrder(rows.sites));
  const buildings = byId(inNameOrder(rows.buildings));
  const floors = byId(inNameOrder(rows.floors));
  const tenants = byId(inNameOrder(rows.tenants));
  const meters = byId(inNameOrder(rows.meters));
  const tariffs = byId(rows.tariffs);

  for (const tariff of tariffs.values()) tariff.versions = JSON.parse(tariff.versions);
  for (const tenant of tenants.values()) tenant.stays = [];
  for (const site of sites.values()) {
    // These move on without this copy.
    delete site.readingsRevision;
    delete site.alarmsRevision;
    Object.assign(site, { calendar: calendarOf(site.timeZone), buildings: [], meters: [] });
  }
  for (const building of buildings.values()) {
    Object.assign(building, { site: sites.get(building.siteId), floors: [] });
    building.site.buildings.push(building);
  }
  for (const floor of floors.values()) {
    Object.assign(floor, { building: buildings.get(floor.buildingId), meters: [] });
    floor.building.floors.push(floor);
  }
  for (const meter of meters.values()) {
    meter.site = sites.get(meter.siteId);
    meter.floor = floors.get(meter.floorId);
    meter.parent = meters.get(meter.parentId) ?? null;
    meter.mqtt = JSON.parse(meter.mqtt);
    meter.children = [];
    meter.swaps = [];
    meter.stays = [];
    meter.site.meters.push(meter);
    meter.floor.meters.push(meter);
  }
  for (const meter of meters.values()) meter.parent?.children.push(meter);
  for (const swap of rows.meterSwaps.sort((a, b) => a.at - b.at)) {
    meters.get(swap.meterId).swaps.push(swap);
  }
  for (const stay of rows.stays.sort((a, b) => a.startsAt - b.startsAt)) {
    stay.meter = meters.get(stay.meterId);
    stay.tenant = tenants.get(stay.tenantId);
    stay.tariff = tariffs.get(stay.tariffId) ?? null;
    stay.meter.stays.push(stay);
    stay.tenant.stays.push(stay);
  }
  const metersBySerial = indexBy(rows.meters, (meter) => meter.serial);
  const stays = byId(rows.stays);
  return {
    organisation,
    sites,
    buildings,
    floors,
    tenants,
    tariffs,
    meters,
    metersBySerial,
    stays,
  };
}

const TABLES = [
  'sites',
  'buildings',
  'floors',
  'tenants',
  'tariffs',
  'meters',
  'meterSwaps',
  'stays',
];

const revisionOf = prepared((db) =>
  db.selectFrom('organisations').select('revision').where('id', '=', ''),
);

export async function estateRevision(db, orgId) {
  const [row] = await revisionOf(db, [orgId]);
  if (!row) throw notFound('Organisation');
  return row.revision;
}

/**
 * One organisation's sites, buildings, floors, tenants, tariffs, meters and stays: Maps by id, in
 * name order, linked to each other. Request handlers use `platform.estates`, which keeps a copy.
 */
export async function loadEstate(db, orgId) {
  for (;;) {
    const organisation = await db
      .selectFrom('organisations')
      .selectAll()
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow(() => notFound('Organisation'));
    const rows = {};
    for (const table of TABLES) {
      rows[table] = await db.selectFrom(table).selectAll().where('orgId', '=', orgId).execute();
    }
    // A change that landed between those reads would leave them disagreeing.
    if ((await estateRevision(db, orgId)) === organisation.revision)
      return link(organisation, rows);
  }
}

/** The stay that covers `instant`, if any. `endsAt` is exclusive, and null while it lasts. */
export const stayAt = (meter, instant) =>
  meter.stays.find((stay) => stay.startsAt <= instant && instant < (stay.endsAt ?? Infinity));
