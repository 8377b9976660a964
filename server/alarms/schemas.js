import {
  LONGEST_DURATION_MIN,
  LONGEST_NAME,
  METRICS,
  OPERATORS,
  SCOPE_TYPES,
  SEVERITIES,
} from '#rules/alarmRule';
import {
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
import { OPEN_STATES } from './openAlarms.js';
import { GATEWAY_STATUSES } from './systemHealth.js';

export const ALARM_STATES = [...OPEN_STATES, 'cleared'];

const ruleFields = {
  name: typed(LONGEST_NAME),
  scopeType: oneOf(SCOPE_TYPES),
  scopeId: id,
  metric: oneOf(METRICS),
  op: oneOf(OPERATORS),
  threshold: number,
  durationMin: { ...integer, minimum: 0, maximum: LONGEST_DURATION_MIN },
  severity: oneOf(SEVERITIES),
  enabled: boolean,
};

export const ruleInput = object(ruleFields, [
  'name',
  'scopeType',
  'scopeId',
  'metric',
  'op',
  'threshold',
  'durationMin',
]);

export const rule = object({ id: text, ...ruleFields, scopeName: text, meterUnit: text });

export const alarm = object({
  id: text,
  ruleId: nullable(text),
  siteId: text,
  siteName: text,
  meterId: text,
  meterName: text,
  kind: oneOf([...METRICS, 'outage']),
  name: text,
  message: text,
  severity: oneOf(SEVERITIES),
  state: oneOf(ALARM_STATES),
  raisedAt: timestamp,
  acknowledgedBy: nullable(text),
  clearedAt: nullable(timestamp),
});

export const gateway = object({
  id: text,
  name: nullable(text),
  siteId: text,
  siteName: text,
  status: oneOf(GATEWAY_STATUSES),
  meterCount: integer,
  reportingCount: integer,
  lastReadingAt: nullable(timestamp),
  lagSeconds: nullable(integer),
});
