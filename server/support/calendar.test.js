import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { calendarOf, dateOfDay, daysOfPeriod, shiftPeriod, weekdayOfDay } from './calendar.js';

// Among them: half-hour changes, 45-minute offsets, and clocks that change at midnight.
const ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Chatham',
];

const nearClockChange = fc
  .record({
    zone: fc.constantFrom(...ZONES),
    after: fc.integer({ min: Date.UTC(2010, 0), max: Date.UTC(2030, 0) }),
    minutesOff: fc.integer({ min: -1800, max: 1800 }),
  })
  .map(({ zone, after, minutesOff }) => {
    const start = Temporal.Instant.fromEpochMilliseconds(after).toZonedDateTimeISO(zone);
    return (start.getTimeZoneTransition('next') ?? start).add({ minutes: minutesOff });
  });

test("a zone's calendar agrees with Temporal around clock changes", () => {
  fc.assert(
    fc.property(nearClockChange, (zoned) => {
      const calendar = calendarOf(zoned.timeZoneId);
      const instant = zoned.epochMilliseconds;
      const day = calendar.dayOf(instant);
      const iso = zoned.toString({ timeZoneName: 'never', smallestUnit: 'second' });
      assert.equal(calendar.isoAt(instant), iso);
      assert.equal(calendar.clockAt(instant), iso.slice(11, 16));
      assert.equal(dateOfDay(day), iso.slice(0, 10));
      assert.equal(weekdayOfDay(day), zoned.dayOfWeek);
      assert.equal(calendar.slotsIn(day), zoned.hoursInDay * 4);
    }),
    { seed: 7, numRuns: 500 },
  );
});

test('periods step across years and know their length', () => {
  assert.equal(shiftPeriod('2024-01', -1), '2023-12');
  const { firstDay, endDay } = daysOfPeriod('2024-02');
  assert.equal(endDay - firstDay, 29);
});
