import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, toIso } from '../support/calendar.js';
import { meteredSite } from './testing/meteredSite.js';

const START = Date.parse('2024-01-01T00:00:00Z');
const hourly = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

// The hours at which the register is read, and which of the first four days are estimated.
const CASES = [
  ['a meter read daily has no estimates', [0, 24, 48, 72, 96], []],
  ['nor has it after only two reads', [0, 24], []],
  ['a daily meter that misses its second read has a gap', [0, 48, 72, 96], [1, 2]],
  ['a daily meter that misses its third read has a gap', [0, 24, 72, 96], [2, 3]],
  ['an hourly meter that is silent for its first day has a gap', [0, ...hourly(24, 27)], [1]],
  ['so has one that is silent for each of its first two', [0, 24, ...hourly(48, 51)], [1, 2]],
];

for (const [name, hours, estimatedDays] of CASES) {
  test(name, async (t) => {
    const reads = hours.map((hour) => ({ at: toIso(START + hour * HOUR), register: hour }));
    const arrivals = {
      together: [reads],
      forwards: reads.map((read) => [read]),
      backwards: reads.map((read) => [read]).reverse(),
    };
    const meters = Object.keys(arrivals).map((serial) => ({ serial }));
    const { send, use } = await meteredSite(t, { meters });
    for (const [serial, batches] of Object.entries(arrivals)) {
      for (const batch of batches) await send(batch.map((read) => ({ ...read, serial })));
      const { total, items } = await use('2024-01-01', '2024-01-04', { serial, interval: 'day' });
      const days = items.flatMap(({ estimated }, index) => (estimated ? index + 1 : []));
      assert.deepEqual([total, days], [hours.at(-1), estimatedDays], serial);
    }
  });
}
