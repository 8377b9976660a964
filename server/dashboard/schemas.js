import { METER_KINDS } from '#rules/units';
import { eventSchema } from '../events/listEvents.js';
import { pageOf, pageQuery } from '../http/paging.js';
import {
  arrayOf,
  boolean,
  id,
  integer,
  nullable,
  number,
  object,
  oneOf,
  text,
  timestamp,
  typed,
} from '../http/schemas.js';
import { METER_STATUSES, PLACE_STATUSES } from './health.js';

const described = (schema, description) => ({ ...schema, description });

const meterFields = {
  id: text,
  serial: text,
  name: text,
  kind: text,
  unit: text,
  direction: text,
  siteId: text,
  siteName: text,
  buildingId: text,
  buildingName: text,
  floorId: text,
  floorName: text,
  tenantId: nullable(text),
  tenantName: nullable(text),
  stay: nullable(object({ id: text, from: timestamp, to: nullable(timestamp), current: boolean })),
  x: nullable(number),
  y: nullable(number),
  status: oneOf(METER_STATUSES),
  reason: nullable(text),
  lastSeen: nullable(timestamp),
  liveValue: described(nullable(number), 'In liveUnit, after the multiplier. Null while offline'),
  liveUnit: text,
  todayUse: described(
    nullable(number),
    "In the meter's unit. Operators only, as are the next three",
  ),
  concern: nullable(object({ kind: text, since: nullable(timestamp), acknowledged: boolean })),
  share: described(
    nullable(object({ liveKw: nullable(number), todayKwh: number })),
    "What it adds to its floor's figures: its own less its sub-meters'. Null if it is not counted",
  ),
  subMeters: integer,
};
const meter = object(meterFields);

export const meterQuery = object({
  search: described(typed(200, 0), 'Words, each found in the name, serial or tenant'),
  siteId: id,
  buildingId: id,
  floorId: id,
  kind: oneOf(METER_KINDS),
  status: oneOf(METER_STATUSES),
  attention: described(boolean, 'Only those that need attention, worst first'),
  ...pageQuery,
});
export const meterPage = pageOf(meter, { total: integer, asOf: timestamp });

export const meterDetail = object({
  ...meterFields,
  asOf: timestamp,
  today: text,
  timeZone: text,
  multiplier: number,
  wrapsAt: nullable(number),
  gateway: nullable(text),
  parent: nullable(object({ id: text, name: text })),
  register: nullable(number),
  registerAt: nullable(timestamp),
  fellAt: nullable(timestamp),
  hasPlan: boolean,
});

export const activity = object({
  unit: text,
  series: arrayOf(object({ start: timestamp, value: nullable(number), estimated: boolean })),
  alarms: arrayOf(
    object({ id: text, name: text, message: text, severity: text, state: text, raisedAt: text }),
  ),
  events: arrayOf(eventSchema),
});

const figures = {
  status: oneOf(PLACE_STATUSES),
  reason: text,
  liveKw: number,
  todayKwh: number,
  lastWeekKwh: described(nullable(number), 'By the same time on the same weekday last week'),
  counts: object({
    meters: integer,
    offline: integer,
    alarms: integer,
    attention: integer,
    counted: described(integer, 'Meters of electricity drawn, which make up the figures'),
    measured: described(integer, 'Those of them with any use known today'),
    missed: described(integer, 'Those whose load liveKw lacks'),
    covered: described(integer, 'Those that are silent, but measured by a meter upstream'),
  }),
};

const overview = {
  asOf: timestamp,
  ...figures,
  newestReadingAt: nullable(timestamp),
  curve: object({
    date: text,
    timeZone: text,
    times: described(arrayOf(text), "The start of each of the day's quarter hours"),
    today: described(arrayOf(nullable(number)), 'Mean kW of each finished quarter hour'),
    estimated: described(arrayOf(integer), 'Positions in today'),
    lastWeek: arrayOf(nullable(number)),
  }),
  attention: described(arrayOf(meter), 'The most urgent few of counts.attention'),
};

const siteFields = { id: text, name: text, type: text };
const buildingFields = { id: text, siteId: text, name: text };
const floorFields = { id: text, buildingId: text, name: text, planImageUrl: nullable(text) };
const listOf = (fields) => arrayOf(object({ ...fields, ...figures }));

export const sitePage = pageOf(
  object({
    ...siteFields,
    status: figures.status,
    timeZone: text,
    today: text,
  }),
);
export const dashboard = object({ ...overview, sites: listOf(siteFields) });
export const site = object({ ...siteFields, ...overview, buildings: listOf(buildingFields) });
export const building = object({
  ...buildingFields,
  siteName: text,
  ...overview,
  floors: listOf(floorFields),
});
export const floor = object({
  ...floorFields,
  siteName: text,
  buildingName: text,
  ...overview,
  meters: arrayOf(meter),
});
