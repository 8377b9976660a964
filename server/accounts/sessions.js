import { inTransaction } from '../db/transactions.js';
import { DAY, MINUTE } from '../support/calendar.js';
import { unauthorised } from '../support/errors.js';
import { hashSecret, newId, newSecret } from '../support/ids.js';
import { describeUser } from './accounts.js';

export const ACCESS_LIFETIME = 15 * MINUTE;
// Long enough for a tenant who only opens the app for some of their bills.
export const REFRESH_LIFETIME = 180 * DAY;

const sessionEnded = () => unauthorised('Your session has ended. Sign in again.', 'session_ended');

async function issueTokens(trx, { sessionId, user, parentHash, now }) {
  const [access, refresh] = [newSecret(), newSecret()];
  await trx
    .insertInto('sessionTokens')
    .values({
      accessHash: hashSecret(access),
      refreshHash: hashSecret(refresh),
      parentHash,
      sessionId,
      issuedAt: now,
    })
    .execute();
  return {
    access_token: access,
    refresh_token: refresh,
    token_type: 'Bearer',
    expires_in: ACCESS_LIFETIME / 1000,
    user,
  };
}

/** Signs `user` in, and gives the answer of the token endpoints. */
export const startSession = (platform, { id: userId }, db = platform.db) =>
  inTransaction(db, async (trx) => {
    const user = await describeUser(trx, userId);
    if (!user) throw sessionEnded();
    const [sessionId, now] = [newId(), platform.now()];
    await trx.insertInto('sessions').values({ id: sessionId, userId, renewedAt: now }).execute();
    return issueTokens(trx, { sessionId, user, parentHash: null, now });
  });

export const endSession = (db, sessionId) =>
  db.deleteFrom('sessions').where('id', '=', sessionId).execute();

const findRefreshToken = (db, refreshToken) =>
  db
    .selectFrom('sessionTokens')
    .selectAll()
    .where('refreshHash', '=', hashSecret(refreshToken))
    .executeTakeFirst();

export async function endSessionOf(db, refreshToken) {
  const token = await findRefreshToken(db, refreshToken);
  if (token) await endSession(db, token.sessionId);
}

/**
 * Exchanges a refresh token for a new pair. The token exchanged last may come again, as its reply
 * may have been lost, until one that it led to is exchanged. Any other is a copy in a second pair of
 * hands, and ends the session.
 */
export async function renewSession(platform, refreshToken) {
  const now = platform.now();
  const token = await findRefreshToken(platform.db, refreshToken);
  if (!token || now >= token.issuedAt + REFRESH_LIFETIME) throw sessionEnded();
  const { sessionId, refreshHash, parentHash } = token;

  const answer = await inTransaction(platform.db, async (trx) => {
    // Writing first queues renewals of one session, on any server.
    const session = await trx
      .updateTable('sessions')
      .set({ renewedAt: now })
      .where('id', '=', sessionId)
      .returning(['userId', 'spentHash'])
      .executeTakeFirst();
    const isCurrent = session && [refreshHash, parentHash].includes(session.spentHash);
    const user = isCurrent && (await describeUser(trx, session.userId));
    if (!user) {
      await endSession(trx, sessionId);
      return null;
    }
    await trx
      .updateTable('sessions')
      .set({ spentHash: refreshHash })
      .where('id', '=', sessionId)
      .execute();
    return issueTokens(trx, { sessionId, user, parentHash: refreshHash, now });
  });
  if (!answer) throw sessionEnded();
  return answer;
}
