import { withLock } from '../db/transactions.js';
import { newId } from '../support/ids.js';

const TOKENS_PER_SESSION = 5;

/** A phone has one owner: its token passes to whoever signed in on it last. */
export const registerDevice = ({ db, now }, { orgId, userId, sessionId }, token, platform) =>
  withLock(db, 'pushTokens', async (trx) => {
    // The new owner's row gets a new id, so nothing queued for the last one can reach it.
    await trx
      .deleteFrom('pushTokens')
      .where('token', '=', token)
      .where('userId', '!=', userId)
      .execute();
    const current = { sessionId, platform, registeredAt: now() };
    await trx
      .insertInto('pushTokens')
      .values({ id: newId(), orgId, userId, token, ...current })
      .onConflict((clash) => clash.column('token').doUpdateSet(current))
      .execute();
    const others = trx
      .selectFrom('pushTokens')
      .select('id')
      .where('sessionId', '=', sessionId)
      .where('token', '!=', token);
    await trx
      .deleteFrom('pushTokens')
      .where('id', 'in', others)
      .where('id', 'not in', others.orderBy('registeredAt', 'desc').limit(TOKENS_PER_SESSION - 1))
      .execute();
  });

export const removeSessionDevices = (db, sessionId) =>
  db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
