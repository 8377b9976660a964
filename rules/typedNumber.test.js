import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseTypedNumber, typedNumber } from './typedNumber.js';

test('a point or a comma marks the decimals', () => {
  const cents = fc.integer({ min: -1e11, max: 1e11 });
  const readsBack = fc.property(cents, fc.constantFrom('.', ','), (amount, mark) => {
    const typed = ` ${(amount / 100).toFixed(2).replace('.', mark)} `;
    return parseTypedNumber(typed) === amount / 100;
  });
  fc.assert(readsBack, { seed: 1 });
});

test('anything else is not a number', () => {
  const texts = ['abc', '5 0', '', '-', '.', '1e3', '0x10', 'Infinity', '1,234.5', '9'.repeat(400)];
  for (const text of texts) assert.equal(parseTypedNumber(text), NaN, text);
});

test('"1,500" is read only where a comma is the usual decimal mark', () => {
  assert.equal(parseTypedNumber('1,500', false), NaN);
  assert.equal(parseTypedNumber('1,500', true), 1.5);
  assert.equal(parseTypedNumber('0,500', false), 0.5);
});

test('the schema casts as strictly, and takes blank text as absent', () => {
  const schema = typedNumber('Not a number.');
  assert.equal(schema.validateSync('12,5'), 12.5);
  assert.equal(schema.validateSync(50), 50);
  assert.equal(schema.validateSync(' '), undefined);
  assert.throws(() => schema.validateSync('5 0'), /Not a number/);
});
