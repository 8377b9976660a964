import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import {
  billingSite,
  energy,
  figures,
  fixed,
  meter,
  ok,
  refusal,
  stay,
  tariff,
  version,
} from './testing/billingSite.js';

const JUNE = '2024-06';
const threeTenants = ['ann', 'bob', 'cat'].map((tenant, index) =>
  meter(`E-${index + 1}`, [stay(tenant)]),
);
const goodwill = { kind: 'credit', amount: 5, reason: 'Goodwill', taxRate: 0.2 };

test('a credit is taxed, survives recalculation, is added once a key, and can be removed', async () => {
  const site = await billingSite({ taxRate: 0.2 });
  await site.daily('E-1', '2024-06-01', [100]);
  const run = await site.draft(JUNE);
  const entries = `bills/${(await site.billOf(run)).id}/entries`;
  await site.daily('E-1', '2024-06-02', [100]);

  ok(await site.call(run, entries, { ...goodwill, key: 'k' }));
  const credited = ok(await site.call(run, entries, { ...goodwill, key: 'k' }));
  assert.deepEqual([credited.version, credited.total], [2, 24]);
  assert.equal(credited.history.at(-1).message, 'Added a credit of £5.00 for Tenant ann: Goodwill');
  assert.equal(refusal(await site.tryApprove(run)), '409 stale_version');

  const bill = await site.billOf(ok(await site.call(run, 'recalculate')));
  assert.deepEqual(figures(bill), [
    [200, 0.25, 50],
    [1, -5, -5],
    [45, 0.2, 9],
  ]);
  const remove = () =>
    site.operator.delete(`/billing-runs/${run.id}/${entries}/${bill.lines[1].entryId}`);
  assert.equal(ok(await remove()).total, 60);
  assert.equal((await remove()).status, 404);

  await site.publish(await site.reload(run));
  assert.equal(refusal(await site.call(run, entries, goodwill)), '409 wrong_status');
  assert.equal((await site.draft('2024-07')).total, 0);
});

test('a credit needs a sound amount and a reason', async () => {
  const site = await billingSite();
  const run = await site.draft(JUNE);
  const { id } = await site.billOf(run);
  for (const fault of [
    { amount: 0 },
    { amount: -5 },
    { amount: 1.005 },
    { amount: 1e20 },
    { amount: 'abc' },
    { reason: '  ' },
    { taxRate: 20 },
    { kind: 'gift' },
  ]) {
    assert.equal(
      (await site.call(run, `bills/${id}/entries`, { ...goodwill, ...fault })).status,
      400,
    );
  }
  assert.deepEqual(await site.reload(run), run);
});

test('a credit added during a recalculation is not lost', async () => {
  const site = await billingSite();
  const run = await site.draft(JUNE);
  const { id } = await site.billOf(run);
  const answers = await Promise.all([
    site.call(run, 'recalculate'),
    site.call(run, `bills/${id}/entries`, goodwill),
  ]);
  answers.forEach(ok);
  const { version, total } = await site.reload(run);
  assert.deepEqual([version, total], [3, -6]);
});

test('holding a bill takes it and its checks out of the run, until it is released', async () => {
  const site = await billingSite({ charges: [fixed(10)], meters: threeTenants });
  const run = await site.draft(JUNE);
  const { id } = await site.billOf(run, 'bob');
  const after = async (path) => {
    const { version, total, billCount, heldCount, openWarnings } = ok(await site.call(run, path));
    return [version, total, billCount, heldCount, openWarnings];
  };
  assert.deepEqual(await after(`bills/${id}/hold`), [2, 20, 2, 1, 2]);
  assert.deepEqual(await after(`bills/${id}/hold`), [2, 20, 2, 1, 2]);
  assert.deepEqual(await after('recalculate'), [3, 20, 2, 1, 2]);
  assert.deepEqual(await after(`bills/${id}/release`), [4, 30, 3, 0, 3]);
});

test("a run's bills are searched, paged, and sorted by amount and by change", async () => {
  const site = await billingSite({ charges: [energy(1)], meters: threeTenants });
  await site.daily('E-1', '2024-05-31', [10, 20]);
  await site.daily('E-2', '2024-05-31', [90, 5]);
  await site.daily('E-3', '2024-05-31', [50, 51]);
  await site.close('2024-05');
  const run = await site.close(JUNE);
  const changes = async (query) => (await site.billsOf(run, query)).map((bill) => bill.change);
  assert.deepEqual(await changes(''), [10, -85, 1]);
  assert.deepEqual(await changes('sort=amount'), [1, 10, -85]);
  assert.deepEqual(await changes('sort=change'), [-85, 10, 1]);
  assert.deepEqual(await changes('sort=change&limit=1&cursor=1'), [10]);
  assert.deepEqual(await changes('search=e-2'), [-85]);
  assert.deepEqual(await changes('search=INV-0006'), [1]);
  assert.deepEqual(await changes('search=%25'), []);
  const ann = await site.org.tenant('ann');
  assert.deepEqual(
    ok(await ann.get('/bills')).items.map((bill) => bill.period),
    [JUNE, '2024-05'],
  );
});

test('a bill says what was estimated and what is missing', async () => {
  const site = await billingSite({ meters: [meter('E-1', [stay('ann')], { multiplier: 2 })] });
  await site.registers('E-1', '2024-01-30T00:00Z', [100, null, null, null, 140]);
  const [shown] = (await site.billOf(await site.draft('2024-02'))).stays;
  const { opening, closing, multiplier, used, estimated, missingHours, estimatedDays } = shown;
  assert.deepEqual([opening, closing, multiplier, used, estimated], [120, 140, 2, 40, 40]);
  assert.deepEqual(
    [missingHours, estimatedDays, shown.daily.slice(0, 3)],
    [27 * 24, [0, 1], [20, 20, null]],
  );
});

test('a bill says why it differs from the last issued one: use, price or days', async () => {
  const site = await billingSite({
    tariffs: [
      tariff(
        version([energy(0.2), fixed(30)]),
        version([energy(0.3), fixed(30)], { from: '2024-05-01' }),
      ),
    ],
    meters: [meter('E-1', [stay('ann', '2024-01-01', '2024-06-15')])],
  });
  for (const [date, used] of [
    ['03', 100],
    ['04', 150],
    ['05', 200],
    ['06', 100],
  ]) {
    await site.daily('E-1', `2024-${date}-01`, [used]);
  }
  const reasons = async (run) =>
    (await site.billOf(run)).comparison?.reasons.map(({ kind, amount, message }) => [
      kind,
      amount,
      message,
    ]);

  const march = ok(await site.tryApprove(await site.draft('2024-03')));
  assert.equal(await reasons(await site.draft('2024-04')), undefined);
  ok(await site.call(march, 'publish'));
  assert.deepEqual(await reasons(await site.close('2024-04')), [
    ['use', 10, 'E-1 measured 150 kWh, against 100.'],
  ]);
  assert.deepEqual(await reasons(await site.close('2024-05')), [
    ['price', 20, 'The prices for E-1 changed.'],
    ['use', 10, 'E-1 measured 200 kWh, against 150.'],
  ]);
  assert.deepEqual(await reasons(await site.close(JUNE)), [
    ['days', -45, 'E-1 is billed for 15 days, against 31.'],
  ]);
});

test('the CSV keeps text as text and numbers as numbers, and leaves out held bills', async () => {
  const site = await billingSite({ charges: [energy(1e-7)], meters: threeTenants.slice(0, 2) });
  const name = '=1+1, "Ann"';
  await site.change({ tenants: [{ ref: 'ann', name }] });
  const run = await site.draft(JUNE);
  const [ann, bob] = await site.billsOf(run);
  ok(
    await site.call(run, `bills/${ann.id}/entries`, {
      kind: 'credit',
      amount: 5,
      reason: '-2 days\nof power',
    }),
  );
  const download = () => site.operator.get(`/billing-runs/${run.id}/export.csv`);
  assert.match((await download()).headers['content-disposition'], /"bills-2024-06-draft.csv"/);
  await site.publish(ok(await site.call(run, `bills/${bob.id}/hold`)));

  const { headers, body } = await download();
  assert.match(headers['content-type'], /^text\/csv/);
  assert.deepEqual(
    parse(body, { columns: true, bom: true }).map((row) => [
      row.number,
      row.tenant_name,
      row.description,
      row.unit_price,
      row.amount,
    ]),
    [
      ['INV-0001', `'${name}`, 'Electricity', '0.0000001', '0.00'],
      ['INV-0001', `'${name}`, "'-2 days\nof power", '-5', '-5.00'],
    ],
  );
});
