import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../support/calendar.js';
import { testApi } from '../../testing/testApi.js';
import {
  billingSite,
  energy,
  figures,
  fixed,
  meter,
  stay,
  tariff,
  version,
} from '../testing/billingSite.js';

const JUNE = '2024-06';
const tenADay = Array(30).fill(10);

/** Ann's June bill after `used` on E-1. */
async function billFor(used, options) {
  const site = await billingSite(options);
  await site.daily('E-1', '2024-06-03', [used]);
  return site.billOf(await site.draft(JUNE));
}

test('acceptance 11: 100 × 0.25 and 1 × 10 make 35.00', async () => {
  const bill = await billFor(100, { charges: [energy(0.25), fixed(10)] });
  assert.deepEqual(figures(bill), [
    [100, 0.25, 25],
    [1, 10, 10],
  ]);
  assert.deepEqual(
    bill.lines.map((line) => line.unit),
    ['kWh', 'month'],
  );
  assert.equal(bill.total, 35);
});

test('the total is the sum of the printed lines', async () => {
  const bill = await billFor(0.333, { charges: [energy(1), energy(1), energy(1)] });
  assert.equal(bill.total, 0.99);
});

test('halves round away from zero, for a credit too', async () => {
  const bill = await billFor(2.25, { charges: [energy(64.22), energy(-64.22)] });
  assert.deepEqual(figures(bill), [
    [2.25, 64.22, 144.5],
    [2.25, -64.22, -144.5],
  ]);
});

test('a long price keeps its decimals', async () => {
  assert.deepEqual(figures(await billFor(1000, { charges: [energy(0.02925)] })), [
    [1000, 0.02925, 29.25],
  ]);
});

test('the amount is of the quantity as printed, after the multiplier', async () => {
  const meters = [meter('E-1', [stay('ann')], { multiplier: 40 })];
  const bill = await billFor(0.100013, { charges: [energy(1000)], meters });
  assert.deepEqual(figures(bill), [[4.001, 1000, 4001]]);
});

test('138.66 and 19% tax make 165.01, in the CSV too', async () => {
  const site = await billingSite({ charges: [fixed(138.66)], taxRate: 0.19 });
  const run = await site.draft(JUNE);
  const bill = await site.billOf(run);
  assert.deepEqual(figures(bill), [
    [1, 138.66, 138.66],
    [138.66, 0.19, 26.35],
  ]);
  assert.deepEqual(
    [bill.subtotal, bill.tax, bill.total, run.total],
    [138.66, 26.35, 165.01, 165.01],
  );
  const csv = await site.operator.get(`/billing-runs/${run.id}/export.csv`);
  assert.match(csv.body.toString(), /Tax 19%,138.66,GBP,0.19,26.35,0,GBP,165.01/);
});

test('tax is one line for each rate, on the sum of the lines it covers', async () => {
  const site = await billingSite({
    tariffs: [
      tariff(version([fixed(0.1), fixed(0.1)], { taxRate: 0.05 })),
      { ref: 'water', versions: [version([fixed(10)], { taxRate: 0.2 })] },
    ],
    meters: [
      meter('E-1', [stay('ann')]),
      meter('W-1', [{ ...stay('ann'), tariff: 'water' }], { kind: 'water', unit: 'm3' }),
    ],
  });
  const bill = await site.billOf(await site.draft(JUNE));
  assert.deepEqual(figures(bill).slice(3), [
    [0.2, 0.05, 0.01],
    [10, 0.2, 2],
  ]);
  assert.deepEqual(bill.kinds, ['electric', 'water']);
});

test("an export meter's use is credited at its own price", async () => {
  const site = await billingSite({
    tariffs: [
      tariff(version([energy(0.3)])),
      { ref: 'export', versions: [version([energy(-0.1)])] },
    ],
    meters: [
      meter('E-1', [stay('ann')]),
      meter('X-1', [{ ...stay('ann'), tariff: 'export' }], { direction: 'export' }),
    ],
  });
  await site.daily('E-1', '2024-06-03', [100]);
  await site.daily('X-1', '2024-06-03', [40]);
  assert.equal((await site.draft(JUNE)).total, 26);
});

test('a new tariff version holds from its local date', async () => {
  const site = await billingSite({
    timeZone: 'Pacific/Auckland',
    tariffs: [tariff(version([energy(0.2)]), version([energy(0.3)], { from: '2024-06-16' }))],
  });
  await site.daily('E-1', '2024-06-01', tenADay);
  const bill = await site.billOf(await site.draft(JUNE));
  assert.equal(bill.total, 75);
  assert.deepEqual(
    bill.lines.map((line) => line.note),
    ['1 Jun to 15 Jun', '16 Jun to 30 Jun'],
  );
  assert.deepEqual([bill.stays.length, bill.stays[0].used, bill.stays[0].days], [1, 300, 30]);
});

test('at a change of tenant each pays for, and sees, their own days', async () => {
  const site = await billingSite({
    meters: [meter('E-1', [stay('ann', '2024-01-01', '2024-06-10'), stay('bob', '2024-06-11')])],
  });
  await site.registers(
    'E-1',
    '2024-06-01T00:00Z',
    Array.from({ length: 31 }, (_, day) => 500 + day * 10),
  );
  const run = await site.draft(JUNE);
  const seen = async (tenant) => {
    const [{ used, opening, closing, firstDay, lastDay, daily }] = (await site.billOf(run, tenant))
      .stays;
    return [used, opening, closing, firstDay, lastDay, daily.length];
  };
  assert.deepEqual(await seen('ann'), [100, 500, 600, '2024-06-01', '2024-06-10', 10]);
  assert.deepEqual(await seen('bob'), [200, 600, 800, '2024-06-11', '2024-06-30', 20]);
  assert.equal(run.billCount, 2);
});

test("tiers, a rider, a fixed charge and tax give the City of Seymour's bill", async () => {
  const tiers = [{ upTo: 250, price: 0.064 }, { upTo: 700, price: 0.049 }, { price: 0.0446 }];
  const charges = [{ type: 'tiered', tiers }, energy(0.085), fixed(7.5)];
  const bill = await billFor(1200, { charges, taxRate: 0.01 });
  assert.equal(bill.total, 171.55);
  assert.deepEqual(
    bill.lines.slice(0, 3).map((line) => line.description),
    ['Energy: first 250 kWh', 'Energy: 250 to 700 kWh', 'Energy: over 700 kWh'],
  );
});

const weekdays = (from, to) => ({ from, to, days: ['mon', 'tue', 'wed', 'thu', 'fri'] });
const peak = [weekdays('12:00', '18:00')];
const shoulders = [weekdays('08:30', '12:00'), weekdays('18:00', '21:30')];

async function billForRamp(charges) {
  const site = await billingSite({ charges, timeZone: 'America/Los_Angeles' });
  const ramp = Array.from({ length: 96 }, (_, kw) => kw / 4);
  await site.intervals('E-1', '2024-07-10T00:00-07:00', 15, ramp);
  return site.billOf(await site.draft('2024-07'));
}

test("time of use gives eeco's figures, on the site's clock", async () => {
  const bands = [
    { name: 'Peak', price: 0.16299, when: peak },
    { name: 'Shoulder', price: 0.1196, when: shoulders },
    { name: 'Off-peak', price: 0.08981 },
  ];
  const bill = await billForRamp([{ type: 'timeOfUse', bands }]);
  assert.deepEqual(
    bill.lines.map((line) => line.amount),
    [58.19, 49.81, 32.92],
  );
  assert.equal(bill.total, 140.92);
});

test("demand gives eeco's figure, and says when each peak was", async () => {
  const bill = await billForRamp([
    { type: 'demand', price: 21.19, when: peak },
    { type: 'demand', price: 5.88, when: shoulders },
    { type: 'demand', price: 21.3 },
  ]);
  assert.equal(bill.total, 4027.79);
  assert.equal(bill.lines[0].note, 'Peak 71 kW on 10 Jul 17:45');
});

test('the first band wins, and a window crosses midnight and a clock change', async (t) => {
  const bands = [
    { name: 'Summer', price: 9, when: [{ months: [6, 7] }] },
    { name: 'Night', price: 1, when: [{ from: '23:00', to: '02:00' }] },
    { name: 'Sunday', price: 2, when: [{ days: ['sun'] }] },
    { name: 'Day', price: 3 },
  ];
  const site = await billingSite({
    charges: [{ type: 'timeOfUse', bands }],
    timeZone: 'Europe/London',
    api: await testApi(t, { now: '2024-11-05T00:00Z' }),
  });
  await site.intervals('E-1', '2024-10-27T00:00+01:00', 60, Array(25 + 24).fill(1));
  const bill = await site.billOf(await site.draft('2024-10'));
  assert.deepEqual(figures(bill), [
    [7, 1, 7],
    [21, 2, 42],
    [21, 3, 63],
  ]);
});

test("demand is over the meter's own longer interval, in kW, and never an estimate", async () => {
  const site = await billingSite({
    charges: [{ type: 'demand', price: 1 }],
    meters: [meter('E-1', [stay('ann')], { unit: 'Wh' }), meter('E-2', [stay('bob')])],
  });
  await site.intervals('E-1', '2024-06-03T00:00Z', 60, [2000, 8000, 4000]);
  await site.registers('E-2', '2024-06-03T00:00Z', [0, 2, 5, null, null, 65, 66], HOUR);
  const run = await site.draft(JUNE);
  assert.deepEqual(figures(await site.billOf(run, 'ann')), [[8, 1, 8]]);
  assert.deepEqual(figures(await site.billOf(run, 'bob')), [[3, 1, 3]]);
});

test('part of a month scales the monthly charge, the tiers and demand', async () => {
  const tiers = [{ upTo: 250, price: 1 }, { price: 2 }];
  const bill = await billFor(240, {
    charges: [
      fixed(100),
      fixed(2, 'day'),
      { type: 'tiered', tiers },
      { type: 'demand', price: 10 },
    ],
    meters: [meter('E-1', [stay('ann', '2024-01-01', '2024-06-10')])],
  });
  assert.deepEqual(figures(bill), [
    [0.3333, 100, 33.33],
    [10, 2, 20],
    [83.325, 1, 83.33],
    [156.675, 2, 313.35],
    [3.333, 10, 33.33],
  ]);
});

test('each stay is charged on its own, and part of a day counts as its fraction', async () => {
  const occupancy = [
    stay('ann', '2024-06-01', '2024-06-02T06:00'),
    stay('bob', '2024-06-02T06:00', '2024-06-02T12:10'),
    stay('ann', '2024-06-30T12:00'),
  ];
  const site = await billingSite({
    charges: [energy(1), fixed(30), fixed(1, 'day')],
    meters: [meter('E-1', occupancy)],
  });
  await site.daily('E-1', '2024-06-01', Array(30).fill(24));
  const run = await site.draft(JUNE);
  const quantities = async (tenant) =>
    (await site.billOf(run, tenant)).lines.map((line) => line.quantity);
  assert.deepEqual(await quantities('ann'), [30, 0.0417, 1.25, 12, 0.0167, 0.5]);
  assert.deepEqual(await quantities('bob'), [6.167, 0.0086, 0.2569]);
});
