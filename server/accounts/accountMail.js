import { sendMail } from '../notices/mailer.js';
import { DAY } from '../support/calendar.js';
import { describeUser } from './accounts.js';
import { INVITATION } from './oneTimeCodes.js';

const paragraphs = (...texts) => `${texts.join('\n\n')}\n`;

/** Mails a link from `createInvitation` at once, and throws if the mail server does not take it. */
export async function mailInvitation(platform, { id }, { link }) {
  const { name, email, organisation } = await describeUser(platform.db, id);
  await sendMail(platform, {
    to: email,
    subject: `Your invitation from ${organisation.name}`,
    text: paragraphs(
      `Hello ${name},`,
      `${organisation.name} has invited you to Energy Companion. Open this link on the device that you will use. It signs you in without a password.`,
      link,
      `The link works once, within ${INVITATION.lifetime / DAY} days. Do not pass it on: whoever opens it is signed in as you.`,
    ),
  });
}

export const mailPasswordLink = (platform, { name, email, organisationName }, link) =>
  sendMail(platform, {
    to: email,
    subject: `Set your password for ${organisationName}`,
    text: paragraphs(
      `Hello ${name},`,
      `Open this link to choose a password for your account with ${organisationName}.`,
      link,
      'The link works once, within an hour. If you did not ask for it, ignore this message: nothing has changed.',
    ),
  });
