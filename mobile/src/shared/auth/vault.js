// The stored session. Each part is its own keychain item, far below the 2 KB that iOS can refuse.
import { decryptText, encryptText } from './cipher';
import { eraseGatedKey } from './device/biometrics';
import { exclusively, keychain } from './device/keychain';

const LOCK = 'emc.lock';
const SECRETS = 'emc.secrets';
const ATTEMPTS = 'emc.attempts';

/** `{id, biometric, passwordWrap}`, or null where no session is stored. */
export async function readLockRecord() {
  const text = await keychain.read(LOCK);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const writeLockRecord = (record) => keychain.write(LOCK, JSON.stringify(record));

export const lockOf = (record) => ({
  biometric: record.biometric,
  password: Boolean(record.passwordWrap),
});

export const readAttempts = async () => Number(await keychain.read(ATTEMPTS)) || 0;

export const writeAttempts = (count) => keychain.write(ATTEMPTS, String(count));

/** `{server, refreshToken, joinedBy}`, or null where this key does not open them. */
export const readSecrets = async (key) =>
  JSON.parse(await decryptText(key, await keychain.read(SECRETS)));

// The server is sealed with its token, so that the token can never be paired with another address.
async function writeSecrets({ key, server, refreshToken, joinedBy }) {
  const secrets = JSON.stringify({ server, refreshToken, joinedBy });
  await keychain.write(SECRETS, await encryptText(key, secrets));
}

/** The lock record goes last: until it is there, a launch finds no session. */
export const storeSession = (account, record) =>
  exclusively('vault', async () => {
    await writeSecrets(account);
    await writeAttempts(0);
    await writeLockRecord(record);
  });

/** Stores a renewed token, unless the session has been wiped or replaced meanwhile. */
export const updateSecrets = (account) =>
  exclusively('vault', async () => {
    if ((await readLockRecord())?.id === account.id) await writeSecrets(account);
  });

export const eraseVault = () =>
  exclusively('vault', () =>
    Promise.allSettled([...[LOCK, SECRETS, ATTEMPTS].map(keychain.erase), eraseGatedKey()]),
  );
