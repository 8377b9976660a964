import { runWipeCleanUps } from './cleanUps';
import { removeMarker } from './installation';
import { closeAccount, currentAccount } from './openAccount';
import { revokeSession } from './requests';
import { eraseSealedStorage } from './sealedStorage';
import { send } from './sessionStore';
import { eraseVault, readLockRecord } from './vault';

/** The keys go first: if the app is killed midway, what is left cannot be read. */
export async function wipeDevice() {
  await Promise.allSettled([eraseVault(), removeMarker()]);
  await Promise.allSettled([eraseSealedStorage(), runWipeCleanUps()]);
}

/** Leaves nothing of the account here. The server is told, but never waited for. */
export async function discardAccount() {
  const account = currentAccount();
  await closeAccount();
  // In a browser, another tab may since have stored a session of its own.
  const record = account && (await readLockRecord().catch(() => null));
  if (!record || record.id === account.id) await wipeDevice();
  if (account) revokeSession(account).catch(() => {});
}

/** Wipes the device and shows Welcome, with the reason where the user did not ask for it. */
export async function endSession(notice) {
  if (!send('ENDED', { notice })) return;
  await discardAccount();
  send('WIPED');
}

export const signOut = () => endSession(null);
