import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../support/calendar.js';
import { meterAt } from '../testing/harbour.js';
import { watchedMarina } from '../testing/watchedMarina.js';
import { createEvaluator } from './jobs.js';

/** A reading a minute, the last one now. */
const everyMinute = (field, values, more) =>
  values.map((value, index) => ({ [field]: value, ago: values.length - 1 - index, ...more }));

test('raises once when the whole duration has passed, and clears when it ends', async (t) => {
  const { addRule, after, alarms, noticesOf, operator, org } = await watchedMarina(t);
  const rule = await addRule({ durationMin: 5 });
  assert.deepEqual(await after(0, { power: 60 }), []);
  assert.deepEqual(await after(4.99, { power: 61 }), []);
  assert.deepEqual(await after(0.01), ['active']);
  assert.deepEqual(await after(6, { power: 70 }), ['active']);
  assert.deepEqual(await after(1, { power: 50 }), ['cleared']);

  const { id: meterId, siteId } = await org.meter('A');
  const [alarm] = await alarms();
  assert.deepEqual(
    [alarm.ruleId, alarm.meterId, alarm.raisedAt, alarm.clearedAt],
    [rule.id, meterId, '2024-08-15T13:05:00+01:00', '2024-08-15T13:12:00+01:00'],
  );
  assert.deepEqual(
    (await noticesOf(operator)).map(({ title, body, data }) => [title, body, data]),
    [['High load', 'A at North Marina was at 61 kW, above 50 kW.', { siteId, meterId }]],
  );
});

test('a dip starts the duration again, also one that no round saw', async (t) => {
  const { addRule, after } = await watchedMarina(t);
  await addRule({ durationMin: 5 });
  await after(0, { power: 60 });
  assert.deepEqual(await after(5, ...everyMinute('power', [60, 10, 60, 60, 60])), []);
  assert.deepEqual(await after(2.9, { power: 60 }), []);
  assert.deepEqual(await after(0.1), ['active']);
});

test('readings that arrive together are judged on their own times', async (t) => {
  const { addRule, after } = await watchedMarina(t, { now: '2024-08-15T12:10:00Z' });
  await addRule({ durationMin: 5 });
  await addRule({ durationMin: 6 });
  const readings = everyMinute('power', [10, 60, 60, 60, 60, 60, 60]);
  assert.deepEqual(await after(0, ...readings), ['active']);
});

test('a late reading does not vouch for the time it was on its way', async (t) => {
  const { addRule, after } = await watchedMarina(t);
  await addRule({ durationMin: 5 });
  assert.deepEqual(await after(0, { power: 60, ago: 10 }), []);
  assert.deepEqual(await after(0.1, { power: 10, ago: 9 }), []);
});

test("an offline meter's last power neither raises nor keeps an alarm", async (t) => {
  const { addRule, after, operator } = await watchedMarina(t);
  const [short, long] = [await addRule(), await addRule({ durationMin: 20 })];
  await after(0, { power: 60 });
  await after(21);
  await after(0, { power: 60 });
  const statesOf = async ({ id }) =>
    (await operator.get(`/alarms?ruleId=${id}`)).body.items.map((alarm) => alarm.state);
  assert.deepEqual(await statesOf(short), ['active', 'cleared']);
  assert.deepEqual(await statesOf(long), []);
});

test('carries on across a restart, and two servers raise one alarm and one notice', async (t) => {
  const { platform, addRule, after, send, alarms, noticesOf, operator } = await watchedMarina(t);
  await addRule({ durationMin: 40 });
  await after(0, { power: 10 });
  await after(1, { power: 60 });
  for (let step = 0; step < 8; step += 1) {
    platform.clock.advance(5 * MINUTE);
    await send({ power: 60 });
    assert.equal((await alarms()).length, 0);
    await Promise.all([createEvaluator(platform)(), createEvaluator(platform)()]);
  }
  assert.deepEqual(await after(0), ['active']);
  assert.equal((await noticesOf(operator)).length, 1);
});

test('a server whose clock is behind does not undo what another decided', async (t) => {
  const { platform, after } = await watchedMarina(t);
  await after(0, { power: 1 });
  assert.deepEqual(await after(15.01), ['active']);
  await createEvaluator({ ...platform, now: () => platform.now() - 5000 })();
  assert.deepEqual(await after(0), ['active']);
});

test('power follows from registers and intervals, after the multiplier', async (t) => {
  const meters = [meterAt('A', { multiplier: 10, unit: 'Wh' }), meterAt('B')];
  const { addRule, after } = await watchedMarina(t, { meters });
  await addRule({ durationMin: 3 });
  await addRule({ serial: 'B', durationMin: 20 });
  const quarter = { serial: 'B', ago: 15, minutes: 15, value: 15 };
  const registers = everyMinute('register', [0, 100, 200, 300]);
  assert.deepEqual(await after(0, quarter, ...registers), ['active']);
  assert.deepEqual(await after(10), ['active']);
  assert.deepEqual(await after(5, quarter, { register: 301 }), ['active', 'cleared']);
});

test("a site's power leaves out sub-meters, export and water, and names the largest load", async (t) => {
  const meters = [
    meterAt('A'),
    meterAt('A1', { parent: 'A' }),
    meterAt('B'),
    meterAt('PV', { direction: 'export' }),
    meterAt('W', { kind: 'water', unit: 'm3' }),
  ];
  const { addRule, after, alarms } = await watchedMarina(t, { meters });
  await addRule({ scopeType: 'site', durationMin: 2 });
  const loads = (powers) =>
    Object.entries(powers).flatMap(([serial, power]) =>
      everyMinute('power', [power, power, power], { serial }),
    );
  const water = everyMinute('register', [0, 50, 100], { serial: 'W' });
  assert.deepEqual(await after(0, ...loads({ A: 20, A1: 15, B: 30, PV: 40 }), ...water), []);
  assert.deepEqual(await after(3, ...loads({ A: 20, B: 31 })), ['active']);
  const [{ meterName, message }] = await alarms();
  assert.deepEqual([meterName, message], ['B', 'North Marina was at 51 kW, above 50 kW.']);
});

test('"below" needs a reading: a meter that has sent nothing is not at zero', async (t) => {
  const { addRule, after } = await watchedMarina(t);
  await addRule({ op: 'lt', threshold: 1 });
  assert.deepEqual(await after(0), []);
  assert.deepEqual(await after(0, { power: 0 }), ['active']);
});

test("consumption counts from the site's midnight, and clears at the next", async (t) => {
  const meters = [meterAt('A'), meterAt('B', { unit: 'Wh' })];
  const now = '2024-08-15T23:45:00+01:00';
  const { addRule, after, alarms } = await watchedMarina(t, { meters, now });
  await addRule({ metric: 'consumption', threshold: 10, durationMin: 2 });
  await addRule({ metric: 'consumption', threshold: 14, scopeType: 'site' });
  const yesterday = { ago: 24 * 60, minutes: 15, value: 500 };
  const inWh = { serial: 'B', ago: 5, minutes: 5, value: 2000 };
  assert.deepEqual(await after(0, yesterday, inWh, ...everyMinute('register', [0, 9, 11, 12])), []);
  assert.deepEqual(await after(1, { register: 13 }), ['active', 'active']);
  assert.deepEqual((await alarms()).map((alarm) => alarm.message).sort(), [
    'A at North Marina had used 13 kWh in the day, above 10 kWh.',
    'North Marina had used 15 kWh in the day, above 14 kWh.',
  ]);
  assert.deepEqual(await after(14, { register: 13 }, inWh), ['cleared', 'cleared']);
});

test('an offline rule counts its duration from when the meters went offline', async (t) => {
  const meters = [meterAt('A'), meterAt('B')];
  const { addRule, after, send, operator } = await watchedMarina(t, { meters });
  await send({ power: 1, ago: 3 }, { serial: 'B', power: 1 });
  const one = await addRule({ metric: 'offline', threshold: 0, durationMin: 5 });
  const both = await addRule({
    metric: 'offline',
    threshold: 1,
    durationMin: 5,
    scopeType: 'site',
  });
  const activeAfter = async (...step) => {
    await after(...step);
    const { items } = (await operator.get('/alarms?state=active')).body;
    return items.map((alarm) => alarm.ruleId).filter(Boolean);
  };
  assert.deepEqual(await activeAfter(16.9), []);
  assert.deepEqual(await activeAfter(0.1), [one.id]);
  assert.deepEqual(await activeAfter(3), [both.id, one.id]);
  assert.deepEqual(await activeAfter(1, { power: 1 }), []);
});
