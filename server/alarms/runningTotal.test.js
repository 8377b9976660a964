import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ownShares } from '../metering/totals.js';
import { RunningTotal } from './runningTotal.js';

test("after any changes on any tree of meters, it is the dashboard's total", () => {
  const parents = fc.array(fc.nat(), { minLength: 1, maxLength: 8 });
  const changes = fc.array(fc.tuple(fc.nat(), fc.option(fc.nat(500), { freq: 3 })), {
    size: 'medium',
  });
  const agrees = (choices, steps) => {
    const meters = [];
    for (const choice of choices) meters.push({ parent: meters[choice % (meters.length + 1)] });
    const total = new RunningTotal((meter) => meter.parent ?? null);
    for (const [choice, value] of steps) {
      const meter = Object.assign(meters[choice % meters.length], { value });
      total.set(meter, value);
      const shares = [...ownShares(meters, (each) => each.value).values()];
      assert.equal(total.value, shares.length > 0 ? shares.reduce((a, b) => a + b) : null);
    }
  };
  fc.assert(fc.property(parents, changes, agrees), { seed: 6 });
});
