import { canMail, openMailer } from './mailer.js';

const CONNECTIONS = 4;

function resultOf(error) {
  const { responseCode, command, code } = error;
  const said = error.response?.replace(/\s+/g, ' ').slice(0, 200);
  if (responseCode && (command === 'RCPT TO' || command === 'DATA')) {
    return responseCode >= 500
      ? { state: 'failed', reason: `The mail server refused it (${said}).` }
      : { state: 'pending', reason: `The mail server put it off (${said}).` };
  }
  if (code === 'EENVELOPE' && command === 'API') {
    return { state: 'failed', reason: 'This is not a usable mail address.' };
  }
  const reason = said
    ? `The mail server does not accept mail from this platform (${said}).`
    : 'The mail server could not be reached.';
  return { state: 'pending', reason, serverDown: error };
}

// The PDF library is slow to load, and most servers have no mail to send most of the time.
const invoiceOf = async (platform, bill) =>
  (await import('../invoices/billPdf.js')).billPdf(platform, bill);

async function send(platform, mailer, { orgId, noticeId, target, data, mail }) {
  const { billId } = JSON.parse(data);
  let attachments;
  try {
    attachments = billId ? [await invoiceOf(platform, { orgId, billId })] : [];
  } catch (error) {
    platform.log(`The PDF of bill ${billId} could not be made: ${error.stack}`);
    return { state: 'pending', reason: 'The PDF could not be made.' };
  }
  // A crash between the mail server's "accepted" and our record of it means a second copy. With
  // the same id, mail programs can tell that it is one.
  const messageId = `<${noticeId}@energy-monitoring-companion.invalid>`;
  return mailer()
    .then((open) => open.send({ ...JSON.parse(mail), to: target, messageId, attachments }))
    .then(() => ({ state: 'sent' }), resultOf);
}

export const mailChannel = {
  name: 'mail',
  batchSize: CONNECTIONS * 2,
  isSetUp: canMail,
  open(platform) {
    let opened;
    const mailer = async () => (opened ??= openMailer(platform, { connections: CONNECTIONS }));
    return {
      send: (deliveries) => deliveries.map((delivery) => send(platform, mailer, delivery)),
      close: () => opened?.close(),
    };
  },
};
