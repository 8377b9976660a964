import argon2 from 'argon2';
import { PASSWORD_LENGTH } from '#rules/password';
import { inTransaction } from '../db/transactions.js';
import { invalid, Refusal } from '../support/errors.js';
import { newSecret } from '../support/ids.js';
import { PASSWORD_LINK } from './oneTimeCodes.js';

const ARGON2 = { type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const MOST_WAITING = 200;

let lastInLine = Promise.resolve();
let waiting = 0;

/** One hash at a time, so that a flood of guesses leaves the dashboard its memory and a core. */
function inTurn(work) {
  if (waiting >= MOST_WAITING) {
    throw new Refusal(429, 'too_many_requests', 'The server is busy. Try again in a moment.');
  }
  waiting += 1;
  const result = lastInLine.then(work).finally(() => (waiting -= 1));
  lastInLine = result.catch(() => {});
  return result;
}

// Keyboards differ in how they compose accented letters.
const normalised = (password) => password.normalize('NFKC');

export async function hashPassword(password) {
  const { min, max } = PASSWORD_LENGTH;
  if (password.length < min || password.length > max) {
    throw invalid(`Use a password of ${min} to ${max} characters.`, 'weak_password');
  }
  return inTurn(() => argon2.hash(normalised(password), ARGON2));
}

/** With no hash it does the same work and says no, so that timing shows nothing. */
export const passwordMatches = async (passwordHash, password) =>
  inTurn(() =>
    passwordHash
      ? argon2.verify(passwordHash, normalised(password))
      : argon2.hash(newSecret(), ARGON2).then(() => false),
  );

/** Replacing a password signs out every session but `keptSessionId`, since it may have leaked. */
export const storePasswordHash = (db, userId, passwordHash, keptSessionId = '') =>
  inTransaction(db, async (trx) => {
    const before = await trx
      .selectFrom('users')
      .select('passwordHash')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    const codes = trx.deleteFrom('oneTimeCodes').where('userId', '=', userId);
    if (!before.passwordHash) {
      await codes.where('purpose', '=', PASSWORD_LINK.purpose).execute();
      return;
    }
    await codes.execute();
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', keptSessionId)
      .execute();
  });

export const setPassword = async (platform, user, password, keptSessionId) =>
  storePasswordHash(platform.db, user.id, await hashPassword(password), keptSessionId);
