import { inTransaction } from '../db/transactions.js';
import { toIso } from '../support/calendar.js';
import { invalid } from '../support/errors.js';
import { INVITATION, issueCode, spendCode } from './oneTimeCodes.js';
import { publicUrlOf } from './publicUrl.js';
import { startSession } from './sessions.js';

/** The code rides in the link's fragment, which browsers send to no server and no log. */
export async function createInvitation(platform, user, db = platform.db) {
  const { code, expiresAt } = await issueCode(platform, INVITATION, { userId: user.id }, db);
  const link = `${await publicUrlOf(platform, db)}/invite#code=${code}`;
  return { code, link, expiresAt: toIso(expiresAt) };
}

export const acceptInvitation = (platform, code) =>
  inTransaction(platform.db, async (trx) => {
    const invitation = await spendCode(platform, INVITATION, code, trx);
    if (!invitation) {
      throw invalid('This invitation has expired or was already used.', 'invitation_expired');
    }
    return startSession(platform, { id: invitation.userId }, trx);
  });
