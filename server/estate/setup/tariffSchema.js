import { lazy, object } from 'yup';
import {
  amount,
  choice,
  date,
  distinct,
  holding,
  listOf,
  missing,
  must,
  positive,
  record,
  text,
  wholeNumber,
  wholeRecord,
} from './fields.js';

const DAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const LONG_DAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

const price = amount(-1e9, 1e9).required(missing);
const filled = (item, most) => listOf(item, most).min(1, must('have at least one entry'));

// Use is kept by the quarter hour, so a window's edge inside one could not be priced.
const quarterHour = holding(
  text().transform((value) => (typeof value === 'string' ? value.padStart(5, '0') : value)),
  'be a time on a quarter hour, such as "16:00" or "08:30"',
  (value) => /^(([01]\d|2[0-3]):(00|15|30|45)|24:00)$/.test(value),
);

const when = filled(
  holding(
    wholeRecord({
      from: quarterHour,
      to: quarterHour,
      days: filled(choice(DAYS, Object.fromEntries(LONG_DAYS.map((day, n) => [day, DAYS[n]]))), 7),
      months: filled(wholeNumber(1, 12), 12),
    }),
    'end at another time than it starts (leave both out for the whole day)',
    ({ from, to }) => from === undefined || from !== to,
  ),
  50,
);

const allButLastHave = (key) => (items) =>
  items.every((item, index) => (item?.[key] === undefined) === (index === items.length - 1));

const tiers = holding(
  filled(wholeRecord({ name: text(), upTo: positive(1e12), price }), 20).required(missing),
  'each have a higher "upTo" than the one before, and the last none',
  (items) =>
    allButLastHave('upTo')(items) &&
    !items.some((tier, index) => tier?.upTo <= items[index - 1]?.upTo),
);

const bands = holding(
  filled(wholeRecord({ name: text().required(missing), price, when }), 20).required(missing),
  'each have a "when", except the last, which takes all other times',
  allButLastHave('when'),
);

const CHARGES = {
  energy: ['Energy', { price }],
  tiered: ['Energy', { tiers }],
  timeOfUse: ['Energy', { bands }],
  demand: ['Demand', { price, when }],
  fixed: ['Standing charge', { price, per: choice(['month', 'day']).default('month') }],
};

const type = choice(Object.keys(CHARGES)).required(missing);
const chargeOfType = new Map(
  Object.entries(CHARGES).map(([key, [name, fields]]) => [
    key.toLowerCase(),
    wholeRecord({ type, name: text().default(name), ...fields }),
  ]),
);
const ofNoType = object({ type }).typeError(must('each have a type')).nonNullable(missing);
const charge = lazy((given) => chargeOfType.get(`${given?.type}`.trim().toLowerCase()) ?? ofNoType);

const version = wholeRecord({
  from: date().required(missing),
  taxRate: holding(amount(0, 100), 'be a fraction, such as 0.05 for 5%', (rate) => rate < 1),
  charges: listOf(charge, 50).required(missing),
});

export const tariffSchema = record({
  ref: text(100).required(missing),
  versions: distinct(filled(version, 1000), 'from'),
});
