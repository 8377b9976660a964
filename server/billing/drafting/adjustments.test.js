import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  billingSite,
  energy,
  figures,
  fixed,
  kindsOf,
  meter,
  ok,
  refusal,
  stay,
  tariff,
  version,
} from '../testing/billingSite.js';

/** January published with 100 kWh on its 20th. */
async function afterJanuary(options) {
  const site = await billingSite(options);
  await site.daily('E-1', '2024-01-20', [100]);
  return { ...site, january: await site.close('2024-01') };
}

test('late use leaves January at 25.00 and is 2.00 once on the next bill', async () => {
  const site = await afterJanuary();
  await site.daily('E-1', '2024-01-21', [8]);
  const { description, note, amount } = (await site.billOf(await site.close('2024-02'))).lines.at(
    -1,
  );
  assert.deepEqual(
    [description, note, amount],
    ['Adjustment for January 2024: E-1', '108 kWh, where 100 had been billed', 2],
  );
  assert.equal((await site.billOf(site.january)).total, 25);
  assert.equal((await site.close('2024-03')).total, 0);

  await site.daily('E-1', '2024-01-21', [4]);
  assert.equal((await site.close('2024-04')).total, -1);
});

test("an adjustment is priced through the month's tiers and taxed at the month's rate", async () => {
  const tiers = [{ upTo: 104, price: 1 }, { price: 2 }];
  const site = await afterJanuary({
    tariffs: [
      tariff(
        version([{ type: 'tiered', tiers }], { taxRate: 0.05 }),
        version([fixed(10)], { from: '2024-02-01', taxRate: 0.2 }),
      ),
    ],
  });
  await site.daily('E-1', '2024-01-21', [8]);
  assert.deepEqual(figures(await site.billOf(await site.draft('2024-02'))), [
    [1, 10, 10],
    [1, 12, 12],
    [12, 0.05, 0.6],
    [10, 0.2, 2],
  ]);
});

const CHANGES = {
  multiplier: [{ meters: [{ serial: 'E-1', multiplier: 3 }] }, { ann: 50 }],
  price: [{ tariffs: [tariff(version([energy(0.2)]))] }, { ann: -5 }],
  'tax rate': [{ tariffs: [tariff(version([energy(0.25)], { taxRate: 0.2 }))] }, { ann: 5 }],
  'move out': [{ meters: [meter('E-1', [stay('ann', '2024-01-01', '2024-01-10')])] }, { ann: -25 }],
  'change of tenant': [
    {
      meters: [
        meter('E-1', [
          stay('ann', '2024-01-01', '2024-01-10'),
          stay('bob', '2024-01-11', '2024-01-31'),
        ]),
      ],
    },
    { ann: -25, bob: 25 },
  ],
  'correction of who stayed': [{ meters: [meter('E-1', [stay('cat')])] }, { ann: -25, cat: 25 }],
};

for (const [name, [change, totals]] of Object.entries(CHANGES)) {
  test(`a ${name} behind an approved month is adjusted once`, async () => {
    const site = await afterJanuary();
    await site.close('2024-02');
    await site.change(change);
    assert.deepEqual(await site.totalsOf(await site.close('2024-03')), totals);
    const april = await site.billsOf(await site.close('2024-04'));
    assert.deepEqual(
      april.flatMap((bill) => bill.lines).filter((line) => line.kind === 'adjustment'),
      [],
    );
  });
}

test('a tenant who has left gets a bill of only the adjustment', async () => {
  const site = await afterJanuary({
    meters: [meter('E-1', [stay('ann', '2024-01-01', '2024-01-31')])],
  });
  assert.equal((await site.close('2024-02')).billCount, 0);
  await site.daily('E-1', '2024-01-21', [8]);
  const bill = await site.billOf(await site.close('2024-03'));
  assert.deepEqual([bill.stays, bill.total, bill.comparison.period], [[], 2, '2024-01']);
});

test('the first Approve claims an adjustment, and other drafts that carried it are stale', async () => {
  const site = await afterJanuary();
  await site.daily('E-1', '2024-01-21', [8]);
  const [february, march] = [await site.draft('2024-02'), await site.draft('2024-03')];
  assert.deepEqual([february.total, march.total], [2, 2]);
  ok(await site.tryApprove(march));
  assert.equal((await site.reload(february)).stale, true);
  assert.equal(refusal(await site.tryApprove(february)), '409 stale_draft');
  const again = ok(await site.call(february, 'recalculate'));
  assert.deepEqual([again.stale, ok(await site.tryApprove(again)).total], [false, 0]);
});

test('of two drafts approved at once, only one bills the adjustment', async () => {
  const site = await afterJanuary();
  await site.daily('E-1', '2024-01-21', [8]);
  const drafts = [await site.draft('2024-02'), await site.draft('2024-03')];
  const answers = await Promise.all(drafts.map(site.tryApprove));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('a month that was never approved carries nothing, and nor does a later one', async () => {
  const site = await billingSite();
  await site.daily('E-1', '2024-01-20', [100]);
  await site.draft('2024-01');
  await site.close('2024-04');
  await site.daily('E-1', '2024-04-20', [40]);
  assert.equal((await site.close('2024-02')).total, 0);
  assert.equal((await site.close('2024-05')).total, 10);
});

test('a held bill, with its credit, is carried until it is billed', async () => {
  const site = await billingSite({ taxRate: 0.2 });
  const ann = await site.org.tenant('ann');
  await site.daily('E-1', '2024-01-20', [100]);
  const closeHeld = async (run) => {
    const { id } = await site.billOf(run);
    return site.publish(ok(await site.call(run, `bills/${id}/hold`)));
  };
  const draft = await site.draft('2024-01');
  const { id } = await site.billOf(draft);
  ok(
    await site.call(draft, `bills/${id}/entries`, {
      kind: 'credit',
      amount: 4,
      reason: 'Power cut',
    }),
  );
  const january = await closeHeld(draft);
  const held = await site.billOf(january);
  assert.deepEqual(
    [january.total, january.heldCount, held.status, held.number],
    [0, 1, 'held', null],
  );
  assert.equal((await ann.get(`/bills/${id}`)).status, 404);

  await closeHeld(await site.draft('2024-02'));
  assert.deepEqual(figures(await site.billOf(await site.close('2024-03'))).slice(1), [
    [1, 25, 25],
    [1, -4, -4],
    [25, 0.2, 5],
  ]);
  assert.equal((await site.close('2024-04')).total, 0);
});

test('time held out for want of a tariff blocks later drafts until it has one', async () => {
  const untariffed = { tenant: 'ann', from: '2024-01-01', to: '2024-01-31' };
  const site = await billingSite({ meters: [meter('E-1', [untariffed])] });
  await site.daily('E-1', '2024-01-20', [100]);
  for (const period of ['2024-01', '2024-02']) {
    const run = await site.draft(period);
    assert.equal(refusal(await site.tryApprove(run)), '409 blocked');
    await site.publish(ok(await site.call(run, `bills/${run.checks[0].billId}/hold`)));
  }
  assert.match(
    (await site.draft('2024-03')).checks[0].message,
    /^Carried from January 2024\. E-1 has no tariff/,
  );
  await site.change({ meters: [meter('E-1', [{ ...untariffed, tariff: 'standard' }])] });
  assert.equal((await site.close('2024-03')).total, 25);
});

test('a jump in late readings is checked before it is billed', async () => {
  const site = await afterJanuary();
  await site.daily('E-1', '2024-01-21', [90_000]);
  assert.deepEqual(kindsOf(await site.draft('2024-02')), ['jump', 'no_readings', 'large_change']);
});

test('unchanged history is not read again, whatever changes after it', async () => {
  const site = await afterJanuary();
  // Were January priced again, its missing days would show as a refund.
  await site.platform.db.deleteFrom('meterDays').execute();
  await site.change({
    tariffs: [tariff(version([energy(0.5)], { from: '2024-02-10' }))],
    meters: [meter('E-1', [stay('ann', '2024-01-01', '2024-02-14'), stay('bob', '2024-02-15')])],
  });
  await site.daily('E-1', '2024-02-20', [10]);
  assert.deepEqual(await site.totalsOf(await site.draft('2024-02')), { ann: 0, bob: 5 });
});
