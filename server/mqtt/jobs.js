import { repeat } from '../support/repeat.js';
import { Subscriber } from './subscriber.js';

const CONNECTION = {
  reconnectPeriod: 2000,
  reconnectOnConnackError: true,
  // A message kept for us while we were away would pass for a fresh one.
  clean: true,
  resubscribe: false,
};

export async function startMqttJobs(platform, { everyMs = 500, connection } = {}) {
  if (!platform.settings.mqttUrl) return () => {};
  const { default: mqtt } = await import('mqtt');
  const client = mqtt.connect(platform.settings.mqttUrl, { ...CONNECTION, ...connection });
  const subscriber = new Subscriber(platform, client);
  const stops = [
    repeat(platform, { name: 'MQTT subscriptions', everyMs }, () => subscriber.keepSubscribed()),
    repeat(platform, { name: 'MQTT readings', everyMs }, () => subscriber.store()),
  ];
  return async () => {
    await client.endAsync(true);
    await Promise.all(stops.map((stop) => stop()));
    await subscriber.store();
  };
}
