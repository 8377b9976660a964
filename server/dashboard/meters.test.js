import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { applySetup } from '../estate/applySetup.js';
import { registers, setupWith } from '../metering/testing/meteredSite.js';
import { scratchFolder } from '../testing/scratchFiles.js';
import { liveSite, steady } from './testing/liveSite.js';

const serialsOf = ({ items }) => items.map((meter) => meter.serial);

test('search finds every word in a name, serial or tenant, and pages', async (t) => {
  const { read } = await liveSite(t, {
    meters: [
      { serial: 'E-10', name: 'Berth 10', occupancy: [{ tenant: 'a', from: '2024-01-01' }] },
      { serial: 'E-2', name: 'Berth 2' },
      { serial: 'E-1', name: 'Workshop' },
      { serial: 'W-7', name: 'Café 100%', kind: 'water', unit: 'm3' },
    ],
  });
  const found = async (text) => serialsOf(await read(`/meters?search=${encodeURIComponent(text)}`));
  assert.deepEqual(await found('berth'), ['E-2', 'E-10']);
  assert.deepEqual(await found(' w-7 '), ['W-7']);
  assert.deepEqual(await found('e-1'), ['E-1', 'E-10']);
  assert.deepEqual(await found('CAFE'), ['W-7']);
  assert.deepEqual(await found('%'), ['W-7']);
  assert.deepEqual(await found('tenant berth'), ['E-10']);
  assert.deepEqual(await found('berth cafe'), []);
  const first = await read('/meters?limit=2');
  const second = await read(`/meters?limit=2&cursor=${first.next}`);
  assert.deepEqual([first.total, serialsOf(second), second.next], [4, ['W-7', 'E-1'], null]);
});

test('a tenant sees their own meters, and nothing from outside their stay', async (t) => {
  const handedOver = [
    { tenant: 'a', from: '2024-01-01', to: '2024-08-15T11:55' },
    { tenant: 'b', from: '2024-08-15T11:55' },
  ];
  const { send, read, org, minutesAgo } = await liveSite(t, {
    meters: [
      { serial: 'M', occupancy: handedOver },
      { serial: 'Soon', occupancy: [{ tenant: 'a', from: '2024-09-01' }] },
    ],
  });
  const [left, arrived] = [await org.tenant('a'), await org.tenant('b')];
  const address = `/meters/${(await org.meter('M')).id}`;
  const liveOf = ({ status, liveValue, lastSeen }) => [status, liveValue, lastSeen];

  await send([{ at: minutesAgo(10), power: 4, register: 70 }]);
  assert.deepEqual(liveOf(await read(address, arrived)), ['offline', null, null]);
  await send([{ at: minutesAgo(1), power: 9 }]);
  const own = await read(address, arrived);
  assert.deepEqual(liveOf(own), ['online', 9, '2024-08-15T11:59:00+00:00']);
  for (const field of ['register', 'todayUse', 'gateway', 'concern']) assert.ok(!(field in own));

  const past = await read(address, left);
  assert.deepEqual(liveOf(past), ['offline', null, null]);
  assert.deepEqual([past.tenantId, past.stay.current], [left.user.tenantId, false]);
  assert.deepEqual(serialsOf(await read('/meters', left)), ['M']);
  for (const probe of ['search=tenant+b', 'status=online', 'attention=true']) {
    const { items } = await read(`/meters?${probe}&kind=electric`, left);
    assert.deepEqual(items, [], probe);
  }
  assert.equal((await left.get(`/meters/${(await org.meter('Soon')).id}`)).status, 404);
  assert.equal((await arrived.get(`${address}/activity`)).status, 403);
});

test("another organisation's meters and places are not found", async (t) => {
  const { org, setUp } = await liveSite(t);
  const organisation = { ref: 'other', name: 'Other', currency: 'EUR' };
  const outsider = await (await setUp({ ...setupWith([]), organisation })).operator();
  const { id, siteId, floor } = await org.meter('M');
  const places = [`/sites/${siteId}`, `/buildings/${floor.buildingId}`, `/floors/${floor.id}`];
  for (const address of [...places, `/meters/${id}`, `/meters/${id}/activity`]) {
    assert.equal((await outsider.get(address)).status, 404, address);
  }
});

test('the last 24 hours are mean rates, with gaps, estimates and events', async (t) => {
  const { send, read, org, minutesAgo } = await liveSite(t, {
    meters: [
      { serial: 'M', unit: 'Wh', multiplier: 2 },
      { serial: 'Water', kind: 'water', unit: 'l' },
      { serial: 'Clamp' },
    ],
  });
  const activityOf = async (serial) => read(`/meters/${(await org.meter(serial)).id}/activity`);
  const lastValues = ({ series }, count) => series.slice(-count).map(({ value }) => value);
  await send([
    { at: minutesAgo(300), register: 80_000 },
    ...registers([84_000, 84_000, 250, 500, 750], minutesAgo(60)),
    ...steady('Water', 5, minutesAgo(30), minutesAgo(15)),
    { serial: 'Clamp', at: minutesAgo(10), power: 2 },
    { serial: 'Clamp', at: minutesAgo(5), power: 4 },
  ]);
  const electric = await activityOf('M');
  assert.deepEqual([electric.unit, electric.series.length], ['kW', 96]);
  assert.equal(electric.series[0].start, '2024-08-14T12:00:00+00:00');
  assert.deepEqual(lastValues(electric, 21), [null, ...Array(16).fill(2), 0, 2, 2, 2]);
  assert.equal(electric.series.filter((point) => point.estimated).length, 16);
  assert.deepEqual(
    electric.events.map((event) => event.type),
    ['reset'],
  );

  const water = await activityOf('Water');
  assert.deepEqual([water.unit, ...lastValues(water, 3)], ['l/h', null, 20, null]);
  assert.deepEqual(lastValues(await activityOf('Clamp'), 2), [null, 3]);
});

test('a plan is for the organisation’s operators only, and cannot run script', async (t) => {
  const { org, platform, read, operator, nobody, setUp } = await liveSite(t);
  const address = `/floors/${(await org.meter('M')).floorId}`;
  assert.equal((await read(address)).planImageUrl, null);
  assert.equal((await operator.get(`${address}/plan`)).status, 404);

  const baseDir = await scratchFolder(t);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"></svg>';
  writeFileSync(path.join(baseDir, 'plan.svg'), svg);
  const plans = [{ building: 'Quay House', floor: 'Ground', image: 'plan.svg' }];
  const sites = [{ ref: 'quay', plans }];
  await applySetup(platform, { organisation: { ref: 'port' }, sites }, { baseDir });

  const plan = (await read(address)).planImageUrl.replace('/api', '');
  const { body, headers } = await operator.get(plan);
  assert.deepEqual([String(body), headers['content-type']], [svg, 'image/svg+xml']);
  assert.match(headers['content-security-policy'], /^sandbox; default-src 'none'/);
  assert.equal((await nobody.get(plan)).status, 401);
  assert.equal((await (await org.tenant('a')).get(plan)).status, 403);
  const other = await setUp({ organisation: { ref: 'other', name: 'Other', currency: 'EUR' } });
  assert.equal((await (await other.operator()).get(plan)).status, 404);
});
