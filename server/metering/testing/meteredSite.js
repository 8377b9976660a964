import assert from 'node:assert/strict';
import { testApi } from '../../testing/testApi.js';

const PLACE = { site: 'quay', building: 'Quay House', floor: 'Ground' };

export const setupWith = (meters, timeZone = 'UTC') => ({
  organisation: { ref: 'port', name: 'Demo Port', currency: 'GBP' },
  sites: [
    { ref: 'quay', name: 'Quay', type: 'marina', timeZone },
    { ref: 'yard', name: 'Yard', type: 'building', timeZone },
  ],
  tenants: [
    { ref: 'a', name: 'Tenant A' },
    { ref: 'b', name: 'Tenant B' },
  ],
  meters: meters.map((meter) => ({ ...PLACE, kind: 'electric', unit: 'kWh', ...meter })),
});

/** A real server with one site's meters, and short ways to send and read their readings. */
export async function meteredSite(t, { meters = [{ serial: 'M' }], timeZone, ...options } = {}) {
  const api = await testApi(t, options);
  const org = await api.setUp(setupWith(meters, timeZone));
  const [operator, gateway] = [await org.operator(), await org.gateway('quay')];

  async function send(readings) {
    const withSerial = readings.map((reading) => ({ serial: 'M', ...reading }));
    const { status, body } = await gateway.post('/ingest', { readings: withSerial });
    assert.equal(status, 200, body.message);
    assert.deepEqual(body.rejected, []);
    return body;
  }

  async function use(
    from,
    to = from,
    { serial = 'M', interval = 'day', site, as = operator } = {},
  ) {
    const meter = await org.meter(serial);
    const subject = site ? `siteId=${meter.siteId}` : `meterId=${meter.id}`;
    const { status, body } = await as.get(
      `/readings?${subject}&interval=${interval}&from=${from}&to=${to}`,
    );
    assert.equal(status, 200, body.message);
    return body;
  }

  return { ...api, org, operator, gateway, send, use };
}

const timesFrom = (start, minutes) => (index) =>
  new Date(Date.parse(start) + index * minutes * 60_000).toISOString();

export const registers = (values, start = '2024-08-01T00:00:00Z', minutes = 15) =>
  values.map((register, index) => ({ at: timesFrom(start, minutes)(index), register }));

export const intervals = (values, start = '2024-08-01T00:00:00Z', minutes = 15) =>
  values.map((value, index) => ({ start: timesFrom(start, minutes)(index), minutes, value }));
