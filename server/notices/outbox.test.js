import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../support/calendar.js';
import { startMailServer } from '../testing/mailServer.js';
import { testApi } from '../testing/testApi.js';
import { marinaWith } from '../testing/watchedMarina.js';
import { claimDue, LEASE_MS } from './claims.js';
import { deliverDue } from './deliverDue.js';
import { deliveryReport } from './deliveryReport.js';
import { forgetOldNotices } from './jobs.js';
import { enqueueNotices, retryDeliveries } from './outbox.js';

const ANN = 'ann@tenants.example';

async function outbox(t, { withMail = true, tenants } = {}) {
  const smtp = await startMailServer(t);
  const { platform, setUp } = await testApi(t, { settings: { smtpUrl: withMail && smtp.url } });
  const document = { ...marinaWith([]), ...(tenants && { tenants }) };
  const org = await setUp(document);
  const everyone = [...(await org.estate()).tenants.values()];
  const notices = everyone.map(({ id, name }) => ({
    key: `bill:${id}`,
    batch: 'run',
    topic: 'bills',
    tenantId: id,
    title: 'Your bill',
    body: 'It is ready.',
    data: {},
    mail: { subject: `Bill for ${name}\r\nBcc: spy@elsewhere.example`, text: 'It is ready.' },
  }));
  return {
    smtp,
    platform,
    org,
    setUp,
    enqueue: (db = platform.db) => enqueueNotices(platform, db, org.orgId, notices),
    retry: (options) => retryDeliveries(platform, org.orgId, 'run', options),
    async reportOn(ref) {
      const report = await deliveryReport(platform.db, org.orgId, 'run');
      const { id } = everyone.find((tenant) => tenant.ref === ref);
      const { outcome, retryable, deliveries } = report.find((row) => row.tenantId === id);
      const details = deliveries.map(({ channel, detail }) => [channel, detail]);
      return { outcome, retryable, ...Object.fromEntries(details) };
    },
  };
}

test('says who was reached and how, who was not and why', async (t) => {
  const { platform, smtp, enqueue, reportOn } = await outbox(t);
  await enqueue();
  assert.equal((await reportOn('ann')).outcome, 'sending');
  await deliverDue(platform);

  const app = 'The tenant has no account in the app.';
  const mail = 'Accepted by the mail server.';
  assert.deepEqual(await reportOn('ann'), { outcome: 'reached', retryable: false, app, mail });
  assert.deepEqual(await reportOn('bob'), {
    outcome: 'unreached',
    retryable: true,
    app,
    mail: 'The tenant has no mail address.',
  });
  const [{ to, bcc, from }, ...others] = smtp.mails;
  assert.deepEqual(
    [to.text, bcc, from.text, others],
    [ANN, undefined, 'no-reply@energy.example', []],
  );
});

test('a notice in the app has reached someone only once the app has shown it', async (t) => {
  const { platform, org, enqueue, reportOn } = await outbox(t, { withMail: false });
  const [ann, bob] = [await org.tenant('ann'), await org.tenant('bob')];
  await enqueue();
  platform.clock.advance(40 * DAY);
  await forgetOldNotices(platform);
  const [{ id }, ...others] = (await ann.get('/notices')).body.items;
  await bob.post('/notices/seen', { ids: [id] });
  assert.deepEqual([(await reportOn('ann')).outcome, others], ['unopened', []]);

  await ann.post('/notices/seen', { ids: [id] });
  assert.deepEqual(await reportOn('ann'), {
    outcome: 'reached',
    retryable: false,
    app: 'Shown in the app.',
    mail: 'No mail server is set up.',
  });
  assert.deepEqual((await ann.get('/notices')).body.items, []);
});

test("nothing is queued unless the caller's transaction commits", async (t) => {
  const { platform, org, enqueue } = await outbox(t);
  const failing = platform.db.transaction().execute(async (trx) => {
    await enqueue(trx);
    throw new Error('Rolled back');
  });
  await assert.rejects(failing, /Rolled back/);
  assert.deepEqual(await deliveryReport(platform.db, org.orgId, 'run'), []);
});

test('queued twice, and sent by two servers, each mail goes once', async (t) => {
  const tenants = Array.from({ length: 30 }, (_, index) => ({
    ref: `t${index}`,
    name: `Tenant ${index}`,
    email: `t${index}@tenants.example`,
  }));
  const { platform, smtp, enqueue, retry } = await outbox(t, { tenants });
  await Promise.all([enqueue(), enqueue()]);
  await Promise.all([deliverDue(platform), deliverDue(platform), retry()]);
  assert.equal(await retry(), 0);
  await deliverDue(platform);
  assert.deepEqual(
    smtp.mails.map((mail) => mail.to.text).sort(),
    tenants.map((tenant) => tenant.email).sort(),
  );
});

test('what a killed server had claimed is sent by another once the claim runs out', async (t) => {
  const { platform, smtp, enqueue } = await outbox(t);
  await enqueue();
  await claimDue(platform, 'mail', 10);
  await deliverDue(platform);
  assert.equal(smtp.mails.length, 0);
  platform.clock.advance(LEASE_MS);
  await deliverDue(platform);
  assert.equal(smtp.mails.length, 1);
});

test('a mail server that goes away is tried again, later each time, until it is back', async (t) => {
  const { platform, smtp, enqueue, reportOn } = await outbox(t);
  await smtp.stop();
  await enqueue();
  for (const wait of [0, 1999, 1, 3999]) {
    platform.clock.advance(wait);
    await deliverDue(platform);
  }
  assert.equal(platform.logged.length, 2);
  const { outcome, mail } = await reportOn('ann');
  assert.equal(outcome, 'sending');
  assert.equal(mail, 'The mail server could not be reached. It will be tried again.');

  await smtp.start();
  platform.clock.advance(1);
  await deliverDue(platform);
  assert.equal((await reportOn('ann')).outcome, 'reached');
});

test('after a day of trying it has failed, and the operator can retry it', async (t) => {
  const { platform, smtp, enqueue, retry, reportOn } = await outbox(t);
  smtp.refuse(ANN, 451);
  await enqueue();
  await deliverDue(platform);
  assert.match((await reportOn('ann')).mail, /put it off \(451 Mailbox unavailable\)/);
  platform.clock.advance(DAY);
  await deliverDue(platform);
  assert.equal((await reportOn('ann')).outcome, 'unreached');

  smtp.refuse(ANN);
  assert.equal(await retry({ tenantIds: [] }), 0);
  assert.equal(await retry(), 1);
  await deliverDue(platform);
  assert.equal(smtp.mails.length, 1);
});

test('a refused address is not tried again; a retry uses the corrected one', async (t) => {
  const { platform, smtp, org, setUp, enqueue, retry, reportOn } = await outbox(t);
  smtp.refuse(ANN, 550);
  await enqueue();
  await deliverDue(platform);
  smtp.refuse(ANN);
  platform.clock.advance(10 * MINUTE);
  await deliverDue(platform);
  const { outcome, retryable, mail } = await reportOn('ann');
  assert.deepEqual([outcome, retryable, smtp.mails], ['unreached', true, []]);
  assert.equal(mail, 'The mail server refused it (550 Mailbox unavailable).');

  const corrected = marinaWith([]);
  corrected.tenants[0].email = 'accounts@tenants.example';
  await setUp(corrected);
  await org.tenant('bob');
  await retry();
  await deliverDue(platform);
  assert.deepEqual(smtp.mails.map(({ to }) => to.text).sort(), [
    'accounts@tenants.example',
    'bob@harbour.example',
  ]);
  assert.equal((await reportOn('bob')).app, 'Waiting in the app, not seen yet.');
});

test('a tenant who turned bill notices off gets the mail and nothing in the app', async (t) => {
  const { platform, smtp, org, enqueue, reportOn } = await outbox(t);
  const ann = await org.tenant('ann');
  await ann.put('/notification-settings', { notifyBills: false });
  await enqueue();
  await deliverDue(platform);
  assert.deepEqual((await ann.get('/notices')).body.items, []);
  assert.equal((await reportOn('ann')).app, 'They have turned these notices off.');
  assert.equal(smtp.mails.length, 1);
});
