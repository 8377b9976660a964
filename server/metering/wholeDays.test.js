import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billingSite, meter } from '../billing/testing/billingSite.js';
import { daysOfPeriod, HOUR } from '../support/calendar.js';
import { loadDays } from './meterDays.js';
import { loadWholeDays } from './wholeDays.js';

const essentialsOf = (rows) => ({
  days: rows.map(({ day, total, flags, knownSlots, values, slotFlags }) => {
    return { day, total, flags, knownSlots, values: [...values], slotFlags: [...slotFlags] };
  }),
  opening: rows.find((row) => row.opening !== null)?.opening,
  closing: rows.findLast((row) => row.closing !== null)?.closing,
});

test("joined days are metering's own, in any zone and whatever a meter sends", async () => {
  const site = await billingSite({
    timeZone: 'Europe/London',
    meters: ['E-1', 'E-2', 'E-3', 'E-4'].map((serial) => meter(serial, [])),
  });
  await site.change({
    sites: [{ ref: 'south', name: 'South Quay', type: 'marina', timeZone: 'America/Chicago' }],
    meters: [meter('E-5', [], { site: 'south' })],
  });
  const uses = Array.from({ length: 40 * 24 }, (_, hour) => (hour % 7) * 1.234567);
  await site.intervals('E-1', '2024-02-25T00:00Z', 60, uses);
  await site.registers('E-2', '2024-02-27T05:07Z', [5, 80, 3, 9, 20, 64.5, 99], 150 * HOUR);
  await site.daily('E-3', '2024-03-01', [4, 0, null, 6e6]);
  await site.registers('E-3', '2024-03-08T12:00Z', [100, 110, 130.25, 131]);
  await site.daily('E-3', '2024-03-20', [7]);
  await (await site.senderAt('south')).intervals('E-5', '2024-02-25T00:00Z', 60, uses);

  const { db, estates } = site.platform;
  const { meters } = await estates.get(site.org.orgId);
  const { firstDay, endDay } = daysOfPeriod('2024-03');
  const loaded = async (load) =>
    [...(await load(db, [...meters.values()], firstDay, endDay)).values()].map(essentialsOf);
  const joined = await loaded(loadWholeDays);
  assert.deepEqual(
    joined.map(({ days }) => days.length),
    [31, 31, 8, 0, 31],
  );
  assert.deepEqual(joined, await loaded(loadDays));
});
