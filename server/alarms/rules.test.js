import assert from 'node:assert/strict';
import { test } from 'node:test';
import { meterAt } from '../testing/harbour.js';
import { marinaWith, watchedMarina } from '../testing/watchedMarina.js';

test('a rule is created, listed, replaced and deleted', async (t) => {
  const { operator, ruleFor } = await watchedMarina(t);
  const fields = await ruleFor({ name: '  High load ' });
  const { status, body: rule } = await operator.post('/alarm-rules', fields);
  assert.equal(status, 201);
  assert.deepEqual(rule, {
    ...fields,
    id: rule.id,
    name: 'High load',
    scopeName: 'A',
    meterUnit: 'kWh',
  });

  const path = `/alarm-rules/${rule.id}`;
  await operator.put(path, { ...rule, threshold: 12.5, enabled: false });
  assert.deepEqual((await operator.get('/alarm-rules')).body, {
    items: [{ ...rule, threshold: 12.5, enabled: false }],
    next: null,
  });
  assert.equal((await operator.delete(path)).status, 204);
  assert.equal((await operator.get(path)).status, 404);
  assert.equal((await operator.delete(path)).status, 404);
});

test('a rule outside the limits is refused with the reason, and nothing is saved', async (t) => {
  const { operator, ruleFor } = await watchedMarina(t);
  const refusals = [
    ...['abc', '5 0', '', null, true, [50], undefined].map((threshold) => ({ threshold })),
    ...[-1, 1441, 1.5, null].map((durationMin) => ({ durationMin })),
    ...['', '   ', 'x'.repeat(61), 'a\u0000b', {}].map((name) => ({ name })),
    { metric: 'voltage' },
    { op: 'eq' },
    { severity: 'dire' },
    { enabled: 'perhaps' },
  ];
  for (const change of refusals) {
    const { status, body } = await operator.post('/alarm-rules', await ruleFor(change));
    assert.equal(status, 400, JSON.stringify(change));
    assert.match(body.message, new RegExp(Object.keys(change)[0].replace('Min', '')));
  }
  assert.equal((await operator.post('/alarm-rules', [])).status, 400);
  assert.deepEqual((await operator.get('/alarm-rules')).body.items, []);

  const atLimits = await ruleFor({ name: '⚡🔌'.repeat(30), durationMin: 1440, toString: 1 });
  assert.equal((await operator.post('/alarm-rules', atLimits)).status, 201);
});

test("another organisation's rules, meters and alarms do not exist", async (t) => {
  const { setUp, addRule, ruleFor, after, alarms } = await watchedMarina(t);
  const rule = await addRule();
  await after(0, { power: 60 });
  const [alarm] = await alarms();
  const stranger = await (await setUp(marinaWith([meterAt('A')], 'other'))).operator();

  assert.equal((await stranger.post('/alarm-rules', await ruleFor())).status, 404);
  assert.equal((await stranger.put(`/alarm-rules/${rule.id}`, rule)).status, 404);
  assert.equal((await stranger.delete(`/alarm-rules/${rule.id}`)).status, 404);
  assert.equal((await stranger.post(`/alarms/${alarm.id}/acknowledge`)).status, 404);
  assert.equal((await stranger.get(`/events?meterId=${alarm.meterId}`)).status, 404);
  for (const list of ['/alarms', '/alarm-rules', '/events', '/notices']) {
    assert.deepEqual((await stranger.get(list)).body.items, [], list);
  }
});

test('an edit keeps the alarm that still holds; switching off or deleting clears it', async (t) => {
  const { operator, addRule, after, alarms } = await watchedMarina(t);
  const rule = await addRule();
  const edit = (change) => operator.put(`/alarm-rules/${rule.id}`, { ...rule, ...change });
  assert.deepEqual(await after(0, { power: 60 }), ['active']);

  await edit({ threshold: 55, name: 'Renamed' });
  assert.deepEqual(await after(0), ['active']);
  assert.equal((await alarms())[0].name, 'Renamed');
  await edit({ threshold: 70 });
  assert.deepEqual(await after(0), ['cleared']);

  await edit({});
  assert.deepEqual(await after(1), ['active', 'cleared']);
  await edit({ enabled: false });
  assert.deepEqual(await after(0), ['cleared', 'cleared']);

  await edit({});
  await after(1);
  await operator.delete(`/alarm-rules/${rule.id}`);
  assert.deepEqual(await after(0), ['cleared', 'cleared', 'cleared']);
});

test('acknowledging records who did it, once, and lists the alarm after active ones', async (t) => {
  const { operator, addRule, after, alarms } = await watchedMarina(t);
  await addRule();
  await addRule({ name: 'Very high load', threshold: 80 });
  await after(0, { power: 60 });
  await after(1, { power: 90 });
  const [newer, older] = await alarms();

  const acknowledge = () => operator.post(`/alarms/${newer.id}/acknowledge`);
  assert.equal((await acknowledge()).body.acknowledgedBy, 'operator');
  assert.equal((await acknowledge()).body.state, 'acknowledged');
  assert.equal((await operator.get('/events?type=acknowledged')).body.items.length, 1);

  const first = (await operator.get('/alarms?state=open&limit=1')).body;
  const second = (await operator.get(`/alarms?state=open&limit=1&cursor=${first.next}`)).body;
  assert.deepEqual([first.items[0].id, second.items[0].id], [older.id, newer.id]);

  assert.deepEqual(await after(1, { power: 60 }), ['active', 'cleared']);
  assert.equal((await acknowledge()).status, 409);
  await operator.post('/alarms/acknowledge', { ids: [newer.id, older.id] });
  assert.deepEqual(await after(0), ['acknowledged', 'cleared']);
});
