import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatDateRange, formatDateTime, formatPeriod } from './formatDates.js';
import {
  formatChange,
  formatMoney,
  formatNumber,
  formatPrice,
  formatQuantity,
} from './formatNumbers.js';

test('money has two decimals, a price keeps its own, and zero has no sign', () => {
  assert.equal(formatMoney(5220.23, 'GBP'), '£5,220.23');
  assert.equal(formatMoney(-35, 'EUR'), '-€35.00');
  assert.equal(formatPrice(0.0002941667, 'GBP'), '£0.0002941667');
  assert.equal(formatMoney(-0.001, 'GBP'), '£0.00');
  assert.equal(formatPrice(0.06425, 'GBP'), '£0.06425');
});

test('a small quantity does not read as nothing, nor an unknown one as zero', () => {
  assert.equal(formatQuantity(20840.9, 'kWh'), '20,840.9 kWh');
  assert.equal(formatQuantity(0.004, 'm3'), '0.004 m³');
  assert.equal(formatQuantity(null, 'kW'), '–');
});

test('a change needs something to compare with', () => {
  assert.equal(formatChange(112, 100), '+12%');
  assert.equal(formatChange(99.9, 100), '0%');
  assert.equal(formatChange(5, 0), null);
});

test("dates are the site's, whatever the reader's zone", () => {
  assert.equal(formatDateTime('2026-01-01T00:15:00+13:00'), '1 Jan 2026, 00:15');
  assert.equal(formatPeriod('2019-03'), 'March 2019');
  assert.equal(formatDateRange('2025-12-30', '2026-01-02'), '30 Dec 2025 – 2 Jan 2026');
});

test('a number is rounded and grouped as Intl does it', () => {
  const halves = fc.nat().map((whole) => (whole * 10 + 5) / 1000);
  const sizes = fc.oneof(halves, fc.double({ min: 0, max: 1e15, noNaN: true }));
  fc.assert(
    fc.property(sizes, fc.nat(6), (size, maximumFractionDigits) => {
      const expected = size.toLocaleString('en', { maximumFractionDigits });
      assert.equal(formatNumber(size, maximumFractionDigits), expected);
    }),
    { numRuns: 2000 },
  );
});
