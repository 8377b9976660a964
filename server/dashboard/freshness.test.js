import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { storeReadings } from '../metering/storeReadings.js';
import { openPlatform } from '../platform.js';
import { scratchFolder } from '../testing/scratchFiles.js';
import { liveSite, steady } from './testing/liveSite.js';

test('each answer has every reading acknowledged before it, however calls overlap', async (t) => {
  const meters = Array.from({ length: 12 }, (_, index) => ({ serial: `M${index}` }));
  const { send, read, minutesAgo } = await liveSite(t, { meters });
  let acknowledged = 0;
  await Promise.all(
    meters.map(async ({ serial }) => {
      await read();
      await send([{ serial, at: minutesAgo(0), power: 1 }]);
      const atLeast = (acknowledged += 1);
      assert.ok((await read()).liveKw >= atLeast);
    }),
  );
  assert.equal((await read()).liveKw, 12);
});

test('a reading stored through another connection to the database shows at once', async (t) => {
  const dataDir = await scratchFolder(t);
  const { read, platform, org } = await liveSite(t, { settings: { dataDir } });
  const other = await openPlatform(platform.settings, { now: platform.now });
  assert.equal((await read()).liveKw, 0);
  await storeReadings(other, [{ meter: await org.meter('M'), at: platform.now(), power: 3 }]);
  await other.close();
  assert.equal((await read()).liveKw, 3);
});

test('late readings, corrections and a changed multiplier all show at once', async (t) => {
  const { send, read, setUp } = await liveSite(t);
  const figures = async () => {
    const { todayKwh, lastWeekKwh } = await read();
    return [todayKwh, lastWeekKwh];
  };
  await send(steady('M', 1, '2024-08-15T11:00Z', '2024-08-15T12:00Z'));
  assert.deepEqual(await figures(), [4, null]);
  await send(steady('M', 2, '2024-08-08T11:00Z', '2024-08-08T12:00Z'));
  await send(steady('M', 3, '2024-08-15T11:00Z', '2024-08-15T11:15Z'));
  assert.deepEqual(await figures(), [6, 8]);
  await setUp({ organisation: { ref: 'port' }, meters: [{ serial: 'M', multiplier: 10 }] });
  assert.deepEqual(await figures(), [60, 80]);
});

test('an ingest prepares the figures only while someone is reading them', async (t) => {
  const { read, platform, send, minutesAgo } = await liveSite(t);
  const ingest = (power) => send([{ serial: 'M', at: minutesAgo(0), power }]);
  const { mock } = t.mock.method(platform.db, 'executeQuery');
  async function readsMeters(work) {
    mock.resetCalls();
    await work();
    return mock.calls.some((call) => call.arguments[0].sql.includes('meterStates'));
  }
  await read();
  assert.equal(await readsMeters(() => ingest(1)), true);
  assert.equal(await readsMeters(read), false);
  await ingest(2);
  assert.equal(await readsMeters(() => ingest(3)), false);
  assert.equal((await read()).liveKw, 3);
});

test('twenty busy sites fit in 10 KB gzipped', async (t) => {
  const { setUp, read, app, operator, platform, org } = await liveSite(t, { meters: [] });
  const refs = Array.from({ length: 20 }, (_, index) => `site-${index}`);
  await setUp({
    organisation: { ref: 'port' },
    sites: refs.map((ref) => ({ ref, name: `Centre ${ref}`, type: 'mall', timeZone: 'UTC' })),
    meters: refs.map((site) => ({
      ...{ serial: site, site, building: 'Hall', floor: 'Ground' },
      ...{ kind: 'electric', unit: 'kWh' },
    })),
  });
  const readings = [...(await org.estate()).meters.values()].flatMap((meter, index) =>
    ['08', '15'].flatMap((day) =>
      steady('', 0, `2024-08-${day}T00:00Z`, `2024-08-${day}T11:00Z`).map(({ start }, slot) => ({
        ...{ meter, start: Date.parse(start), duration: 900_000 },
        value: Math.sqrt(index + slot + Number(day)),
      })),
    ),
  );
  await storeReadings(platform, readings);
  const authorization = `Bearer ${await operator.currentToken()}`;
  const ask = (encoding) =>
    app.inject({ url: '/api/dashboard', headers: { authorization, 'accept-encoding': encoding } });
  const { rawPayload, headers } = await ask('br, gzip');
  assert.deepEqual([headers['content-encoding'], headers['cache-control']], ['gzip', 'no-store']);
  assert.ok(rawPayload.length < 10_000);
  assert.deepEqual(JSON.parse(gunzipSync(rawPayload)), await read());
  assert.equal((await ask('gzip;q=0')).headers['content-encoding'], undefined);
});
