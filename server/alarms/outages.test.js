import assert from 'node:assert/strict';
import { test } from 'node:test';
import { storeReadings } from '../metering/storeReadings.js';
import { MINUTE } from '../support/calendar.js';
import { meterAt } from '../testing/harbour.js';
import { watchedMarina } from '../testing/watchedMarina.js';

const stay = (tenant, more) => ({ occupancy: [{ tenant, from: '2024-01-01', ...more }] });
const behindGateway = (count) =>
  Array.from({ length: count }, (_, index) =>
    meterAt(`M${index}`, { gateway: 'GW-1', ...(index >= count - 3 && stay('ann')) }),
  );
const titles = (notices) => notices.map((notice) => notice.title);

test('a live meter that goes silent raises an outage with no rule, until it is back', async (t) => {
  const meters = [meterAt('A'), meterAt('B')];
  const { after, alarms, noticesOf, operator } = await watchedMarina(t, { meters });
  await after(0, { power: 1 });
  assert.deepEqual(await after(15, { serial: 'B', power: 1 }), []);
  assert.deepEqual(await after(0.01), ['active']);
  assert.equal((await alarms())[0].ruleId, null);
  await after(0.1);
  assert.deepEqual(await after(5), ['active']);
  const [{ title, body }, ...others] = await noticesOf(operator);
  assert.deepEqual([title, body], ['A is offline', 'North Marina: no readings since 13:00.']);
  assert.deepEqual(others, []);

  assert.deepEqual(await after(1, { power: 1 }), ['cleared']);
  const { items } = (await operator.get('/events')).body;
  assert.deepEqual(
    items.map((event) => event.type),
    ['recovered', 'outage'],
  );
});

test('a meter that is only a moment late makes no notice', async (t) => {
  const { after, noticesOf, operator } = await watchedMarina(t);
  await after(0, { power: 1 });
  await after(15.01);
  await after(0.03, { power: 1 });
  await after(1);
  assert.deepEqual(await noticesOf(operator), []);
});

test('a meter that reports each quarter hour, a little late, is out only once overdue', async (t) => {
  const { after } = await watchedMarina(t);
  for (const minutes of [0, 15, 15]) await after(minutes, { power: 1, ago: 2 });
  assert.deepEqual(await after(14.5), []);
  assert.deepEqual(await after(0.5, { power: 1, ago: 2 }), []);
  assert.deepEqual(await after(22), []);
  assert.deepEqual(await after(1), ['active']);
});

for (const [spread, minutes] of [
  ['some seconds', 0.75],
  ['ten minutes', 10],
]) {
  test(`200 meters that fall silent over ${spread} make one notice a person`, async (t) => {
    const meters = behindGateway(200);
    const { org, after, send, noticesOf, operator } = await watchedMarina(t, { meters });
    const [colleague, ann] = [await org.operator('colleague'), await org.tenant('ann')];
    const ago = (index) => minutes * (1 - index / 199);
    await send(...meters.map(({ serial }, index) => ({ serial, power: 1, ago: ago(index) })));
    await after(15 - minutes);
    for (let step = 0; step < 6; step += 1) await after(minutes / 5);
    assert.equal((await after(1)).length, 200);

    for (const person of [operator, colleague]) {
      assert.deepEqual(titles(await noticesOf(person)), ['200 meters offline at North Marina']);
    }
    assert.match(
      (await noticesOf(operator))[0].body,
      /M0 and 199 more, all behind the gateway GW-1/,
    );
    assert.deepEqual(titles(await noticesOf(ann)), ['3 meters offline at North Marina']);
  });
}

test('a later, separate outage has its own notice', async (t) => {
  const meters = [meterAt('A'), meterAt('B')];
  const { after, noticesOf, operator } = await watchedMarina(t, { meters });
  await after(0, { power: 1, ago: 10 }, { serial: 'B', power: 1 });
  for (const minutes of [5.1, 0.1, 10, 0.1]) await after(minutes);
  assert.deepEqual(titles(await noticesOf(operator)), ['B is offline', 'A is offline']);
});

test('tenants hear only of the meters they hold now, and never of rules', async (t) => {
  const meters = [meterAt('A', stay('bob', { to: '2024-06-30' })), meterAt('B', stay('ann'))];
  const { org, after, addRule, noticesOf } = await watchedMarina(t, { meters });
  const [ann, bob] = [await org.tenant('ann'), await org.tenant('bob')];
  await addRule({ serial: 'B' });
  await after(0, { power: 1 }, { serial: 'B', power: 60 });
  await after(16);
  await after(1);
  assert.deepEqual(await noticesOf(bob), []);
  const [notice, ...others] = await noticesOf(ann);
  assert.deepEqual([notice.title, others], ['B is offline', []]);
  assert.equal(notice.data.meterId, (await org.meter('B')).id);
});

test('imported history raises nothing, nor does history that a gateway sends', async (t) => {
  const meters = [meterAt('A'), meterAt('B')];
  const { platform, org, after } = await watchedMarina(t, { meters });
  const meter = await org.meter('A');
  await storeReadings(platform, [{ meter, at: platform.now() - MINUTE, register: 5 }]);
  assert.deepEqual(await after(0, { serial: 'B', register: 5, ago: 3000 }), []);
  assert.deepEqual(await after(60), []);
});

test("system health gives each gateway's status and lag, worst first", async (t) => {
  const gateways = { A: 'fine', B: 'partly', C: 'partly', D: 'down', E: 'new', F: undefined };
  const meters = Object.entries(gateways).map(([serial, gateway]) => meterAt(serial, { gateway }));
  const { send, operator } = await watchedMarina(t, { meters });
  const lags = Object.entries({ A: 0.5, B: 1, C: 20, D: 30 });
  await send(...lags.map(([serial, ago]) => ({ serial, ago, power: 1 })));
  const { items } = (await operator.get('/system-health')).body;
  assert.deepEqual(
    items.map((each) => [each.name, each.status, each.reportingCount, each.lagSeconds]),
    [
      ['down', 'offline', 0, 1800],
      ['partly', 'degraded', 1, 60],
      ['new', 'waiting', 0, null],
      ['fine', 'online', 1, 30],
    ],
  );
});
