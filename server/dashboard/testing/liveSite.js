import assert from 'node:assert/strict';
import { meteredSite } from '../../metering/testing/meteredSite.js';
import { MINUTE } from '../../support/calendar.js';

/** A metered site whose clock stands at noon UTC on Thursday 15 August 2024, unless `now` is given. */
export async function liveSite(t, options) {
  const site = await meteredSite(t, options);
  async function read(path = '/dashboard', as = site.operator) {
    const { status, body } = await as.get(path);
    assert.equal(status, 200, body.message);
    return body;
  }
  const minutesAgo = (minutes) => new Date(site.platform.now() - minutes * MINUTE).toISOString();
  return { ...site, read, minutesAgo };
}

/** Quarter hours of `value` each, from one instant until another. */
export function steady(serial, value, from, to) {
  const readings = [];
  for (let start = Date.parse(from); start < Date.parse(to); start += 15 * MINUTE) {
    readings.push({ serial, start: new Date(start).toISOString(), minutes: 15, value });
  }
  return readings;
}
