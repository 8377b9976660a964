import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packSlots, unpackSlots } from './slots.js';

const VALUES = [fc.nat(), fc.integer({ min: 2 ** 31 - 200, max: 2 ** 31 }), fc.maxSafeNat()];

// Clocks have moved by as much as three hours.
const anyDay = fc
  .tuple(fc.integer({ min: 84, max: 108 }), fc.constantFrom(...VALUES))
  .chain(([count, value]) => {
    const length = { minLength: count, maxLength: count };
    return fc.record({ values: fc.array(value, length), slotFlags: fc.array(fc.nat(15), length) });
  });

test('slots come back exactly, whatever their size and wherever their bytes lie', () => {
  fc.assert(
    fc.property(anyDay, fc.nat(8), (day, offset) => {
      const slots = Buffer.concat([Buffer.alloc(offset), packSlots(day)]).subarray(offset);
      const { values, slotFlags } = unpackSlots({ slots });
      assert.deepEqual([[...values], [...slotFlags]], [day.values, day.slotFlags]);
    }),
    { seed: 41, numRuns: 300 },
  );
});

test('a day takes five bytes a slot, or nine once a value is too large', () => {
  const day = { values: Array(96).fill(2 ** 31 - 1), slotFlags: Array(96).fill(1) };
  assert.equal(packSlots(day).length, 96 * 5);
  day.values[95] += 1;
  assert.equal(packSlots(day).length, 96 * 9);
});
