import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { storeReadings } from '../metering/storeReadings.js';
import { MINUTE, SLOT } from '../support/calendar.js';
import { liveSite, steady } from './testing/liveSite.js';

const MIDNIGHT = '2024-08-15T00:00:00Z';
const NOON = '2024-08-15T12:00:00Z';
const untilNoon = (serial, value) => steady(serial, value, MIDNIGHT, NOON);
const totals = ({ liveKw, todayKwh }) => [liveKw, todayKwh];

test('totals are in kW and kWh whatever the unit, with each multiplier applied once', async (t) => {
  const { send, read } = await liveSite(t, {
    meters: [
      { serial: 'Wh', unit: 'Wh' },
      { serial: 'MWh', unit: 'MWh' },
      { serial: 'CT', multiplier: 40 },
    ],
  });
  await send([...untilNoon('Wh', 250), ...untilNoon('MWh', 0.001), ...untilNoon('CT', 0.05)]);
  const dashboard = await read();
  assert.deepEqual(totals(dashboard), [1 + 4 + 8, 12 + 48 + 96]);
  assert.deepEqual(dashboard.curve.today, Array(48).fill(13));
  assert.equal(dashboard.asOf, '2024-08-15T12:00:00+00:00');
  const { name, type, status } = dashboard.sites[0];
  assert.deepEqual(
    [name, type, status, ...totals(dashboard.sites[0])],
    ['Quay', 'marina', 'ok', 13, 156],
  );
});

test('export, water, gas and sub-meters add nothing to a total', async (t) => {
  const meters = [
    { serial: 'Main' },
    { serial: 'Shop', parent: 'Main' },
    { serial: 'Solar', direction: 'export' },
    { serial: 'Water', kind: 'water', unit: 'm3' },
    { serial: 'Gas', kind: 'gas', unit: 'kWh' },
  ];
  const { send, read } = await liveSite(t, { meters });
  await send(meters.flatMap(({ serial }) => untilNoon(serial, serial === 'Main' ? 2 : 1)));
  const dashboard = await read();
  assert.deepEqual(totals(dashboard), [8, 96]);
  assert.equal(dashboard.counts.counted, 2);
});

test("an offline meter's last power is not live, and is counted as missed", async (t) => {
  const { send, read, platform, minutesAgo } = await liveSite(t, {
    meters: [{ serial: 'A' }, { serial: 'B' }],
  });
  await send([
    { serial: 'A', at: minutesAgo(15), power: 5 },
    { serial: 'B', at: minutesAgo(1), power: 2 },
  ]);
  assert.equal((await read()).liveKw, 7);
  platform.clock.advance(1);
  const { liveKw, counts, newestReadingAt } = await read();
  assert.deepEqual([liveKw, counts.missed], [2, 1]);
  assert.equal(newestReadingAt, '2024-08-15T11:59:00+00:00');
});

test('sub-meters stand in for a parent from the moment it falls silent', async (t) => {
  const { send, read, use } = await liveSite(t, {
    meters: [{ serial: 'M' }, { serial: 'Shop', parent: 'M' }],
  });
  await send([...steady('M', 3, MIDNIGHT, '2024-08-15T06:00:00Z'), ...untilNoon('Shop', 1)]);
  const dashboard = await read();
  assert.deepEqual(totals(dashboard), [4, 24 * 3 + 24 * 1]);
  assert.equal(dashboard.todayKwh, (await use('2024-08-15', undefined, { site: true })).total);
});

test('a silent sub-meter is missed only where its parent does not cover it', async (t) => {
  const { send, read, org } = await liveSite(t, {
    meters: [{ serial: 'M' }, { serial: 'Shop', parent: 'M', floor: 'First' }],
  });
  await send(untilNoon('M', 3));
  const { missed, covered } = (await read()).counts;
  assert.deepEqual([missed, covered], [0, 1]);
  assert.equal((await read(`/floors/${(await org.meter('Shop')).floorId}`)).counts.missed, 1);
});

test('last week is counted to the same time of day, or to a slow meter’s last report', async (t) => {
  const { send, read, platform } = await liveSite(t, {
    meters: [{ serial: 'Slow' }, { serial: 'Dead' }],
  });
  const lastThursday = (serial) => steady(serial, 1, '2024-08-08T00:00Z', '2024-08-09T00:00Z');
  await send([...lastThursday('Slow'), ...lastThursday('Dead'), ...untilNoon('Slow', 2)]);
  platform.clock.advance(6 * MINUTE);
  const { todayKwh, lastWeekKwh, curve } = await read();
  assert.deepEqual([todayKwh, lastWeekKwh], [96, 48 + 48.4]);
  assert.deepEqual(curve.lastWeek, Array(96).fill(8));
});

test('the curve tells gaps and estimates from zero, and leaves out the slot still filling', async (t) => {
  const { send, read, platform } = await liveSite(t, { now: '2024-08-15T04:20:00Z' });
  const at = (time, register) => ({ at: `2024-08-15T${time}:00Z`, register });
  await send([at('00:15', 0), at('00:30', 0), at('00:45', 1), at('04:00', 14), at('04:15', 15)]);
  await send([at('04:20', 15.1)]);
  const { curve, lastWeekKwh } = await read();
  assert.deepEqual(curve.today, [null, 0, ...Array(15).fill(4)]);
  assert.deepEqual([curve.estimated[0], curve.estimated.at(-1)], [3, 15]);
  assert.equal(lastWeekKwh, null);

  platform.clock.set('2024-08-16T00:00:00Z');
  const nextDay = await read();
  assert.deepEqual(
    [nextDay.todayKwh, nextDay.curve.date, nextDay.curve.today],
    [0, '2024-08-16', []],
  );
});

for (const [name, now, slots, today, lastWeek] of [
  ['the day clocks go forward', '2024-03-31T11:00:00Z', 92, 11, 12],
  ['the week after they went forward', '2024-04-07T11:00:00Z', 96, 12, 11],
  ['the day clocks go back', '2024-10-27T12:00:00Z', 100, 13, 12],
  ['the week after they went back', '2024-11-03T12:00:00Z', 96, 12, 13],
]) {
  test(`noon is compared with noon on ${name}`, async (t) => {
    const { send, read, minutesAgo } = await liveSite(t, { now, timeZone: 'Europe/London' });
    await send(steady('M', 0.25, minutesAgo(8 * 24 * 60), now));
    const { todayKwh, lastWeekKwh, curve } = await read();
    assert.deepEqual([todayKwh, lastWeekKwh], [today, lastWeek]);
    assert.deepEqual([curve.times.length, curve.lastWeek.length], [slots, slots]);
    assert.equal(curve.times[curve.today.length], '12:00');
    const skipped = curve.times.filter((_, slot) => curve.lastWeek[slot] === null);
    assert.deepEqual(skipped, lastWeek === 11 ? ['01:00', '01:15', '01:30', '01:45'] : []);
  });
}

test('each site has its own today, while the curve adds what was drawn at one moment', async (t) => {
  const { send, read, org, setUp } = await liveSite(t, {
    meters: [{ serial: 'A' }, { serial: 'B' }, { serial: 'Far', site: 'yard' }],
  });
  await setUp({
    organisation: { ref: 'port' },
    sites: [{ ref: 'yard', timeZone: 'America/Denver' }],
  });
  const nineDays = (serial) => steady(serial, 1, '2024-08-07T00:00:00Z', NOON);
  await send(nineDays('A'));
  await (await org.gateway('yard')).post('/ingest', { readings: nineDays('Far') });
  const { todayKwh, lastWeekKwh, curve } = await read();
  assert.deepEqual([todayKwh, lastWeekKwh, curve.timeZone], [48 + 24, 48 + 24, 'UTC']);
  assert.deepEqual([curve.today, curve.lastWeek], [Array(48).fill(8), Array(96).fill(8)]);
  const far = await read(`/sites/${(await org.meter('Far')).siteId}`);
  assert.deepEqual([far.asOf, far.curve.today.length], ['2024-08-15T06:00:00-06:00', 24]);
});

test('every level adds up to the one above, and the site to its readings', async (t) => {
  const places = ['A/1', 'A/2', 'B/1', 'A/2', 'B/2', 'B/1'].map((place) => place.split('/'));
  const parents = [null, 'M0', 'M1', 'M1', 'M0', null];
  const meters = places.map(([building, floor], index) => ({
    ...{ serial: `M${index}`, building, floor },
    ...(parents[index] && { parent: parents[index] }),
    multiplier: [1, 2.5, 40][index % 3],
  }));
  const { read, org, platform, use } = await liveSite(t, { meters });
  const { siteId } = await org.meter('M0');
  const micro = (value) => Math.round(value * 1e6);
  function assertAddsUp(whole, parts) {
    for (const key of ['liveKw', 'todayKwh']) {
      const sum = parts.reduce((total, part) => total + micro(part[key]), 0);
      assert.equal(sum, micro(whole[key]), key);
    }
  }
  const reading = fc.record({
    meter: fc.nat(meters.length - 1),
    slotsAgo: fc.integer({ min: 1, max: 4 }),
    minutes: fc.constantFrom(5, 15),
    wh: fc.nat(5000),
  });
  const property = fc.asyncProperty(fc.array(reading, { minLength: 8 }), async (readings) => {
    const now = platform.clock.advance(2 * SLOT);
    const estate = await org.estate();
    const stored = readings.map(({ meter, slotsAgo, minutes, wh }) => ({
      meter: estate.metersBySerial.get(`M${meter}`),
      ...{ start: now - slotsAgo * SLOT, duration: minutes * MINUTE, value: wh / 1000 },
    }));
    await storeReadings(platform, stored);
    const dashboard = await read();
    const site = await read(`/sites/${siteId}`);
    assertAddsUp(dashboard, dashboard.sites);
    assertAddsUp(dashboard, site.buildings);
    for (const building of site.buildings) {
      const { floors } = await read(`/buildings/${building.id}`);
      assertAddsUp(building, floors);
      for (const floor of floors) {
        const shares = (await read(`/floors/${floor.id}`)).meters.map((meter) => meter.share);
        assertAddsUp(floor, shares);
      }
    }
    const { total } = await use('2024-08-15', undefined, { serial: 'M0', site: true });
    assert.ok(Math.abs(site.todayKwh - total) < 1e-5, `${site.todayKwh} is not ${total}`);
  });
  await fc.assert(property, { seed: 3, numRuns: 15, endOnFailure: true });
});
