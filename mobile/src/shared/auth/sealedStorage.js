import AsyncStorage from '@react-native-async-storage/async-storage';
import { decrypt, decryptText, encrypt, encryptText } from './cipher';
import { oneAtATime } from './oneAtATime';
import { currentAccount, requireAccount } from './openAccount';

const PREFIX = 'emc.sealed.';
// Android cannot read back a row of more than about 2 MB.
const PIECE_LENGTH = 1_000_000;

// In order, so that a write which began before a wipe cannot land after it.
const inTurn = oneAtATime();

const rowOf = (account, name, piece) => `${PREFIX}${account.id}.${name}#${piece}`;

async function rowsStarting(prefix) {
  return (await AsyncStorage.getAllKeys()).filter((row) => row.startsWith(prefix));
}

async function removeRows(rows) {
  if (rows.length > 0) await AsyncStorage.multiRemove(rows);
}

const piecesOf = (account, name) => rowsStarting(rowOf(account, name, ''));

// A full piece means that another follows, so the last is always short, if need be empty.
async function write(account, name, text) {
  const sealed = await encryptText(account.key, text);
  const pieces = new Map();
  for (let start = 0; start <= sealed.length; start += PIECE_LENGTH) {
    pieces.set(rowOf(account, name, pieces.size), sealed.slice(start, start + PIECE_LENGTH));
  }
  await AsyncStorage.multiSet([...pieces]);
  await removeRows((await piecesOf(account, name)).filter((row) => !pieces.has(row)));
}

async function read(account, name) {
  const pieces = [];
  do {
    pieces.push((await AsyncStorage.getItem(rowOf(account, name, pieces.length))) ?? '');
  } while (pieces.at(-1).length === PIECE_LENGTH);
  return decryptText(account.key, pieces.join(''));
}

function withAccount(onDevice, inMemory) {
  const account = currentAccount();
  if (!account) return Promise.resolve(null);
  return inTurn(async () => {
    const result = await (account.stored ? onDevice(account) : inMemory(account.memory));
    return account === currentAccount() ? (result ?? null) : null;
  });
}

/** AsyncStorage for one account's data: encrypted, out of reach while locked, erased by a wipe. */
export const sealedStorage = {
  getItem: (name) =>
    withAccount(
      (account) => read(account, name),
      (memory) => memory.get(name),
    ),
  setItem: (name, text) =>
    withAccount(
      (account) => write(account, name, text),
      (memory) => void memory.set(name, text),
    ),
  removeItem: (name) =>
    withAccount(
      async (account) => removeRows(await piecesOf(account, name)),
      (memory) => void memory.delete(name),
    ),
};

/** Moves what was held in memory onto the device, now that a lock protects it. */
export const startStoring = (account) =>
  inTurn(async () => {
    for (const [name, text] of account.memory) await write(account, name, text);
    account.memory.clear();
    account.stored = true;
  });

export const eraseSealedStorage = () => inTurn(async () => removeRows(await rowsStarting(PREFIX)));

export const keepsDataOnDevice = () => currentAccount()?.stored ?? false;

export const sealBytes = async (bytes) => encrypt(requireAccount().key, bytes);

/** Null for bytes that another account sealed, or that are damaged. */
export const openBytes = async (bytes) => decrypt(requireAccount().key, bytes);
