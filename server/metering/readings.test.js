import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadStates } from './meterStates.js';
import { intervals, meteredSite, registers, setupWith } from './testing/meteredSite.js';

const DAY = '2024-08-01';
const valuesOf = ({ items }) => items.map((item) => item.value);
const resetEvents = ({ db }) =>
  db.selectFrom('events').select('at').where('type', '=', 'reset').execute();

const REGISTER_CASES = [
  ['a false zero counts nothing', [10, 15, 0, 16], 6],
  ['a run of false zeros counts nothing', [10, 15, 0, 0, 0, 0, 16], 6],
  ['a true reset counts from zero', [100, 105, 2, 4, 7], 12],
  ['a reset waits for two climbs', [100, 105, 2, 4], 5],
  ['a reset may stand still before it climbs', [100, 105, 1, 1, 1, 1, 2, 2, 3], 8],
  ['a reset stays one when the register passes its old high', [10, 11, 0, 4, 8, 12], 13],
  ['a small step back is made up', [42255.67, 42255.63, 42255.7], 0.03],
  ['a lasting fall counts nothing', [9000, 9010, 5000, 5001, 5002, 5003], 10],
  ['a wrap counts to the top and on from zero', [65530, 65535, 4], 10, { wrapsAt: 65536 }],
  ['a false zero near the top is no wrap', [65000, 0, 65010], 10, { wrapsAt: 65536 }],
  ['the multiplier applies once', [1, 2.5], 60, { multiplier: 40 }],
];

for (const [name, values, total, meter] of REGISTER_CASES) {
  test(name, async (t) => {
    const meters = ['M', 'one-by-one', 'fast'].map((serial) => ({ serial, ...meter }));
    const { send, use } = await meteredSite(t, { meters });
    await send(registers(values));
    for (const read of registers(values)) await send([{ ...read, serial: 'one-by-one' }]);
    assert.equal((await use(DAY)).total, total);
    assert.equal((await use(DAY, DAY, { serial: 'one-by-one' })).total, total);
    if (values.length > 5) return;
    await send(registers(values, undefined, 1).map((read) => ({ ...read, serial: 'fast' })));
    assert.equal((await use(DAY, DAY, { serial: 'fast' })).total, total);
  });
}

test('a reset is one event, withdrawn if a correction shows that there was none', async (t) => {
  const { send, platform } = await meteredSite(t);
  await send(registers([100, 105, 2, 4, 7]));
  await send(registers([100, 105, 2, 4, 7, 9]));
  assert.deepEqual(await resetEvents(platform), [{ at: Date.parse('2024-08-01T00:30:00Z') }]);
  await send(registers([100, 105, 106, 107, 108, 109]));
  assert.deepEqual(await resetEvents(platform), []);
});

test('an unexplained fall is remembered until a swap explains it', async (t) => {
  const { send, use, setUp, org, platform } = await meteredSite(t);
  const fellAt = async () => [...(await loadStates(platform.db, org)).values()][0].fellAt;
  await send(registers([9000, 9010, 5000, 5005]));
  assert.equal(await fellAt(), Date.parse('2024-08-01T00:30:00Z'));
  const swaps = [{ at: '2024-08-01T00:20:00Z', closing: 9011, opening: 5000 }];
  await setUp(setupWith([{ serial: 'M', swaps }]));
  assert.equal(await fellAt(), null);
  assert.equal((await use(DAY)).total, 16);
});

test('a recorded swap joins the two registers', async (t) => {
  const swaps = [{ at: '2024-08-01T00:30:00Z', closing: 110, opening: 9000 }];
  const { send, use } = await meteredSite(t, { meters: [{ serial: 'M', swaps }] });
  await send(registers([100, 110, 9000, 9005]));
  assert.equal((await use(DAY)).total, 15);
});

test('use across a gap is spread evenly and marked estimated', async (t) => {
  const { send, use } = await meteredSite(t);
  await send(registers([100, 140], '2024-01-30T00:00:00Z', 4 * 1440));
  const { items } = await use('2024-01-01', '2024-03-31', { interval: 'month' });
  assert.deepEqual(items, [
    { start: '2024-01-01T00:00:00+00:00', value: 20, estimated: true },
    { start: '2024-02-01T00:00:00+00:00', value: 20, estimated: true },
    { start: '2024-03-01T00:00:00+00:00', value: null, estimated: false },
  ]);
});

test("a gap is judged by the meter's own pace", async (t) => {
  const { send, use } = await meteredSite(t, { meters: [{ serial: 'M' }, { serial: 'hourly' }] });
  await send(registers([0, 1, 2, 3, 4, 5, 6]).filter((_, index) => index < 3 || index > 4));
  await send(registers([0, 4, 8], undefined, 60).map((read) => ({ ...read, serial: 'hourly' })));
  const estimated = async (serial) =>
    (await use(DAY, DAY, { serial, interval: '15m' })).items.slice(0, 6).map((i) => i.estimated);
  assert.deepEqual(await estimated('M'), [false, false, true, true, true, false]);
  assert.deepEqual(await estimated('hourly'), Array(6).fill(false));
});

test('a repeated interval counts once, and a new value corrects it', async (t) => {
  const { send, use } = await meteredSite(t);
  const twice = [...intervals([5]), ...intervals([5])];
  assert.deepEqual(await send(twice), { accepted: 1, duplicates: 1, rejected: [] });
  assert.deepEqual(await send(twice), { accepted: 0, duplicates: 2, rejected: [] });
  assert.equal((await use(DAY)).total, 5);
  await send(intervals([3]));
  assert.equal((await use(DAY)).total, 3);
});

test('a missing interval is unknown, and a zero is zero', async (t) => {
  const { send, use } = await meteredSite(t);
  await send(intervals([1, 9, 0]).filter(({ value }) => value !== 9));
  const series = await use(DAY, DAY, { interval: '15m' });
  assert.deepEqual(valuesOf(series).slice(0, 4), [1, null, 0, null]);
});

test('the day that clocks go forward is short and has no gap', async (t) => {
  const { send, use } = await meteredSite(t, { timeZone: 'Europe/Paris' });
  await send(intervals(Array(96).fill(0.5), '2020-03-28T12:00:00Z', 30));
  const series = await use('2020-03-29', '2020-03-29', { interval: '15m' });
  assert.equal(series.total, 23);
  assert.deepEqual(valuesOf(series), Array(92).fill(0.25));
  assert.equal(series.items[8].start, '2020-03-29T03:00:00+02:00');
});

test("months are the site's", async (t) => {
  const { send, use } = await meteredSite(t, { timeZone: 'Europe/Berlin' });
  await send(intervals(Array(8760).fill(1), '2023-01-01T00:00:00+01:00', 60));
  const months = valuesOf(await use('2023-01-01', '2023-12-31', { interval: 'month' }));
  assert.deepEqual([months[0], months[2], months[9]], [744, 743, 745]);
  assert.deepEqual(valuesOf(await use('2023-01-01', '2023-12-31', { interval: 'year' })), [8760]);
});

test("a change of the site's zone moves its days", async (t) => {
  const { send, use, setUp } = await meteredSite(t);
  await send(intervals([1], '2024-08-01T23:00:00Z'));
  await setUp(setupWith([{ serial: 'M' }], 'Asia/Kathmandu'));
  assert.deepEqual(valuesOf(await use(DAY, '2024-08-02')), [null, 1]);
});

test('values finer than a millionth lose nothing over a day', async (t) => {
  const { send, use } = await meteredSite(t);
  await send(intervals(Array(96).fill(0.00643575)));
  assert.equal((await use(DAY)).total, 0.617832);
});

test('time measured twice counts once, the finer measure first', async (t) => {
  const { send, use } = await meteredSite(t);
  await send(intervals([5], undefined, 60));
  await send(intervals([2]));
  await send(registers([100, 109], undefined, 120));
  const series = await use(DAY, DAY, { interval: '15m' });
  assert.deepEqual(valuesOf(series).slice(0, 9), [2, 1, 1, 1, 1, 1, 1, 1, null]);
});

test('a site counts electricity once: no sub-meter, export, water or gas', async (t) => {
  const meters = [
    { serial: 'M' },
    { serial: 'sub', parent: 'M' },
    { serial: 'small', unit: 'Wh' },
    { serial: 'solar', direction: 'export' },
    { serial: 'water', kind: 'water', unit: 'm3' },
    { serial: 'gas', kind: 'gas' },
  ];
  const { send, use } = await meteredSite(t, { meters });
  const sent = { M: [10], sub: [4, 3], small: [1451, 1537], solar: [7], water: [7], gas: [7] };
  for (const [serial, values] of Object.entries(sent)) {
    await send(intervals(values).map((reading) => ({ ...reading, serial })));
  }
  const series = await use(DAY, DAY, { site: true, interval: '15m' });
  assert.deepEqual(valuesOf(series).slice(0, 3), [11.451, 4.537, null]);
  assert.equal(series.unit, 'kWh');
  assert.equal((await use(DAY, DAY, { site: true })).total, 15.988);
});

test('a tenant sees a meter only during their own stay, to the minute', async (t) => {
  const handover = '2024-08-02T06:05:00Z';
  const occupancy = [
    { tenant: 'a', from: '2024-08-01', to: handover },
    { tenant: 'b', from: handover },
  ];
  const meters = [{ serial: 'M', occupancy }, { serial: 'other' }];
  const { send, use, org } = await meteredSite(t, { meters });
  await send(intervals(Array(96).fill(60), '2024-07-31T00:00:00Z', 60));
  const [a, b] = [await org.tenant('a'), await org.tenant('b')];
  const days = async (as) => valuesOf(await use('2024-07-31', '2024-08-03', { as }));
  assert.deepEqual(await days(a), [null, 1440, 365, null]);
  assert.deepEqual(await days(b), [null, null, 1075, 1440]);

  const other = await org.meter('other');
  const range = `interval=day&from=${DAY}&to=${DAY}`;
  assert.equal((await a.get(`/readings?meterId=${other.id}&${range}`)).status, 404);
  assert.equal((await a.get(`/readings?siteId=${other.siteId}&${range}`)).status, 403);
});

test('a range that is backwards, impossible or too long is refused', async (t) => {
  const { operator, org } = await meteredSite(t);
  const { id } = await org.meter('M');
  for (const range of [
    '2024-02-02&to=2024-02-01',
    '2024-02-30&to=2024-03-01',
    '2020-01-01&to=2024-01-01',
  ]) {
    const { status } = await operator.get(`/readings?meterId=${id}&interval=15m&from=${range}`);
    assert.equal(status, 400, range);
  }
});
