import { fromByteArray, toByteArray } from 'base64-js';
import { decryptText, encryptText, randomText } from './cipher';
import { chooseRounds, stretch } from './device/passwordKey';

async function keyFrom(password, { salt, rounds }) {
  // Keyboards differ in how they compose an accented letter.
  const typed = new TextEncoder().encode(password.normalize('NFKC'));
  return fromByteArray(await stretch(typed, toByteArray(salt), rounds));
}

/** No hash of the password is kept: the right one is the one that opens the wrapped key. */
export async function wrapKey(key, password) {
  const cost = { salt: randomText(16), rounds: await chooseRounds() };
  return { ...cost, wrapped: await encryptText(await keyFrom(password, cost), key) };
}

export const unwrapKey = async (wrap, password) =>
  decryptText(await keyFrom(password, wrap), wrap.wrapped);
