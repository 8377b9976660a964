import { problemWith } from '../metering/checkReading.js';
import { storeReadings } from '../metering/storeReadings.js';
import { chunksOf, groupBy } from '../support/collections.js';
import { DEVICES } from './devices.js';
import { readMessage } from './readMessage.js';

const LARGEST_MESSAGE = 256 * 1024;
// What is held while the database is away. Registers make up for any that are dropped beyond it.
const MOST_WAITING = 200_000;

/** Keeps an MQTT client subscribed to every meter's topics, and stores what they publish. */
export class Subscriber {
  #platform;
  #client;
  #estates = [];
  #metersByTopic = new Map();
  #subscribed = new Set();
  #waiting = [];
  #complaints = new Map();

  constructor(platform, client) {
    this.#platform = platform;
    this.#client = client;
    client.on('message', (topic, payload, { retain }) => this.#receive(topic, payload, retain));
    client.on('error', (error) => this.#complain('broker', error.message || error.code));
    client.on('offline', () => platform.log('MQTT broker: not connected; trying again'));
    client.on('connect', () => {
      this.#complaints.delete('broker');
      this.#subscribed = new Set();
      platform.log('MQTT broker: connected');
    });
  }

  /** A meter repeats its fault every few seconds, so each is logged once. */
  #complain(subject, problem) {
    if (this.#complaints.get(subject) === problem) return;
    this.#complaints.set(subject, problem);
    this.#platform.log(`MQTT ${subject}: ${problem}`);
  }

  #receive(topic, payload, retained) {
    if (payload.length === 0) return;
    const now = this.#platform.now();
    for (const { meter } of this.#metersByTopic.get(topic) ?? []) {
      const { reading, problem } = this.#read(meter, { topic, payload, retained }, now);
      if (problem) this.#complain(`meter ${meter.serial}`, problem);
      else if (reading && this.#waiting.length < MOST_WAITING) this.#waiting.push(reading);
    }
  }

  #read(meter, { payload, ...delivery }, now) {
    if (payload.length > LARGEST_MESSAGE) return { problem: 'a message is larger than 256 KiB' };
    try {
      const reading = readMessage(meter, { ...delivery, message: JSON.parse(payload) ?? {} }, now);
      return { reading, problem: reading && problemWith(reading, now) };
    } catch (error) {
      return { problem: error instanceof SyntaxError ? 'a message is not JSON' : error.message };
    }
  }

  async #followEstates() {
    const { db, estates } = this.#platform;
    const organisations = await db.selectFrom('organisations').select('id').execute();
    const current = await Promise.all(organisations.map(({ id }) => estates.get(id)));
    if (current.every((estate, index) => estate === this.#estates[index])) return;
    this.#estates = current;
    const feeds = current
      .flatMap((estate) => [...estate.meters.values()])
      .filter((meter) => meter.mqtt)
      .flatMap((meter) =>
        DEVICES[meter.mqtt.device].topics(meter.mqtt).map((topic) => ({ topic, meter })),
      );
    this.#metersByTopic = groupBy(feeds, ({ topic }) => topic);
  }

  async keepSubscribed() {
    await this.#followEstates();
    if (!this.#client.connected) return;
    const subscribed = this.#subscribed;
    const dropped = [...subscribed].filter((topic) => !this.#metersByTopic.has(topic));
    const added = [...this.#metersByTopic.keys()].filter((topic) => !subscribed.has(topic));
    if (dropped.length > 0) this.#client.unsubscribe(dropped, () => {});
    for (const topic of dropped) subscribed.delete(topic);
    for (const topic of added) subscribed.add(topic);
    for (const topics of chunksOf(added, 100)) {
      this.#client.subscribe(topics, { qos: 1 }, (error) => {
        if (error) this.#complain('subscription', error.message);
      });
    }
  }

  async store() {
    const readings = this.#waiting.slice();
    await storeReadings(this.#platform, readings, { live: true });
    this.#waiting.splice(0, readings.length);
  }
}
