import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toIso } from '../support/calendar.js';
import { chunksOf } from '../support/collections.js';
import { HIGH_LOAD } from '../testing/alarmScenes.cjs';
import { eventually } from '../testing/eventually.js';
import { testInstallation } from '../testing/installation.js';
import { startMailServer } from '../testing/mailServer.js';
import {
  approvalOf,
  bodyOf,
  oneTo,
  steadyHarbour,
  steadyReadings,
  steadyTotal,
} from './testing/steadyHarbour.js';

const TENANTS = 6;
const PERIODS = ['2020-01', '2020-02'];

test('two servers on one database', async (t) => {
  const smtp = await startMailServer(t);
  const { platform, serve } = await testInstallation(t, { env: { SMTP_URL: smtp.url } });
  const { site, serials, ingest, call } = await steadyHarbour(platform, TENANTS);
  const servers = await Promise.all([serve(), serve()]);
  const onBoth = (...request) => Promise.all(servers.map((server) => call(server, ...request)));
  const rows = (table) => platform.db.selectFrom(table).selectAll().execute();
  const runs = [];

  await t.test(
    'store each reading once, when both get all of them in opposite orders',
    async () => {
      const readings = PERIODS.flatMap((period) =>
        serials.flatMap((serial) => steadyReadings(serial, period)),
      ).sort((a, b) => a.at.localeCompare(b.at));
      const answers = await Promise.all(
        [readings, readings.toReversed()].flatMap((ordered, index) =>
          [...chunksOf(ordered, 70)].map((batch) => bodyOf(ingest(servers[index], batch))),
        ),
      );
      assert.equal(
        answers.reduce((sum, { accepted }) => sum + accepted, 0),
        readings.length,
      );
    },
  );

  await t.test('make one run of a month, with the right total', async () => {
    for (const period of PERIODS) {
      const [first, second] = await onBoth('/billing-runs', { period });
      assert.equal(first.body.id, second.body.id);
      const run = await bodyOf(call(servers[0], `/billing-runs/${first.body.id}`));
      assert.equal(run.total, steadyTotal(period) * TENANTS);
      runs.push(run);
    }
  });

  await t.test('take each step once, and number two runs without a gap or a double', async () => {
    async function takeOnce(run, step, body) {
      const answers = await onBoth(`/billing-runs/${run.id}/${step}`, body);
      assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
    }
    for (const run of runs) await takeOnce(run, 'approve', approvalOf(run));
    for (const step of ['publish', 'send']) {
      await Promise.all(runs.map((run) => takeOnce(run, step, {})));
    }
    const numbers = (await rows('bills')).map((bill) => bill.sequence).filter(Boolean);
    assert.deepEqual(
      numbers.sort((a, b) => a - b),
      oneTo(TENANTS * PERIODS.length),
    );
  });

  await t.test('raise one alarm with one notice, and mail each bill once', async () => {
    const rule = { ...HIGH_LOAD, scopeType: 'site', scopeId: site.id };
    await bodyOf(call(servers[0], '/alarm-rules', rule));
    await bodyOf(ingest(servers[1], [{ serial: serials[0], at: toIso(Date.now()), power: 80 }]));
    await eventually(async () => {
      assert.notDeepEqual(await rows('alarms'), []);
      assert.ok((await rows('deliveries')).every(({ state }) => state !== 'pending'));
    });
    for (const { body } of await onBoth('/dashboard')) assert.equal(body.liveKw, 80);
    await Promise.all(servers.map((server) => server.stop()));

    assert.equal((await rows('alarms')).length, 1);
    assert.equal((await rows('notices')).filter(({ topic }) => topic === 'alarms').length, 1);
    const subjects = smtp.mails.map((mail) => mail.subject);
    assert.deepEqual(
      [subjects.length, new Set(subjects).size],
      Array(2).fill(TENANTS * PERIODS.length),
    );
    assert.deepEqual(
      servers.map((server) => server.log()),
      ['', ''],
    );
  });
});
