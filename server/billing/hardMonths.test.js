import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { sectionsOf, stayCaveats, stayReads } from '#rules/billWording';
import { DAY } from '../support/calendar.js';
import { testApi } from '../testing/testApi.js';
import { draftLastMonth } from './automaticDraft.js';
import {
  billingSite,
  energy,
  figures,
  fixed,
  kindsOf,
  meter,
  ok,
  stay,
  tariff,
  version,
} from './testing/billingSite.js';

const nightAndDay = (night, day) => ({
  type: 'timeOfUse',
  bands: [
    { name: 'Night', price: night, when: [{ from: '00:00', to: '07:00' }] },
    { name: 'Day', price: day },
  ],
});
const demand = { type: 'demand', price: 10 };
const notesOf = (bill) => sectionsOf(bill).others.map(({ note, amount }) => [note, amount]);

test('four stays share a month in which the clocks and the tariff change', async (t) => {
  // The second 01:30 of a 25-hour day.
  const handover = '2024-10-27T01:30Z';
  const occupancy = [
    stay('ann', '2024-10-01', '2024-10-20'),
    stay('bob', '2024-10-21', handover),
    stay('cat', handover, '2024-10-29T12:00'),
    stay('ann', '2024-10-31', '2024-10-31'),
  ];
  const site = await billingSite({
    api: await testApi(t, { now: '2024-12-02T00:00Z' }),
    timeZone: 'Europe/London',
    tariffs: [
      tariff(
        version([nightAndDay(0.1, 0.3), demand, fixed(31)], { taxRate: 0.05 }),
        version([nightAndDay(0.2, 0.4), demand, fixed(62)], { from: '2024-10-27', taxRate: 0.2 }),
      ),
    ],
    meters: [meter('E-1', occupancy)],
  });
  await site.intervals('E-1', '2024-09-30T23:00Z', 60, Array(745).fill(1));
  const october = await site.close('2024-10');
  assert.deepEqual(await site.totalsOf(october), { ann: 162.19, bob: 45.76, cat: 30.08 });
  assert.deepEqual(figures(await site.billOf(october, 'bob')), [
    [42, 0.1, 4.2],
    [102, 0.3, 30.6],
    [0.194, 10, 1.94],
    [0.1935, 31, 6],
    [2.5, 0.2, 0.5],
    [0.003, 10, 0.03],
    [0.0032, 62, 0.2],
    [42.74, 0.05, 2.14],
    [0.73, 0.2, 0.15],
  ]);
  assert.match(october.checks[0].message, /measured 36 kWh while vacant \(29 Oct to 30 Oct\)/);

  // It was the first 01:30: an hour of night, and 0.04 of a day, pass from bob to cat.
  const [, bobs, cats] = (await site.org.meter('E-1')).stays;
  ok(await site.operator.put(`/stays/${bobs.id}`, { to: '2024-10-27T00:30Z' }));
  ok(await site.operator.put(`/stays/${cats.id}`, { from: '2024-10-27T00:30Z' }));
  const november = await site.close('2024-11');
  assert.deepEqual(await site.totalsOf(november), { bob: -0.35, cat: 0.36 });
  assert.deepEqual(notesOf(await site.billOf(november, 'bob')), [
    ['145.5 kWh, where 146.5 had been billed', -0.29],
  ]);
});

test('one late read adjusts two published months, each at its own price and tax', async () => {
  const site = await billingSite({
    tariffs: [
      tariff(
        version([energy(0.25)], { taxRate: 0.05 }),
        version([energy(0.5)], { from: '2024-02-01', taxRate: 0.2 }),
      ),
    ],
  });
  await site.registers('E-1', '2024-01-01T00:00Z', [0, 100], 29 * DAY);
  await site.registers('E-1', '2024-03-01T00:00Z', [410]);
  const published = [await site.close('2024-01'), await site.close('2024-02')];
  assert.deepEqual(
    published.map((run) => run.total),
    [31.5, 174],
  );

  await site.registers('E-1', '2024-02-03T00:00Z', [300]);
  assert.deepEqual(figures(await site.billOf(await site.close('2024-03'))).slice(1), [
    [1, 20, 20],
    [1, -40, -40],
    [20, 0.05, 1],
    [-40, 0.2, -8],
  ]);
  assert.equal((await site.close('2024-04')).total, 0);
});

test('a new tax rate for a billed month is not told as a change in use', async () => {
  const site = await billingSite({ taxRate: 0.05 });
  await site.daily('E-1', '2024-01-20', [100]);
  await site.close('2024-01');
  await site.change({ tariffs: [tariff(version([energy(0.25)], { taxRate: 0.2 }))] });
  const bill = await site.billOf(await site.draft('2024-02'));
  assert.deepEqual(notesOf(bill), [
    ['The same 100 kWh, priced again. Taxed at 20%', 25],
    ['The same 100 kWh, priced again. Taxed at 5%', -25],
  ]);
  assert.equal(bill.total, 3.75);
});

test('the held last bill of a tenant who left comes back with its warnings', async () => {
  const site = await billingSite({
    meters: [meter('E-1', [stay('ann', '2024-01-01', '2024-01-10')])],
  });
  await site.registers('E-1', '2024-01-01T00:00Z', [0, 100], 10 * DAY);
  const january = await site.draft('2024-01');
  assert.deepEqual(kindsOf(january), ['estimate']);
  await site.publish(ok(await site.call(january, `bills/${january.checks[0].billId}/hold`)));

  const february = await site.draft('2024-02');
  assert.deepEqual([february.total, february.openWarnings], [25, 1]);
  assert.match(february.checks[0].message, /^Carried from January 2024\. E-1 has 100 kWh estim/);
  assert.equal((await site.billOf(await site.publish(february))).number, 'INV-0001');
  const march = await site.draft('2024-03');
  assert.deepEqual([march.billCount, march.checks], [0, []]);
});

test('a month with no stay is drafted by itself once an adjustment is owed', async (t) => {
  const site = await billingSite({
    api: await testApi(t, { now: '2024-03-02T00:00Z' }),
    meters: [meter('E-1', [stay('ann', '2024-01-01', '2024-01-25')])],
  });
  await site.daily('E-1', '2024-01-20', [100]);
  await site.close('2024-01');
  const totalsAfterRound = async () => {
    await draftLastMonth(site.platform);
    return ok(await site.operator.get('/billing-runs')).items.map((run) => run.total);
  };
  await site.daily('E-1', '2024-01-30', [5]);
  assert.deepEqual(await totalsAfterRound(), [25]);
  await site.daily('E-1', '2024-01-21', [8]);
  assert.deepEqual(await totalsAfterRound(), [2, 25]);
});

test('a credit larger than the bill gives a negative total, tax included, everywhere', async () => {
  const site = await billingSite({ taxRate: 0.19 });
  await site.daily('E-1', '2024-01-20', [100]);
  const draft = await site.draft('2024-01');
  const credit = { kind: 'credit', amount: 75.5, reason: 'Flood', taxRate: 0.19 };
  const path = `bills/${(await site.billOf(draft)).id}/entries`;
  const run = await site.publish(ok(await site.call(draft, path, credit)));
  assert.deepEqual(figures(await site.billOf(run)).at(-1), [-50.5, 0.19, -9.6]);
  assert.equal(run.total, -60.1);

  const csv = await site.operator.get(`/billing-runs/${run.id}/export.csv`);
  assert.deepEqual(
    parse(csv.body, { bom: true, columns: true }).map((row) => `${row.amount} ${row.bill_total}`),
    ['25.00 -60.10', '-75.50 -60.10', '-9.60 -60.10'],
  );
  const { comparison, total } = await site.billOf(await site.draft('2024-02'));
  assert.deepEqual([total, comparison.change], [0, 60.1]);
});

test("a tenant at sites in two zones gets one bill, for each site's own month", async () => {
  const site = await billingSite({
    timeZone: 'America/Los_Angeles',
    charges: [nightAndDay(0.1, 0.3), fixed(1, 'day')],
  });
  await site.change({
    sites: [{ ref: 'south', name: 'South Quay', type: 'marina', timeZone: 'Pacific/Auckland' }],
    meters: [meter('E-2', [stay('ann')], { site: 'south' })],
  });
  const steady = ['2024-03-30T00:00Z', 60, Array(34 * 24).fill(1)];
  await site.intervals('E-1', ...steady);
  await (await site.senderAt('south')).intervals('E-2', ...steady);

  const run = await site.draft('2024-04');
  const { stays, lines } = await site.billOf(run);
  assert.deepEqual([run.billCount, run.checks], [1, []]);
  assert.deepEqual(
    stays.map(({ from, to }) => `${from} ${to}`),
    [
      '2024-04-01T00:00:00-07:00 2024-05-01T00:00:00-07:00',
      '2024-04-01T00:00:00+13:00 2024-05-01T00:00:00+12:00',
    ],
  );
  assert.deepEqual(
    lines.map((line) => line.quantity),
    [210, 510, 30, 211, 510, 30],
  );
});

const readsOf = (shown) => stayReads(shown).map(({ value }) => value);

test('a swap at the turn of a month leaves each bill with reads that add up', async () => {
  const swaps = [{ at: '2024-02-01T00:00', closing: 110, opening: 9000 }];
  const site = await billingSite({ meters: [meter('E-1', [stay('ann')], { swaps })] });
  await site.registers('E-1', '2024-01-31T00:00Z', [100, null, 9005]);
  const reads = async (period) => readsOf((await site.billOf(await site.draft(period))).stays[0]);
  assert.deepEqual(await reads('2024-01'), ['100', '110', '× 1', '10 kWh']);
  assert.deepEqual(await reads('2024-02'), ['9,000', '9,005', '× 1', '5 kWh']);
});

test('a bill says when the register wrapped', async () => {
  const site = await billingSite({ meters: [meter('E-1', [stay('ann')], { wrapsAt: 65536 })] });
  await site.registers('E-1', '2024-01-30T00:00Z', [65530, 65535, 4, 9]);
  const stayIn = async (period) => (await site.billOf(await site.draft(period))).stays[0];
  const january = await stayIn('2024-01');
  assert.deepEqual(readsOf(january), ['65,530', '4', '× 1', '10 kWh']);
  assert.equal(
    stayCaveats(january).at(-1),
    'The meter’s count reached 65,536 and went on from zero.',
  );
  assert.equal((await stayIn('2024-02')).wrappedAt, null);
});
