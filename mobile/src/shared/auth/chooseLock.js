import { eraseGatedKey, storeGatedKey } from './device/biometrics';
import { markInstalled } from './installation';
import { hasLock, NO_LOCK } from './machine';
import { assertStillOpen, requireAccount } from './openAccount';
import { wrapKey } from './passwordWrap';
import { startStoring } from './sealedStorage';
import { send, useSession } from './sessionStore';
import { wipeDevice } from './signOut';
import { storeUser } from './tokens';
import { lockOf, readSecrets, storeSession, writeLockRecord } from './vault';

async function store(account, record) {
  // The token is already there, and may be newer than the one in this tab's memory.
  if (account.stored) return writeLockRecord(record);
  try {
    await markInstalled();
    // The token first: a renewal looks for it there as soon as the account counts as stored.
    await storeSession(account, record);
    await startStoring(account);
  } catch (error) {
    await stopStoring(account);
    throw error;
  }
}

async function stopStoring(account) {
  account.stored = false;
  await storeUser(useSession.getState().user);
  await wipeDevice();
}

/**
 * Sets or changes the ways to unlock. Gives the reason where the biometric prompt refused, and then
 * nothing has changed.
 */
export async function chooseLock({ biometric = false, password }) {
  const account = requireAccount();
  const passwordWrap = password ? await wrapKey(account.key, password) : null;
  if (biometric && !useSession.getState().lock?.biometric) {
    const { refusal } = await storeGatedKey(account.key);
    if (refusal) {
      await eraseGatedKey();
      return refusal;
    }
  }
  assertStillOpen(account);
  const record = { id: account.id, biometric, passwordWrap };
  await store(account, record);
  if (!biometric) await eraseGatedKey();
  send('LOCK_CHOSEN', { lock: lockOf(record) });
  return null;
}

/** Skip: the session lives in memory only, and whatever was stored is erased. */
export async function chooseNoLock() {
  const account = requireAccount();
  if (hasLock(useSession.getState().lock)) {
    Object.assign(account, await readSecrets(account.key));
    await stopStoring(account);
  }
  send('LOCK_CHOSEN', { lock: NO_LOCK });
}
