import QRCode from 'qrcode';
import { chosenEstate } from '../../cli/command.js';
import { inTransaction } from '../../db/transactions.js';
import { canMail } from '../../notices/mailer.js';
import { mailInvitation } from '../accountMail.js';
import { ensureAccount } from '../accounts.js';
import { createInvitation } from '../invitations.js';
import { accessFrom } from './refs.js';

// The link is still printed when the mail fails, so that it can be passed on another way.
async function tryMailing(platform, user, invitation) {
  try {
    await mailInvitation(platform, user, invitation);
    return true;
  } catch (error) {
    process.stderr.write(`emc: The invitation was not mailed: ${error.message}\n`);
    return false;
  }
}

export async function invite(platform, options, email) {
  const estate = await chosenEstate(platform, options);
  const account = { orgId: estate.organisation.id, email, name: options.name };
  const access = accessFrom(estate, options);
  const { user, invitation } = await inTransaction(platform.db, async (trx) => {
    const user = await ensureAccount(trx, { ...account, ...access });
    return { user, invitation: await createInvitation(platform, user, trx) };
  });
  const mailed =
    options.mail && canMail(platform) && (await tryMailing(platform, user, invitation));
  const text = [
    await QRCode.toString(invitation.link, {
      type: 'terminal',
      small: true,
      errorCorrectionLevel: 'L',
    }),
    `${mailed ? 'Mailed to' : 'Give this link to'} ${user.email}. It signs them in once, until ${invitation.expiresAt.slice(0, 10)}.`,
    `Link: ${invitation.link}`,
    `Code: ${invitation.code}`,
  ].join('\n');
  return { value: { ...invitation, email: user.email, mailed }, text };
}
