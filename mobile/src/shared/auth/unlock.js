import { eraseGatedKey, readGatedKey } from './device/biometrics';
import { exclusively } from './device/keychain';
import { MAX_ATTEMPTS } from './machine';
import { openAccount } from './openAccount';
import { unwrapKey } from './passwordWrap';
import { send } from './sessionStore';
import { endSession } from './signOut';
import { readStoredUser } from './tokens';
import {
  lockOf,
  readAttempts,
  readLockRecord,
  readSecrets,
  writeAttempts,
  writeLockRecord,
} from './vault';

// Counted before it is checked, so that killing the app during the check gains nothing.
async function tryPassword(record, attempts, password) {
  await writeAttempts(attempts + 1);
  const key = await unwrapKey(record.passwordWrap, password);
  return key ? { key } : { refusal: 'wrongPassword' };
}

// Counted afterwards: the system limits these guesses itself, and a cancel must never count.
async function tryBiometric(record, attempts) {
  const result = await readGatedKey();
  if (result.refusal === 'noMatch') await writeAttempts(attempts + 1);
  if (result.refusal === 'enrolmentChanged') {
    record.biometric = false;
    await writeLockRecord(record);
    await eraseGatedKey();
  }
  return result;
}

// Gives `{key, id}`, `{refusal}` where another attempt may follow, or `{fatal}` where none may.
async function attempt(password) {
  const record = await readLockRecord();
  if (!record) return { fatal: 'sessionLost' };
  const before = await readAttempts();
  if (before >= MAX_ATTEMPTS) return { fatal: 'tooManyAttempts' };

  const { key, refusal } = await (password === undefined
    ? tryBiometric(record, before)
    : tryPassword(record, before, password));
  if (key) await writeAttempts(0);

  const triesLeft = MAX_ATTEMPTS - (await readAttempts());
  if (triesLeft === 0) return { fatal: 'tooManyAttempts' };
  if (!record.biometric && !record.passwordWrap) return { fatal: refusal };
  send('ATTEMPTED', { lock: lockOf(record), triesLeft });
  return { key, id: record.id, refusal };
}

/** One counted attempt, by the app password or, with none given, by the biometric prompt. */
async function releaseKey(password) {
  const result = await exclusively('attempt', () => attempt(password)).catch(() => ({
    refusal: 'storageFailed',
  }));
  if (result.fatal) await endSession({ reason: result.fatal });
  return result;
}

/** Asks for the present way to unlock while the app is open. Failures count as they do at launch. */
export async function proveIdentity(password) {
  const { key, refusal } = await releaseKey(password);
  return { given: Boolean(key), refusal };
}

async function openStoredSession(id, key) {
  const secrets = await readSecrets(key);
  if (secrets) openAccount({ id, key, ...secrets, stored: true });
  const user = await readStoredUser();
  if (user) send('UNLOCKED', { user, server: secrets.server, joinedBy: secrets.joinedBy });
  else await endSession({ reason: 'sessionLost' });
}

/** Needs no network: the first request renews the session. */
export async function unlock(password) {
  if (!send('UNLOCK_STARTED')) return;
  const { id, key, refusal } = await releaseKey(password);
  if (refusal) send('UNLOCK_FAILED', { notice: { reason: refusal } });
  if (key) await openStoredSession(id, key).catch(() => endSession({ reason: 'sessionLost' }));
}
