import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEvaluator } from '../alarms/jobs.js';
import { registers } from '../metering/testing/meteredSite.js';
import { MINUTE } from '../support/calendar.js';
import { testApi } from '../testing/testApi.js';
import { liveSite } from './testing/liveSite.js';

const METERS = ['A', 'B', 'C', 'D', 'E'].map((serial) => ({ serial }));
const healthOf = ({ name, status, reason }) => [name, status, reason];
const reasonsOf = (meters) => meters.map(({ serial, reason }) => `${serial}: ${reason}`);

test('an organisation with no sites has an empty dashboard', async (t) => {
  const { setUp } = await testApi(t);
  const org = await setUp({ organisation: { ref: 'new', name: 'New', currency: 'GBP' } });
  const { body } = await (await org.operator()).get('/dashboard');
  assert.deepEqual([body.sites, body.liveKw, body.todayKwh, body.attention], [[], 0, 0, []]);
});

test('sites come worst first, each with its reason', async (t) => {
  const { send, read, minutesAgo, org, platform } = await liveSite(t, {
    meters: [...METERS.slice(0, 3), { serial: 'Y', site: 'yard' }],
  });
  const sites = async () => (await read()).sites.map(healthOf);
  await send(['A', 'B', 'C'].map((serial, n) => ({ serial, at: minutesAgo(n * 5), power: 1 })));
  assert.deepEqual(await sites(), [
    ['Yard', 'fault', '1 meter offline'],
    ['Quay', 'ok', '3 meters online'],
  ]);
  platform.clock.advance(11 * MINUTE);
  const readings = [{ serial: 'Y', at: minutesAgo(0), power: 1 }];
  await (await org.gateway('yard')).post('/ingest', { readings });
  assert.deepEqual(await sites(), [
    ['Quay', 'warning', '2 meters offline'],
    ['Yard', 'ok', '1 meter online'],
  ]);
  platform.clock.advance(5 * MINUTE);
  assert.deepEqual((await sites())[0], ['Quay', 'fault', 'All 3 meters offline']);
});

test('what needs attention is ranked, and follows alarms as they change', async (t) => {
  const { send, read, minutesAgo, org, operator, platform } = await liveSite(t, { meters: METERS });
  const judgeAlarms = createEvaluator(platform);
  async function watch(serial, name, severity) {
    const scope = { scopeType: 'meter', scopeId: (await org.meter(serial)).id };
    const condition = { metric: 'power', op: 'gt', threshold: 50, durationMin: 0 };
    await operator.post('/alarm-rules', { name, severity, enabled: true, ...scope, ...condition });
  }
  await watch('A', 'High load', 'warning');
  await watch('B', 'Overload', 'critical');
  await send([
    ...['A', 'B', 'E'].map((serial) => ({ serial, at: minutesAgo(1), power: 80 })),
    { serial: 'C', at: minutesAgo(20), power: 1 },
  ]);
  assert.equal((await read()).counts.alarms, 0);
  await judgeAlarms();

  const dashboard = await read();
  assert.deepEqual(healthOf(dashboard.sites[0]), [
    'Quay',
    'fault',
    '1 critical alarm, 2 meters offline, 1 other alarm',
  ]);
  const ranked = ['B: Overload', 'C: Offline', 'A: High load', 'D: No readings yet'];
  assert.deepEqual(reasonsOf(dashboard.attention), ranked.slice(0, 3));
  assert.deepEqual(reasonsOf((await read('/meters?attention=true')).items), ranked);
  assert.equal(dashboard.counts.attention, 4);
  const { id, status } = dashboard.attention[0];
  assert.equal(status, 'alarm');

  const [alarm] = (await read(`/meters/${id}/activity`)).alarms;
  await operator.post(`/alarms/${alarm.id}/acknowledge`);
  assert.equal((await read()).attention[0].concern.acknowledged, true);
  await send([{ serial: 'B', at: minutesAgo(0), power: 1 }]);
  await judgeAlarms();
  assert.equal((await read(`/meters/${id}`)).status, 'online');
  assert.equal((await read()).sites[0].status, 'warning');
});

test('a register that stays fallen needs attention, and one false zero does not', async (t) => {
  const { send, read, minutesAgo } = await liveSite(t, { meters: METERS.slice(0, 2) });
  const of = (serial, values) => registers(values, minutesAgo(45)).map((r) => ({ ...r, serial }));
  await send([...of('A', [100, 105, 60, 61]), ...of('B', [100, 105, 106, 0])]);
  const { attention, sites } = await read();
  assert.deepEqual(reasonsOf(attention), ['A: Register fell']);
  assert.deepEqual(healthOf(sites[0]), ['Quay', 'warning', '1 register fell']);
});
