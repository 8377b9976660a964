import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { roundProduct, roundTo } from './money.js';

const decimal = fc
  .tuple(fc.oneof(fc.integer({ min: -2000, max: 2000 }), fc.maxSafeInteger()), fc.nat(8))
  .map(([digits, places]) => Number(`${digits}e-${places}`));

test('a rounded product is the one that decimal arithmetic gives', () => {
  const factorsAndDecimals = [fc.array(decimal, { minLength: 1, maxLength: 5 }), fc.nat(4)];
  const agrees = (factors, decimals) => {
    const product = factors.reduce((all, factor) => all.times(factor), new Big(1));
    assert.equal(roundProduct(factors, decimals), roundTo(product, decimals));
  };
  fc.assert(fc.property(...factorsAndDecimals, agrees), { seed: 2024, numRuns: 20_000 });
});

test('every half cent rounds away from zero, whichever side of it binary arithmetic lands', () => {
  for (let odd = 1; odd < 20_000; odd += 2) {
    const away = (odd + 1) / 2 / 100;
    assert.equal(roundProduct([odd / 10, 0.05], 2), away);
    assert.equal(roundProduct([odd / 1000, -5], 2), -away);
  }
});
