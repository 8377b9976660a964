import { ValidationError } from 'yup';
import { METER_KINDS, METER_UNITS } from '#rules/units';
import { isTimeZone } from '../../support/calendar.js';
import {
  amount,
  choice,
  dateOrTime,
  distinct,
  holding,
  listOf,
  missing,
  must,
  positive,
  record,
  text,
  wholeNumber,
} from './fields.js';
import { mqttSchema } from './mqttSchema.js';
import { SetupRefusal } from './problems.js';
import { tariffSchema } from './tariffSchema.js';

// A key that is left out keeps its stored value, so what a new record needs is checked on merging.
// `nullable` keys are cleared by giving them no value.

export const MOST_METERS = 100_000;
const UNIT_SPELLINGS = { 'm³': 'm3', litre: 'l', litres: 'l', liter: 'l', liters: 'l' };

const ref = text(100).required(missing);
const address = text(500).nullable();
const taxId = text(100).nullable();
const register = amount(0, 1e12).required(missing);
const pin = amount(0, 1).nullable();
const currencies = new Set(Intl.supportedValuesOf('currency'));

const organisation = record({
  ref,
  name: text(),
  currency: holding(
    text().transform((code) => code?.toUpperCase?.() ?? code),
    'be a currency code such as GBP or EUR',
    (code) => currencies.has(code),
  ),
  address,
  taxId,
  contact: text(500).nullable(),
  paymentDays: wholeNumber(0, 365),
  howToPay: text(1000).nullable(),
  numberPrefix: text(20).nullable(),
  firstNumber: wholeNumber(1, 1e12),
});

const site = record({
  ref,
  name: text(),
  type: choice(['marina', 'mall', 'building']),
  timeZone: holding(text(), 'be a time zone such as Europe/London', isTimeZone),
  plans: listOf(
    record({
      building: text().required(missing),
      floor: text().required(missing),
      image: text(1000).required(missing),
    }),
    1000,
  ),
});

const tenant = record({
  ref,
  name: text(),
  email: text(254).email(must('be an email address')).nullable(),
  address,
  taxId,
});

const stay = record({
  tenant: ref,
  tariff: text(100).nullable(),
  from: dateOrTime().required(missing),
  to: dateOrTime().nullable(),
});

const swap = record({ at: dateOrTime().required(missing), closing: register, opening: register });

const meter = record({
  serial: ref,
  site: text(100),
  building: text(),
  floor: text(),
  kind: choice(METER_KINDS, { electricity: 'electric' }),
  unit: choice(METER_UNITS, UNIT_SPELLINGS),
  name: text(),
  x: pin,
  y: pin,
  gateway: text(100).nullable(),
  multiplier: positive(1e6),
  wrapsAt: positive(1e12).nullable(),
  parent: text(100).nullable(),
  direction: choice(['import', 'export']),
  swaps: listOf(swap, 1000),
  mqtt: mqttSchema,
  occupancy: listOf(stay, 100_000),
});

const setupSchema = record({
  organisation: organisation.required(missing),
  sites: distinct(listOf(site, 1000), 'ref'),
  tenants: distinct(listOf(tenant, 200_000), 'ref'),
  tariffs: distinct(listOf(tariffSchema, 20_000), 'ref'),
  meters: distinct(listOf(meter, MOST_METERS), 'serial'),
});

/** The document with its text trimmed and its numbers read, or a refusal listing what is wrong. */
export function checkedSetup(document) {
  try {
    return setupSchema.validateSync(document ?? null, {
      abortEarly: false,
      stripUnknown: false,
      disableStackTrace: true,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = error.inner.map(({ path = '', message }) => ({
      path: path.split(/[.[\]]+/).filter(Boolean),
      message,
    }));
    throw new SetupRefusal(problems);
  }
}
