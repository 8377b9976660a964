import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { testApi } from '../testing/testApi.js';
import { draftLastMonth } from './automaticDraft.js';
import {
  billingSite,
  energy,
  fixed,
  meter,
  ok,
  refusal,
  stay,
  tariff,
  version,
} from './testing/billingSite.js';

const JUNE = '2024-06';
const twoTenants = {
  charges: [energy(0.25), fixed(10)],
  meters: [meter('E-1', [stay('ann')]), meter('E-2', [stay('bob')])],
};
const statuses = (answers) => answers.map((answer) => answer.status).sort();
const numbersOf = async (site, run) => (await site.billsOf(run)).map((bill) => bill.number);

test('acceptance 7: a run goes from draft to sent, and only then and there to its tenant', async () => {
  const site = await billingSite(twoTenants);
  const ann = await site.org.tenant('ann');
  await site.daily('E-1', '2024-06-01', Array(30).fill(10));
  const run = await site.draft(JUNE);
  const [own, other] = await site.billsOf(run);
  const annSees = async () => [
    ok(await ann.get(`/bills?tenantId=${other.tenantId}`)).items.map((bill) => bill.status),
    (await ann.get(`/bills/${own.id}`)).status,
    (await ann.get(`/bills/${other.id}`)).status,
  ];

  assert.deepEqual([run.status, run.version, run.total, run.currency], ['draft', 1, 95, 'GBP']);
  assert.deepEqual(await annSees(), [[], 404, 404]);
  assert.equal(ok(await site.tryApprove(run)).status, 'reviewed');
  assert.deepEqual(await annSees(), [[], 404, 404]);
  assert.equal(ok(await site.call(run, 'publish')).status, 'published');
  assert.deepEqual(await annSees(), [['published'], 200, 404]);
  const sent = ok(await site.call(run, 'send'));
  assert.deepEqual(await annSees(), [['sent'], 200, 404]);

  const bill = ok(await ann.get(`/bills/${own.id}`));
  assert.deepEqual(
    [bill.number, bill.issuedOn, bill.dueOn, bill.total],
    ['INV-0001', '2024-08-15', '2024-08-29', 85],
  );
  assert.deepEqual(
    sent.history.map(({ action, by }) => `${action} by ${by}`),
    ['created', 'acknowledged', 'approved', 'published', 'sent'].map(
      (each) => `${each} by operator`,
    ),
  );
  assert.equal(sent.history.at(-1).message, 'Sent 2 bills, £95.00');
});

test('a step out of order, or repeated, is refused and changes nothing', async () => {
  const site = await billingSite();
  const run = await site.draft(JUNE);
  const steps = {
    approve: () => site.tryApprove(run),
    publish: () => site.call(run, 'publish'),
    send: () => site.call(run, 'send'),
  };
  for (const due of [...Object.keys(steps), null]) {
    const before = await site.reload(run);
    for (const [name, take] of Object.entries(steps)) {
      if (name !== due) assert.equal(refusal(await take()), '409 wrong_status');
    }
    if (due !== 'approve')
      assert.equal(refusal(await site.call(run, 'recalculate')), '409 wrong_status');
    assert.deepEqual(await site.reload(run), before);
    if (due) ok(await steps[due]());
  }
});

test('a step that needs no body takes none, whatever content type comes with it', async () => {
  const site = await billingSite();
  const run = ok(await site.tryApprove(await site.draft(JUNE)));
  const authorization = `Bearer ${await site.operator.currentToken()}`;
  for (const [step, type] of [
    ['publish', 'json'],
    ['send', 'x-www-form-urlencoded'],
  ]) {
    const headers = { authorization, 'content-type': `application/${type}` };
    const url = `/api/billing-runs/${run.id}/${step}`;
    assert.equal((await site.api.app.inject({ method: 'POST', url, headers })).statusCode, 200);
  }
});

test('two at once make one run, and one bill and number a tenant', async () => {
  const site = await billingSite(twoTenants);
  const twice = (act) => Promise.all([act(), act()]);
  const [run, same] = await twice(() => site.draft(JUNE));
  assert.deepEqual([same.id, same.version], [run.id, 1]);
  assert.deepEqual(statuses(await twice(() => site.tryApprove(run))), [200, 409]);
  assert.deepEqual(statuses(await twice(() => site.call(run, 'publish'))), [200, 409]);
  assert.deepEqual(statuses(await twice(() => site.call(run, 'send'))), [200, 409]);
  assert.deepEqual(await numbersOf(site, run), ['INV-0001', 'INV-0002']);
});

test('numbers run on unbroken through held bills and runs published at once', async () => {
  const site = await billingSite({
    ...twoTenants,
    organisation: { numberPrefix: 'H/', firstNumber: 9999 },
  });
  const may = await site.draft('2024-05');
  const june = await site.draft(JUNE);
  const [first] = await site.billsOf(may);
  ok(await site.tryApprove(june));
  ok(await site.tryApprove(ok(await site.call(may, `bills/${first.id}/hold`))));
  await Promise.all([may, june].map(async (run) => ok(await site.call(run, 'publish'))));
  await site.change({ organisation: { firstNumber: 1 } });
  await site.close('2024-07');

  const page = ok(await site.operator.get('/bills?limit=3'));
  const rest = ok(await site.operator.get(`/bills?cursor=${page.next}`));
  assert.deepEqual(
    [...page.items, ...rest.items].map((bill) => bill.number),
    ['H/10003', 'H/10002', 'H/10001', 'H/10000', 'H/9999'],
  );
});

test('a Publish that fails at its last write numbers nothing', async (t) => {
  const site = await billingSite({ ...twoTenants, api: await testApi(t) });
  const run = ok(await site.tryApprove(await site.draft(JUNE)));
  const rename = (from, to) =>
    sql`alter table ${sql.id(from)} rename to ${sql.id(to)}`.execute(site.platform.db);
  await rename('runHistory', 'away');
  assert.equal((await site.call(run, 'publish')).status, 500);
  await rename('away', 'runHistory');
  assert.deepEqual(
    [(await site.reload(run)).status, await numbersOf(site, run)],
    ['reviewed', [null, null]],
  );
  ok(await site.call(run, 'publish'));
  assert.deepEqual(await numbersOf(site, run), ['INV-0001', 'INV-0002']);
});

test('Approve freezes exactly the version that was seen', async () => {
  const site = await billingSite();
  await site.daily('E-1', '2024-06-01', [100]);
  const first = await site.draft(JUNE);
  const second = ok(await site.call(first, 'recalculate'));
  assert.equal(refusal(await site.tryApprove(first)), '409 stale_version');

  await site.daily('E-1', '2024-06-02', [8]);
  assert.deepEqual([second.outdated, (await site.reload(second)).outdated], [false, true]);
  assert.equal(ok(await site.tryApprove(second)).total, 25);
  assert.equal((await site.draft('2024-07')).total, 2);
});

test('asking for the run again recalculates it only when its inputs have changed', async () => {
  const site = await billingSite();
  await site.draft(JUNE);
  await site.daily('E-1', '2024-08-01', [5]);
  assert.equal((await site.draft(JUNE)).version, 1);
  await site.daily('E-1', '2024-06-01', [100]);
  const run = await site.draft(JUNE);
  assert.deepEqual([run.version, run.total], [2, 25]);
});

test('a published bill never changes', async () => {
  const site = await billingSite();
  await site.registers('E-1', '2024-06-01T00:00Z', [0, 100]);
  const run = await site.close(JUNE);
  const bill = await site.billOf(run);
  await site.registers('E-1', '2024-06-02T00:00Z', [150]);
  await site.change({
    organisation: { name: 'Renamed', numberPrefix: 'X', paymentDays: 1 },
    tenants: [{ ref: 'ann', name: 'Someone else', address: 'Elsewhere' }],
    tariffs: [tariff(version([energy(9)]))],
    meters: [{ serial: 'E-1', name: 'Another', multiplier: 3 }],
  });
  assert.deepEqual(await site.draft(JUNE), run);
  assert.deepEqual(ok(await site.operator.get(`/bills/${bill.id}`)), bill);
});

const twoZones = {
  sites: [{ ref: 'west', name: 'West', type: 'mall', timeZone: 'Pacific/Honolulu' }],
};

test('a month can be previewed, but approved only as calculated after its end everywhere', async (t) => {
  const site = await billingSite({ api: await testApi(t, { now: '2024-07-01T09:59Z' }) });
  await site.change(twoZones);
  const preview = await site.draft(JUNE);
  assert.deepEqual([preview.monthEnded, preview.checks[0].severity], [false, 'blocker']);
  assert.equal(refusal(await site.tryApprove(preview)), '409 blocked');
  site.platform.clock.set('2024-07-01T10:00Z');
  assert.equal(refusal(await site.tryApprove(preview)), '409 blocked');
  ok(await site.tryApprove(await site.draft(JUNE)));
});

test("last month's draft appears once, when the month has ended at every site", async (t) => {
  const site = await billingSite({
    api: await testApi(t, { now: '2024-07-01T09:59Z' }),
    meters: [meter('E-1', [stay('ann', '2024-06-01')])],
  });
  const unlet = await billingSite({ api: site.api, meters: [meter('E-1', [])] });
  await site.change(twoZones);
  const runsAfterRound = async (of = site) => {
    await Promise.all([draftLastMonth(site.platform), draftLastMonth(site.platform)]);
    return ok(await of.operator.get('/billing-runs')).items;
  };
  assert.deepEqual(await runsAfterRound(), []);

  site.platform.clock.set('2024-07-01T10:00Z');
  const [run] = await runsAfterRound();
  assert.equal(run.period, JUNE);
  assert.deepEqual(
    (await site.reload(run)).history.map(({ by }) => by),
    [null],
  );
  await site.daily('E-1', '2024-06-01', [100]);
  assert.deepEqual(await runsAfterRound(), [run]);
  assert.deepEqual(await runsAfterRound(unlet), []);

  assert.equal((await site.draft('2024-07')).openBlockers, 1);
  site.platform.clock.set('2024-08-02T00:00Z');
  assert.equal((await runsAfterRound())[0].openBlockers, 0);
});

test("runs are listed newest first, by status, each beside last month's total", async () => {
  const site = await billingSite();
  await site.daily('E-1', '2024-06-30', [100, 40]);
  await site.close(JUNE);
  await site.draft('2024-07');
  const list = async (query) =>
    ok(await site.operator.get(`/billing-runs?${query}`)).items.map((run) => [
      run.period,
      run.total,
      run.previousTotal,
    ]);
  assert.deepEqual(await list(''), [
    ['2024-07', 10, 25],
    [JUNE, 25, null],
  ]);
  assert.deepEqual(await list('status=draft'), [['2024-07', 10, 25]]);
});

test("another organisation's run is not found, and a tenant may not bill", async () => {
  const site = await billingSite();
  const other = await billingSite();
  const run = await site.draft(JUNE);
  const theirs = await other.draft(JUNE);
  const [bill] = await site.billsOf(run);
  const ann = await site.org.tenant('ann');
  assert.deepEqual(
    statuses([
      await other.operator.get(`/billing-runs/${run.id}`),
      await other.operator.get(`/bills/${bill.id}`),
      await other.tryApprove(run),
      await other.call(theirs, `bills/${bill.id}/hold`),
    ]),
    [404, 404, 404, 404],
  );
  assert.equal((await ann.get(`/billing-runs/${run.id}/bills`)).status, 403);
  assert.equal((await site.operator.post('/billing-runs', { period: '2024-13' })).status, 400);
});
