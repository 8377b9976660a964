import { inTransaction } from '../db/transactions.js';
import { HOUR } from '../support/calendar.js';
import { mailPasswordLink } from './accountMail.js';
import { accountsWithEmail } from './accounts.js';
import { attemptCounter } from './attempts.js';
import { issueCode, PASSWORD_LINK, peekAtCode, spendCode } from './oneTimeCodes.js';
import { hashPassword, storePasswordHash } from './passwords.js';
import { publicUrlOf } from './publicUrl.js';

const LINKS_AN_HOUR = 3;

/** Mails a one-time link for each account with this address, if there is any. */
export async function sendPasswordLinks(platform, email) {
  for (const account of await accountsWithEmail(platform.db, email)) {
    const sent = attemptCounter(platform, HOUR, ['password links', account.id]);
    if ((await sent.add()) > LINKS_AN_HOUR) continue;
    const { code } = await issueCode(platform, PASSWORD_LINK, { userId: account.id });
    const link = `${await publicUrlOf(platform)}/password#code=${code}`;
    await mailPasswordLink(platform, account, link);
  }
}

/** Whether the link was good. A password that is refused leaves it unspent. */
export async function setPasswordByLink(platform, code, password) {
  if (!(await peekAtCode(platform, PASSWORD_LINK, code))) return false;
  const passwordHash = await hashPassword(password);
  return inTransaction(platform.db, async (trx) => {
    const link = await spendCode(platform, PASSWORD_LINK, code, trx);
    if (link) await storePasswordHash(trx, link.userId, passwordHash);
    return Boolean(link);
  });
}
