import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../support/calendar.js';
import { testApi } from '../testing/testApi.js';
import { DEMO_REF, DEMO_TENANT_REF } from './demoDocument.js';
import { seedDemo } from './seedDemo.js';

const statusesOf = async (operator) =>
  (await operator.get('/billing-runs')).body.items.map(
    ({ period, status }) => `${period} ${status}`,
  );

test('the demo is live, billed up to last month, and catches up after time away', async (t) => {
  const { platform, setUp } = await testApi(t);
  await seedDemo(platform, { months: 2 });
  const org = await setUp({ organisation: { ref: DEMO_REF } });
  const [operator, tenant] = [await org.operator('viewer'), await org.tenant(DEMO_TENANT_REF)];

  const { body: dashboard } = await operator.get('/dashboard');
  assert.deepEqual(dashboard.sites.map((site) => site.type).sort(), ['building', 'mall', 'marina']);
  assert.ok(dashboard.sites.every((site) => site.liveKw > 0 && site.todayKwh > 0));
  assert.deepEqual(await statusesOf(operator), ['2024-07 draft', '2024-06 sent']);
  assert.equal((await tenant.get('/bills')).body.items.length, 1);

  platform.clock.advance(20 * DAY);
  await seedDemo(platform);
  assert.deepEqual(await statusesOf(operator), ['2024-08 draft', '2024-07 sent', '2024-06 sent']);
  const { id } = await org.meter('MAL-E-002');
  const { body } = await operator.get(
    `/readings?meterId=${id}&interval=day&from=2024-08-01&to=2024-08-31`,
  );
  assert.ok(body.items.every(({ value, estimated }) => value > 0 && !estimated));
});

test('the demo refuses a database that holds a real organisation', async (t) => {
  const { platform, setUp } = await testApi(t);
  await setUp({ organisation: { ref: 'demo', name: 'Demolition Works', currency: 'GBP' } });
  await assert.rejects(seedDemo(platform), /real organisation/);
});
