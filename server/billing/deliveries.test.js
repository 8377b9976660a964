import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliverDue } from '../notices/deliverDue.js';
import { startMailServer } from '../testing/mailServer.js';
import { testApi } from '../testing/testApi.js';
import { billingSite, fixed, meter, ok, refusal, stay } from './testing/billingSite.js';

test('Send says who was reached and who was not, and a retry reaches only those', async (t) => {
  const smtp = await startMailServer(t);
  const site = await billingSite({
    api: await testApi(t, { settings: { smtpUrl: smtp.url } }),
    organisation: { howToPay: 'By bank transfer.' },
    charges: [fixed(10)],
    meters: ['ann', 'bob', 'cat'].map((tenant) => meter(tenant, [stay(tenant)])),
  });
  const giveAddress = (ref, email) => site.change({ tenants: [{ ref, email }] });
  await giveAddress('ann', 'ann@tenant.example');
  await giveAddress('bob', 'typo@tenant.example');
  smtp.refuse('typo@tenant.example', 550);
  const run = await site.close('2024-06');
  const report = async () =>
    ok(await site.operator.get(`/billing-runs/${run.id}/deliveries`)).items.map(
      ({ number, outcome }) => `${number} ${outcome}`,
    );
  assert.equal(refusal(await site.call(run, 'deliveries/retry')), '409 wrong_status');

  const { delivery } = ok(await site.call(run, 'send'));
  assert.deepEqual([delivery.reached, delivery.sending, delivery.unreached], [0, 2, 1]);
  await deliverDue(site.platform);
  assert.deepEqual(await report(), [
    'INV-0002 unreached',
    'INV-0003 unreached',
    'INV-0001 reached',
  ]);
  const [{ subject, text, attachments }] = smtp.mails;
  assert.equal(subject, 'Harbour Estates: bill INV-0001 for June 2024');
  assert.match(text, /£10\.00 by 29 Aug 2024[^]*By bank transfer/);
  assert.equal(attachments[0].contentType, 'application/pdf');

  await giveAddress('bob', 'bob@tenant.example');
  await giveAddress('cat', 'cat@tenant.example');
  ok(await site.call(run, 'deliveries/retry', { billIds: [(await site.billOf(run, 'cat')).id] }));
  await deliverDue(site.platform);
  assert.deepEqual(await report(), ['INV-0002 unreached', 'INV-0001 reached', 'INV-0003 reached']);
  assert.equal(ok(await site.call(run, 'deliveries/retry')).history.at(-1).action, 'retried');
  await deliverDue(site.platform);
  assert.deepEqual(
    smtp.mails.map((mail) => mail.to.text),
    ['ann', 'cat', 'bob'].map((ref) => `${ref}@tenant.example`),
  );
});
