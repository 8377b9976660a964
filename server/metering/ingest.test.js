import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../support/calendar.js';
import { liveValueOf, loadStates } from './meterStates.js';
import { loadPowerSamples } from './powerSamples.js';
import { intervals, meteredSite, registers } from './testing/meteredSite.js';

async function latestOf({ platform, org }, serial = 'M') {
  const meter = await org.meter(serial);
  const state = (await loadStates(platform.db, org)).get(meter.id);
  return { ...state, live: liveValueOf(meter, state, platform.now()) };
}

test('each bad reading is rejected with its reason, and the rest are stored', async (t) => {
  const meters = [{ serial: 'M' }, { serial: 'far', site: 'yard' }];
  const { gateway, use } = await meteredSite(t, { meters });
  const at = '2024-08-01T00:00:00Z';
  const bad = [
    [{ serial: 'nobody', at, register: 1 }, /unknown serial/],
    [{ serial: 'far', at, register: 1 }, /another site/],
    [{ serial: 'M', at, register: '12' }, /not a finite number/],
    [{ serial: 'M', at, power: 1e300 }, /larger than/],
    [{ serial: 'M', at, register: -1 }, /negative/],
    [{ serial: 'M', at }, /neither/],
    [{ serial: 'M', at: '2030-01-01T00:00:00Z', register: 1 }, /future/],
    [{ serial: 'M', at: '1970-01-01T00:00:10Z', register: 1 }, /clock/],
    [{ serial: 'M', at: '2024-08-01T00:00:00', register: 1 }, /offset/],
    [{ serial: 'M', at: '2024-02-30T00:00:00Z', register: 1 }, /ISO 8601/],
    [{ serial: 'M', start: at, minutes: 0, value: 1 }, /between 1 minute/],
    [{ serial: 'M', start: at, minutes: 15, value: null }, /not a finite number/],
    [{ serial: 'M', start: at, minutes: 15, value: 1, register: 2 }, /mixes/],
    [null, /no serial/],
  ];
  const good = { serial: 'M', start: at, minutes: 15, value: 2 };
  const { body } = await gateway.post('/ingest', { readings: [...bad.map(([r]) => r), good] });
  assert.equal(body.accepted, 1);
  assert.equal(body.rejected.length, bad.length);
  for (const { index, reason } of body.rejected) assert.match(reason, bad[index][1]);
  assert.equal((await use('2024-08-01')).total, 2);
});

test('a call takes 20,000 readings, and refuses more than its limit whole', async (t) => {
  const { send, gateway, use } = await meteredSite(t);
  const many = intervals(Array(20_000).fill(1), '2024-01-01T00:00:00Z');
  assert.equal((await send(many)).accepted, 20_000);
  assert.equal((await use('2024-01-01', '2024-12-31')).total, 20_000);
  assert.equal((await gateway.post('/ingest', { readings: Array(100_001).fill({}) })).status, 413);
});

test('a block stores what its readings would one by one', async (t) => {
  const { send, use } = await meteredSite(t, { meters: [{ serial: 'M' }, { serial: 'R' }] });
  const first = '2024-08-01T00:00:00Z';
  const blocks = [
    { start: first, minutes: 15, values: [1.5, null, 0, 2] },
    { serial: 'R', at: first, minutes: 15, registers: [10, 11, null, 15] },
  ];
  assert.equal((await send(blocks)).accepted, 6);
  const oneByOne = [
    ...intervals(blocks[0].values).filter(({ value }) => value !== null),
    ...registers(blocks[1].registers)
      .filter(({ register }) => register !== null)
      .map((read) => ({ ...read, serial: 'R' })),
  ];
  assert.deepEqual(await send(oneByOne), { accepted: 0, duplicates: 6, rejected: [] });
  const { items } = await use('2024-08-01', '2024-08-01', { interval: '15m' });
  assert.deepEqual(
    items.slice(0, 5).map(({ value }) => value),
    [1.5, null, 0, 2, null],
  );
  assert.equal((await use('2024-08-01', '2024-08-01', { serial: 'R' })).total, 5);
});

test("a block's bad value is rejected by its place, and a bad block whole", async (t) => {
  const { gateway, use } = await meteredSite(t);
  const block = { serial: 'M', start: '2024-08-01T00:00:00Z', minutes: 15 };
  const sent = [
    [{ ...block, values: [1, '2', 4] }, /^values\[1\]: value is not a finite/],
    [{ ...block, values: 3 }, /not a list/],
    [{ ...block, values: [1], minutes: '15' }, /needs minutes/],
    [{ ...block, values: [1], value: 1 }, /mixes a list/],
    [{ ...block, registers: [1] }, /mixes the fields/],
    [{ ...block, start: undefined, values: [1] }, /ISO 8601/],
  ];
  const { body } = await gateway.post('/ingest', { readings: sent.map(([each]) => each) });
  assert.deepEqual(
    body.rejected.map(({ index }) => index),
    [...sent.keys()],
  );
  for (const { index, reason } of body.rejected) assert.match(reason, sent[index][1]);
  assert.equal((await use('2024-08-01')).total, 5);
  const half = { ...block, values: Array(50_001).fill(1) };
  assert.equal((await gateway.post('/ingest', { readings: [half, half] })).status, 413);
});

test('a meter was last seen at its newest reading, not when that arrived', async (t) => {
  const site = await meteredSite(t);
  await site.send([{ at: '2024-08-15T09:00:00Z', power: 4 }]);
  await site.send([{ at: '2024-08-15T08:00:00Z', power: 3 }]);
  const { lastSeenAt, live, liveSeenAt } = await latestOf(site);
  assert.equal(lastSeenAt, Date.parse('2024-08-15T09:00:00Z'));
  assert.deepEqual([live, liveSeenAt], [null, null]);
});

test('the live value is the power sent, or follows from the latest readings', async (t) => {
  const meters = [
    { serial: 'M', multiplier: 10 },
    { serial: 'wh', unit: 'Wh' },
  ];
  const site = await meteredSite(t, { meters });
  await site.send([{ at: '2024-08-15T11:59:00Z', power: 1.5 }]);
  const reads = registers([0, 100, 600], '2024-08-15T11:30:00Z');
  await site.send(reads.map((read) => ({ ...read, serial: 'wh' })));
  assert.equal((await latestOf(site)).live, 15);
  assert.equal((await latestOf(site, 'wh')).live, 2);
  site.platform.clock.advance(16 * MINUTE);
  assert.equal((await latestOf(site)).live, null);
  assert.equal((await latestOf(site, 'wh')).live, null);
});

test('a fast meter is thinned without losing use or its extremes of power', async (t) => {
  const { send, use, org, platform } = await meteredSite(t);
  const values = Array.from({ length: 361 }, (_, index) => index / 100);
  const reads = registers(values, undefined, 1 / 6);
  await send(reads.map((read, index) => ({ ...read, power: index === 40 ? 0.2 : 3.6 })));
  const { items } = await use('2024-08-01', '2024-08-01', { interval: '15m' });
  assert.deepEqual(
    items.slice(0, 4).map(({ value, estimated }) => [value, estimated]),
    Array(4).fill([0.9, false]),
  );
  const start = Date.parse(reads[0].at);
  const samples = await loadPowerSamples(platform.db, await org.meter('M'), start, platform.now());
  // The newest are left whole, for alarms.
  assert.ok(samples.filter(({ at }) => at < start + 45 * 60_000).length <= 12);
  assert.ok(samples.some(({ at, kw }) => kw === 0.2 && at === start + 400_000));
});

test('a hand read is in site time, counts as use and says who entered it', async (t) => {
  const site = await meteredSite(t, { timeZone: 'Europe/London' });
  const path = `/meters/${(await site.org.meter('M')).id}/reads`;
  await site.operator.post(path, { at: '2024-07-01', register: 100 });
  const { body } = await site.operator.post(path, { at: '2024-08-01', register: 162 });
  assert.equal(body.at, '2024-08-01T00:00:00+01:00');
  assert.equal((await site.use('2024-07-01', '2024-07-31')).total, 62);
  assert.equal((await site.operator.post(path, { at: '2031-01-01', register: 1 })).status, 400);
  assert.equal((await site.operator.post(path, { register: null })).status, 400);
  const events = await site.platform.db.selectFrom('events').select('message').execute();
  assert.equal(events.filter(({ message }) => message.startsWith('operator entered')).length, 2);
});
