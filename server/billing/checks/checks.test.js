import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SLOT } from '../../support/calendar.js';
import {
  billingSite,
  energy,
  kindsOf,
  meter,
  ok,
  refusal,
  stay,
  tariff,
  version,
} from '../testing/billingSite.js';

const JUNE = '2024-06';
const [MAY_1, JUNE_1] = ['2024-05-01', '2024-06-01'];
const month = (value, changes) => Object.assign(Array(30).fill(value), changes);
const climbing = (valueOn) => Array.from({ length: 33 }, (_, day) => valueOn(day - 2));
const reads = (valueOn) => (site) => site.registers('E-1', '2024-05-30T00:00Z', climbing(valueOn));
const hourly = (valueAt) => (site) =>
  site.intervals(
    'E-1',
    `${JUNE_1}T00:00Z`,
    60,
    Array.from({ length: 720 }, (_, hour) => valueAt(hour)),
  );
const afterMay = (inMay, inJune) => (site) =>
  site.daily('E-1', MAY_1, [...Array(31).fill(inMay), ...month(inJune)]);

const FINDINGS = [
  ['steady use', afterMay(10, 12), []],
  [
    'a machine that switches between standby and full load',
    hourly((hour) => (hour % 24 === 9 ? 80 : 0.1)),
    [],
  ],
  ['a berth used on one weekend', hourly((hour) => (hour >= 48 && hour < 96 ? 3 : 0)), []],
  ['a small meter that triples', afterMay(0.2, 0.6), []],
  ['no readings', () => {}, ['no_readings'], /has no readings for 1 Jun to 30 Jun/],
  [
    'missing days',
    (site) => site.daily('E-1', JUNE_1, month(10, { 4: null, 5: null })),
    ['gap'],
    /for 2 days of/,
  ],
  [
    'a gap between reads',
    reads((day) => (day === 9 ? null : 100 + day * 10)),
    ['estimate'],
    /estimated/,
  ],
  ['no use', reads(() => 500), ['zero_use'], /measured nothing/],
  [
    'a reset',
    reads((day) => (day < 20 ? 900 + day * 10 : (day - 19) * 10)),
    ['reset'],
    /reset on 20 Jun/,
  ],
  [
    'a lasting fall',
    reads((day) => (day < 20 ? 900 : 400) + day * 10),
    ['fall', 'gap'],
    /since 21 Jun 00:00/,
  ],
  [
    'an unrecorded swap',
    reads((day) => (day < 20 ? 100 : 9000) + day * 10),
    ['jump'],
    /jumped by 8,910 kWh from 20 Jun/,
  ],
  ['a month at 100 times the last', afterMay(10, 1000), ['jump'], /jumped by 30,000 kWh/],
  [
    'use that doubles',
    afterMay(10, 20),
    ['large_change'],
    /600 kWh, where last month's rate would give 300 kWh/,
  ],
];

test('a stay is checked for each kind of doubt, and ordinary use raises none', async (t) => {
  for (const [name, feed, kinds, words] of FINDINGS) {
    await t.test(name, async () => {
      const site = await billingSite();
      await feed(site);
      const run = await site.draft(JUNE);
      assert.deepEqual(kindsOf(run), kinds);
      if (!words) return;
      const [{ message, severity, meterId, billId }] = run.checks;
      assert.match(message, words);
      assert.deepEqual(
        [severity, meterId, billId],
        ['warning', (await site.org.meter('E-1')).id, (await site.billOf(run)).id],
      );
    });
  }
});

test('recording a swap takes the jump away, and the bill shows both meters', async () => {
  const site = await billingSite();
  await site.registers('E-1', '2024-06-10T00:00Z', [100, 110, 9000, 9005], SLOT);
  assert.ok(kindsOf(await site.draft(JUNE)).includes('jump'));
  await site.change({
    meters: [{ serial: 'E-1', swaps: [{ at: '2024-06-10T00:20', closing: 110, opening: 9000 }] }],
  });
  const run = await site.draft(JUNE);
  const [{ used, opening, closing, swaps }] = (await site.billOf(run)).stays;
  assert.deepEqual(
    [kindsOf(run), used, opening, closing, swaps.length],
    [['gap'], 15, 100, 9005, 1],
  );
});

test('occupied time before a tariff begins is a blocker that no acknowledgement lifts', async () => {
  const site = await billingSite({
    tariffs: [tariff(version([energy(1)], { from: '2024-06-05' }))],
  });
  const run = await site.draft(JUNE);
  const [{ id, severity, message }] = run.checks;
  assert.deepEqual([severity, run.openBlockers], ['blocker', 1]);
  assert.match(message, /no tariff for 1 Jun to 4 Jun/);
  assert.equal(
    refusal(await site.call(run, 'acknowledge', { version: 1, checkIds: [id] })),
    '400 blocker',
  );
  assert.equal(refusal(await site.tryApprove(run)), '409 blocked');
});

test('vacant use is found unless the meter is paid for above or below', async () => {
  const meters = [
    meter('LEFT', [stay('ann', '2024-01-01', '2024-06-20')]),
    meter('SUPPLY', []),
    meter('SHOP', [stay('bob')], { parent: 'SUPPLY' }),
    meter('OVEN', [], { parent: 'SHOP' }),
  ];
  const site = await billingSite({ meters });
  for (const { serial } of meters) await site.daily(serial, JUNE_1, month(10));
  assert.deepEqual(
    (await site.draft(JUNE)).checks.map(({ message, billId }) => [message, billId]),
    [['LEFT measured 100 kWh while vacant (21 Jun to 30 Jun). Nobody is billed for it.', null]],
  );
});

test('sub-meters are set against their parent, after units and multipliers', async () => {
  const site = await billingSite({
    meters: [
      meter('MAIN', [], { multiplier: 10 }),
      meter('E-1', [stay('ann')], { parent: 'MAIN' }),
      meter('E-2', [stay('bob')], { parent: 'MAIN', unit: 'Wh' }),
    ],
  });
  await site.daily('E-1', JUNE_1, month(10));
  await site.daily('E-2', JUNE_1, month(10_000));
  for (const [main, kinds] of [
    [2.1, []],
    [1.5, ['sub_meters']],
    [3, ['sub_meters']],
  ]) {
    await site.daily('MAIN', JUNE_1, month(main));
    assert.deepEqual(kindsOf(await site.draft(JUNE)), kinds);
  }
});

test('a mistyped price is a large change, though use is the same', async () => {
  const site = await billingSite({
    tariffs: [tariff(version([energy(0.25)]), version([energy(25)], { from: JUNE_1 }))],
  });
  await afterMay(10, 10)(site);
  await site.close('2024-05');
  assert.match(
    (await site.draft(JUNE)).checks[0].message,
    /^New prices raise this bill by £7,425.00/,
  );
});

test("last month's rate is the same from its run as from its readings, late ones included", async () => {
  const site = await billingSite();
  await afterMay(10, 20)(site);
  const june = await site.draft(JUNE);
  const checksNow = async () => ok(await site.call(june, 'recalculate')).checks;
  await site.draft('2024-05');
  assert.deepEqual(kindsOf(june), ['large_change']);
  assert.deepEqual(await checksNow(), june.checks);
  await afterMay(20, 20)(site);
  assert.deepEqual(await checksNow(), []);
});

test('warnings are acknowledged by name, singly or by group, while they stay the same', async () => {
  const site = await billingSite({
    meters: ['ann', 'bob', 'cat'].map((tenant, index) => meter(`E-${index + 1}`, [stay(tenant)])),
  });
  await site.daily('E-1', JUNE_1, month(10, { 9: 9000 }));
  await site.daily('E-2', JUNE_1, [10]);
  await site.daily('E-3', JUNE_1, [10]);
  const run = await site.draft(JUNE);
  const acknowledge = (body) => site.call(run, 'acknowledge', { version: 1, ...body });
  const names = ({ checks }) => checks.map((check) => check.acknowledgedBy);
  assert.deepEqual(kindsOf(run), ['jump', 'gap', 'gap']);
  assert.equal(refusal(await site.call(run, 'approve', { version: 1 })), '409 unacknowledged');
  assert.equal(refusal(await acknowledge({ kind: 'jump' })), '400 one_by_one');
  assert.equal(refusal(await acknowledge({ checkIds: ['other'] })), '400 unknown_check');
  const checkIds = run.checks.map(({ id }) => id);
  assert.equal(refusal(await acknowledge({ checkIds })), '400 one_by_one');
  assert.equal(refusal(await acknowledge({})), '400 invalid');
  assert.equal(refusal(await acknowledge({ kind: 'gap', version: 7 })), '409 stale_version');
  assert.deepEqual(names(ok(await acknowledge({ kind: 'gap' }))), [null, 'operator', 'operator']);

  await site.daily('E-3', '2024-06-02', [10]);
  const again = ok(await site.call(run, 'recalculate'));
  assert.deepEqual([names(again), again.openWarnings], [[null, 'operator', null], 2]);

  const colleague = await site.org.operator('colleague');
  const approve = (checks) =>
    colleague.post(`/billing-runs/${run.id}/approve`, {
      version: 2,
      acknowledge: checks.map(({ id }) => id),
    });
  assert.equal(refusal(await approve(again.checks.slice(1))), '409 unacknowledged');
  assert.deepEqual(names(await site.reload(run)), names(again));
  assert.deepEqual(names(ok(await approve(again.checks))), ['colleague', 'operator', 'colleague']);
});
