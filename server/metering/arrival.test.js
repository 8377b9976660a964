import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../support/calendar.js';
import { loadDays } from './meterDays.js';
import { rebuildMeters } from './rebuildMeters.js';
import { storeReadings } from './storeReadings.js';
import { meteredSite } from './testing/meteredSite.js';
import { loadUseWithin } from './useWithin.js';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 60);
// The readings run over the day on which these clocks go forward.
const START = Date.parse('2024-03-28T21:00:00Z');
const END = Date.parse('2024-08-01T00:00:00Z');
const WRAPS_AT = 1000;

const pause = fc.oneof(
  fc.integer({ min: 1, max: 4 }),
  fc.constantFrom(15, 60, 180, 1440),
  fc.integer({ min: 5, max: 3000 }),
);
const rise = fc.integer({ min: 0, max: 90_000 }).map((thousandths) => thousandths / 1000);

/** Register reads that mostly climb, with false zeros, steps back, resets and wraps among them. */
const registerReads = fc
  .array(fc.tuple(pause, rise, fc.nat(14)), { maxLength: 35, size: 'max' })
  .map((moves) => {
    let [at, register] = [START, 800];
    return moves.map(([minutes, climb, fault]) => {
      at += minutes * MINUTE;
      register = fault === 0 ? climb / 100 : (register + climb) % WRAPS_AT;
      return { at, register: [register, 0, register / 2][fault] ?? register };
    });
  });

const intervalReads = fc.uniqueArray(
  fc.record({
    start: fc.nat(1500).map((step) => START + step * 5 * MINUTE),
    duration: fc.constantFrom(10, 15, 60, 1440, 4000).map((minutes) => minutes * MINUTE),
    value: fc.nat(1e9).map((part) => part / 1e8),
  }),
  { maxLength: 12, selector: ({ start, duration }) => `${start} ${duration}` },
);

const inAnyOrder = (readings) =>
  fc
    .tuple(fc.subarray(readings), fc.infiniteStream(fc.noBias(fc.nat(99))))
    .map(([repeats, draws]) => {
      const batches = Array.from({ length: 1 + (draws.next().value % 12) }, () => []);
      for (const reading of [...readings, ...repeats]) {
        const batch = batches[draws.next().value % batches.length];
        batch.splice(draws.next().value % (batch.length + 1), 0, reading);
      }
      return { readings, batches };
    });

async function spareMeters(t, count) {
  const swaps = [{ at: '2024-04-02T10:07:00Z', closing: 900, opening: 300 }];
  const extras = [{}, { wrapsAt: WRAPS_AT }, { swaps }];
  const meters = Array.from({ length: count }, (_, index) => ({
    serial: `M${index}`,
    ...extras[Math.floor(index / 2) % extras.length],
  }));
  const { platform, org } = await meteredSite(t, { meters, timeZone: 'Europe/Berlin' });
  let next = 0;
  const store = (meter, readings) =>
    storeReadings(
      platform,
      readings.map((reading) => ({ ...reading, meter })),
    );
  return { db: platform.db, store, take: () => org.meter(`M${next++}`) };
}

async function everythingOf(db, meter) {
  const days = (await loadDays(db, [meter], 0, 30_000)).get(meter.id);
  const events = db.selectFrom('events').select('at').where('meterId', '=', meter.id);
  return {
    days: days.map(({ meterId, slots, ...day }) => day),
    resets: await events.where('type', '=', 'reset').orderBy('at').execute(),
  };
}

test('any order, batching or repetition gives the same consumption as a rebuild', async (t) => {
  const { db, store, take } = await spareMeters(t, RUNS * 2);
  const arrivals = fc
    .tuple(registerReads, fc.oneof(fc.constant([]), intervalReads))
    .chain((kinds) => inAnyOrder(kinds.flat()));
  await fc.assert(
    fc.asyncProperty(arrivals, async ({ readings, batches }) => {
      const [tidy, untidy] = [await take(), await take()];
      await store(tidy, readings);
      for (const batch of batches) await store(untidy, batch);
      const expected = await everythingOf(db, tidy);
      assert.deepEqual(await everythingOf(db, untidy), expected);
      await db.transaction().execute((trx) => rebuildMeters(trx, [untidy]));
      assert.deepEqual(await everythingOf(db, untidy), expected);
    }),
    { seed: 31, numRuns: RUNS, endOnFailure: true },
  );
});

test("however time is cut, the parts add up to a climbing register's rise", async (t) => {
  const { db, store, take } = await spareMeters(t, RUNS * 6);
  const moves = fc.array(fc.tuple(pause, fc.nat(5e7)), { minLength: 1, maxLength: 20 });
  const cuts = fc.uniqueArray(fc.integer({ min: START, max: START + 6000 * MINUTE }));
  await fc.assert(
    fc.asyncProperty(moves, cuts, async (climbs, instants) => {
      let meter = await take();
      while (meter.swaps.length > 0) meter = await take();
      let [at, micro] = [START, 0];
      const reads = climbs.map(([minutes, climb]) => ({
        at: (at += minutes * MINUTE),
        register: (micro += climb) / 1e6,
      }));
      await store(meter, [{ at: START, register: 0 }, ...reads]);
      const edges = [START - 1, ...instants.sort((a, b) => a - b), END];
      const windows = edges.slice(1).map((to, index) => ({ meter, from: edges[index], to }));
      const rows = (await loadUseWithin(db, windows)).flat();
      assert.equal(
        rows.reduce((sum, row) => sum + row.total, 0),
        micro,
      );
      for (const { opening, closing, total } of rows) {
        assert.equal(Math.round((closing - opening) * 1e6), total);
      }
    }),
    { seed: 32, numRuns: RUNS, endOnFailure: true },
  );
});
