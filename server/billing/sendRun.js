import { paymentSentence } from '#rules/billWording';
import { formatPeriod } from '#rules/formatDates';
import { enqueueNotices } from '../notices/outbox.js';
import { unheldBills } from './bills.js';
import { takeStep } from './runs.js';
import { describeRunTotal } from './wording.js';

function noticeOf(run, issuer, bill) {
  const month = formatPeriod(run.period);
  const { number } = bill;
  const { currency, dueOn } = run;
  const owed = paymentSentence({ currency, dueOn, issuer, number, total: bill.totalCents / 100 });
  const paragraphs = [
    `Dear ${bill.tenantName},`,
    `Your bill ${number} for ${month} is attached. ${owed}`,
    bill.totalCents > 0 && issuer.howToPay && `How to pay: ${issuer.howToPay}`,
    issuer.contact && `Questions: ${issuer.contact}`,
    issuer.name,
  ];
  return {
    key: `bill:${bill.id}`,
    batch: run.id,
    topic: 'bills',
    tenantId: bill.tenantId,
    title: `Your bill for ${month}`,
    body: owed,
    data: { billId: bill.id },
    mail: {
      subject: `${issuer.name}: bill ${number} for ${month}`,
      text: paragraphs.filter(Boolean).join('\n\n'),
    },
  };
}

/** Queues every tenant's notice in the same transaction that marks the run sent. */
export const sendRun = (platform, actor, runId) =>
  takeStep(platform, actor, runId, 'send', async ({ trx, run }) => {
    const issuer = JSON.parse(run.issuer);
    const bills = await unheldBills(trx, runId).execute();
    const notices = bills.map((bill) => noticeOf(run, issuer, bill));
    await enqueueNotices(platform, trx, run.orgId, notices);
    return `Sent ${describeRunTotal(run)}`;
  });
