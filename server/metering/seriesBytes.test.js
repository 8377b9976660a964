import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SLOT } from '../support/calendar.js';
import { LONGEST_INTERVAL } from './checkReading.js';
import { packSeries, unpackSeries } from './seriesBytes.js';

const milliseconds = fc.integer({ min: 0, max: LONGEST_INTERVAL });
const listOf = (item, length) => fc.array(item, { minLength: length, maxLength: length });

function columnOf(length) {
  const even = fc.tuple(milliseconds, milliseconds).map(([first, last]) => {
    const step = Math.trunc((last - first) / Math.max(1, length - 1));
    return Array.from({ length }, (_, index) => first + index * step);
  });
  return fc.oneof(even, listOf(milliseconds, length));
}

const thousandths = (limits) => fc.integer(limits).map((whole) => whole / 1000);
const VALUES = [
  fc.double({ noNaN: true }),
  thousandths(),
  thousandths({ min: 2 ** 31 - 10, max: 2 ** 31 + 1 }),
  fc.constantFrom(0, -0, 0.001, 0.0005),
];

const anySeries = fc
  .integer({ min: 1, max: 12 })
  .chain((length) =>
    fc.tuple(
      fc.oneof(...VALUES.map((value) => listOf(value, length))),
      fc.array(columnOf(length), { minLength: 1, maxLength: 2 }),
    ),
  );

test('a series comes back from its bytes exactly, evenly spaced or not', () => {
  const comesBack = ([values, columns]) => {
    const unpacked = unpackSeries(packSeries(values, columns), columns.length);
    assert.deepEqual(unpacked, [values, ...columns]);
  };
  fc.assert(fc.property(anySeries, comesBack), { seed: 3, numRuns: 1000 });
});

test('a day of values to three decimals takes four bytes each', () => {
  const times = Array.from({ length: 96 }, (_, slot) => slot * SLOT);
  const values = times.map((_, slot) => (1_234_567 + slot * 7) / 1000);
  assert.equal(packSeries(values, [times]).length, 1 + 96 * 4 + 8);
});
