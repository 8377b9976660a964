import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applySetup } from '../estate/applySetup.js';
import { calendarOf, MINUTE } from '../support/calendar.js';
import { Refusal } from '../support/errors.js';
import { harbour } from '../testing/harbour.js';
import { testImports } from '../testing/testImports.js';

const RUNS = { seed: 20240815, numRuns: 100 };

const oddCell = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.constantFrom(
    ...['', '"', '0', '-1', '1e400', '1,234', '1e-300', '__proto__', 'Total', 'serial', 'E-1'],
    ...['2024-03-31 01:30', '2024-10-27 01:00', '2024-02-30', '1980-01-01', '2199-12-31 24:00'],
    ...['01/02/24', '9999999999999', '1705150800', '12:00', '2024-01-01 00:00+99:99', '2024-01'],
  ),
);

/** A good table with a few cells overwritten, or bytes that are no table at all. */
function damaged(rows) {
  const edit = fc.tuple(fc.nat(rows.length - 1), fc.nat(rows[0].split(',').length), oddCell);
  const table = fc
    .tuple(fc.array(edit, { maxLength: 4 }), fc.constantFrom(',', ';', '\t'))
    .map(([edits, separator]) => {
      const cells = rows.map((row) => row.split(','));
      for (const [row, column, text] of edits) cells[row][column] = text;
      return cells.map((row) => row.join(separator)).join('\n');
    });
  return fc.oneof({ arbitrary: table, weight: 9 }, { arbitrary: fc.uint8Array(), weight: 1 });
}

/** Either `work` succeeds, or it refuses and `state` is as it was. */
async function isAllOrNothing(state, work) {
  const before = await state();
  try {
    await work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    assert.deepEqual(await state(), before);
  }
}

const revisionOf = (estate) => async () => (await estate()).organisation.revision;

test('any readings file is stored, or refused with nothing written', async (t) => {
  const { platform, readings } = await testImports(t);
  const rows = ['time,value', ...[0, 1, 2, 3].map((hour) => `2024-01-01 0${hour}:00,${hour}`)];
  const options = fc.record(
    {
      as: fc.constantFrom('register', 'interval'),
      stamp: fc.constantFrom('start', 'end'),
      time: fc.constantFrom('1', '1,2', 'time'),
      value: fc.constantFrom('2', 'value'),
    },
    { requiredKeys: [] },
  );
  const state = () => platform.db.selectFrom('sites').select('readingsRevision').execute();
  await fc.assert(
    fc.asyncProperty(damaged(rows), options, (text, chosen) =>
      isAllOrNothing(state, () => readings(text, chosen)),
    ),
    RUNS,
  );
});

test('any meters file is stored, or refused with nothing written', async (t) => {
  const { meters, estate } = await testImports(t);
  const rows = [
    'serial,building,floor,kind,unit,multiplier,parent,tenant,email,tariff,from,to',
    'A,Quay,Deck,electric,kWh,2,,,,,,',
    'B,Quay,Deck,electric,kWh,,A,Puffin,,standard,2024-01-01,2024-01-31',
    'B,,,,,,,cafe,,standard,2024-02-01,',
  ];
  await fc.assert(
    fc.asyncProperty(damaged(rows), (text) =>
      isAllOrNothing(revisionOf(estate), () => meters(text)),
    ),
    RUNS,
  );
});

/** Every `[owner, key]` in a document. */
const placesIn = (value) =>
  Object.entries(value).flatMap(([key, inner]) => [
    [value, key],
    ...(typeof inner === 'object' ? placesIn(inner) : []),
  ]);

test('a setup document with any one value replaced is applied, or refused whole', async (t) => {
  const { platform, estate } = await testImports(t);
  const when = [{ from: '16:00', to: '19:00', days: ['mon'], months: [1] }];
  const charges = [
    { type: 'tiered', tiers: [{ upTo: 1, price: 1 }, { price: 1 }] },
    {
      type: 'timeOfUse',
      bands: [
        { name: 'Peak', price: 1, when },
        { name: 'Rest', price: 1 },
      ],
    },
  ];
  const whole = harbour({ tenants: ['chandlery'] });
  whole.tariffs[0].versions[0].charges.push(...charges);
  whole.meters[0].swaps = [{ at: '2024-01-01', closing: 1, opening: 0 }];
  whole.meters[0].mqtt = { device: 'tasmota', topic: 'berth' };
  const place = fc.nat(placesIn(whole).length - 1);
  await fc.assert(
    fc.asyncProperty(place, fc.oneof(oddCell, fc.jsonValue({ maxDepth: 2 })), (index, value) => {
      const document = structuredClone(whole);
      const [owner, key] = placesIn(document)[index];
      owner[key] = value;
      return isAllOrNothing(revisionOf(estate), () => applySetup(platform, document));
    }),
    RUNS,
  );
});

test('the total is the sum of the rows, in any zone and across its clock changes', async (t) => {
  const { readings } = await testImports(t);
  const file = fc.record({
    zone: fc.constantFrom(
      'Europe/London',
      'America/New_York',
      'Australia/Lord_Howe',
      'Asia/Kolkata',
    ),
    day: fc.constantFrom('2024-03-10', '2024-03-30', '2024-04-06', '2024-10-26', '2024-11-03'),
    minutes: fc.constantFrom(10, 15, 30),
    stamp: fc.constantFrom('start', 'end'),
    newestFirst: fc.boolean(),
    values: fc.array(fc.nat(5000), { minLength: 200, maxLength: 220 }),
  });
  await fc.assert(
    fc.asyncProperty(file, async ({ zone, day, minutes, stamp, newestFirst, values }) => {
      const rows = values.map((value, index) => {
        const local = calendarOf(zone).isoAt(Date.parse(day) + index * minutes * MINUTE);
        return `${local.slice(0, 16)},${value}`;
      });
      const text = (newestFirst ? rows.reverse() : rows).join('\n');
      const { total, gaps } = await readings(text, { zone, stamp, unit: 'Wh', dryRun: true });
      assert.deepEqual([total, gaps], [values.reduce((sum, value) => sum + value) / 1000, []]);
    }),
    { ...RUNS, numRuns: Math.ceil(RUNS.numRuns / 5) },
  );
});
