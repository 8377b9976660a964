import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { Aedes } from 'aedes';
import { liveValueOf, loadStates } from '../metering/meterStates.js';
import { meteredSite, setupWith } from '../metering/testing/meteredSite.js';
import { MINUTE } from '../support/calendar.js';
import { eventually } from '../testing/eventually.js';
import { startMqttJobs } from './jobs.js';

async function startBroker(port = 0) {
  const broker = await Aedes.createBroker();
  const server = net.createServer(broker.handle).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const topics = new Set();
  broker.on('subscribe', (subscriptions) =>
    subscriptions.forEach(({ topic }) => topics.add(topic)),
  );
  return {
    port: server.address().port,
    hasSubscriber: (topic) => eventually(() => assert.ok(topics.has(topic))),
    publish(topic, message, retain = false) {
      const payload = typeof message === 'string' ? message : JSON.stringify(message);
      return new Promise((done) => broker.publish({ topic, payload, retain }, done));
    },
    stop: () => new Promise((done) => broker.close(() => server.close(done))),
  };
}

async function subscribedSite(t, sources, beforeConnecting) {
  const rig = { broker: await startBroker() };
  // Registered first, so that the subscriber stops before its database closes.
  t.after(() => rig.stop().then(() => rig.broker.stop()));
  const meters = Object.entries(sources).map(([serial, entry]) => ({ serial, ...entry }));
  const settings = { mqttUrl: `mqtt://127.0.0.1:${rig.broker.port}` };
  const site = await meteredSite(t, { meters, settings });
  await beforeConnecting?.(rig.broker, site.platform.now());
  rig.stop = await startMqttJobs(site.platform, {
    everyMs: 10,
    connection: { reconnectPeriod: 20 },
  });
  rig.latest = async (serial) => {
    const meter = await site.org.meter(serial);
    const state = (await loadStates(site.platform.db, site.org)).get(meter.id);
    return { ...state, live: liveValueOf(meter, state, site.platform.now()) };
  };
  rig.shows = (serial, register, live) =>
    eventually(async () => {
      const latest = await rig.latest(serial);
      assert.deepEqual([latest.register, latest.live], [register, live]);
    });
  return Object.assign(rig, site);
}

test('common meters feed the platform in their own formats and units', async (t) => {
  const { broker, shows, platform } = await subscribedSite(t, {
    three: { mqtt: { device: 'shelly-3em', topic: 'pro3em' } },
    solar: { direction: 'export', mqtt: { device: 'shelly-em', topic: 'proem', channel: 1 } },
    plug: { mqtt: { device: 'tasmota', topic: 'plug' } },
    second: { mqtt: { device: 'tasmota', topic: 'tele/duo/SENSOR', channel: 1 } },
    din: { mqtt: { device: 'zigbee2mqtt', topic: 'din rail' } },
    water: {
      kind: 'water',
      unit: 'm3',
      mqtt: { device: 'json', topic: 'z/water', register: { path: 'data.0.total', unit: 'l' } },
    },
  });
  await broker.hasSubscriber('z/water');
  const ts = platform.now() / 1000;
  const status = (params) => ({ method: 'NotifyStatus', params: { ts, ...params } });
  await broker.publish('pro3em/events/rpc', status({ 'em:0': { total_act_power: 2450.5 } }));
  await broker.publish('pro3em/events/rpc', status({ 'emdata:0': { total_act: 123456.78 } }));
  await broker.publish('proem/status/em1:1', { id: 1, act_power: -900 });
  await broker.publish('proem/status/em1data:1', {
    total_act_energy: 5,
    total_act_ret_energy: 7000,
  });
  await broker.publish('tele/plug/SENSOR', {
    Time: '2001-01-01T00:00:00',
    ENERGY: { Total: 3.2, Power: 60 },
  });
  await broker.publish('tele/duo/SENSOR', { ENERGY: { Total: 99, Power: [10, 20] } });
  await broker.publish('zigbee2mqtt/din rail', { energy: 41.5, power: 1200, voltage: 231 });
  await broker.publish('z/water', { data: [{ total: '1451' }] });

  await shows('three', 123.45678, 2.4505);
  await shows('solar', 7, 0.9);
  await shows('plug', 3.2, 0.06);
  await shows('second', null, 0.02);
  await shows('din', 41.5, 1.2);
  await shows('water', 1.451, null);
});

test('a retained message is never taken for a fresh one', async (t) => {
  const stamped = { device: 'json', topic: 'stamped', power: { path: 'w', unit: 'W' }, time: 't' };
  const { broker, latest, shows, platform } = await subscribedSite(
    t,
    {
      bare: { mqtt: { device: 'zigbee2mqtt', topic: 'bare' } },
      stamped: { mqtt: stamped },
      fresh: { mqtt: { device: 'zigbee2mqtt', topic: 'fresh' } },
    },
    async (early, now) => {
      await early.publish('zigbee2mqtt/bare', { energy: 1, power: 500 }, true);
      await early.publish('stamped', { w: 500, t: now - 60 * MINUTE }, true);
    },
  );
  await eventually(async () =>
    assert.equal((await latest('stamped')).lastSeenAt, platform.now() - 60 * MINUTE),
  );
  await broker.publish('zigbee2mqtt/fresh', { energy: 2, power: 100 }, true);
  await shows('fresh', 2, 0.1);
  assert.equal((await latest('stamped')).live, null);
  assert.equal((await latest('bare')).lastSeenAt, undefined);
});

test('it carries on through bad messages, a lost broker and a new meter', async (t) => {
  const rig = await subscribedSite(t, { M: { mqtt: { device: 'zigbee2mqtt', topic: 'm' } } });
  await rig.broker.hasSubscriber('zigbee2mqtt/m');
  await rig.broker.publish('zigbee2mqtt/m', 'online');
  await rig.broker.publish('zigbee2mqtt/m', 'online');
  await rig.broker.publish('zigbee2mqtt/m', { energy: 10, power: 0 });
  await rig.shows('M', 10, 0);
  assert.equal(rig.platform.logged.filter((line) => /meter M: .*not JSON/.test(line)).length, 1);

  await rig.broker.stop();
  rig.platform.clock.advance(10 * MINUTE);
  rig.broker = await startBroker(rig.broker.port);
  await rig.broker.hasSubscriber('zigbee2mqtt/m');
  await rig.broker.publish('zigbee2mqtt/m', { energy: 12.5, power: 0 });
  await rig.shows('M', 12.5, 0);
  assert.equal((await rig.use('2024-08-15')).total, 2.5);

  await rig.setUp(setupWith([{ serial: 'N', mqtt: { device: 'tasmota', topic: 'n' } }]));
  await rig.broker.hasSubscriber('tele/n/SENSOR');
  await rig.broker.publish('tele/n/SENSOR', { ENERGY: { Total: [1, 2], Power: [100, 200] } });
  await rig.shows('N', 3, 0.3);
});
