import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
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

const anySeries = fc
  .integer({ min: 1, max: 12 })
  .chain((length) =>
    fc.tuple(
      listOf(fc.double({ noNaN: true }), length),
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
