import { fromByteArray, toByteArray } from 'base64-js';
import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  getRandomValues,
} from 'expo-crypto';

// AES-256-GCM. Keys are base64 text, which is the form that the keychain takes.

export const randomText = (bytes) => fromByteArray(getRandomValues(new Uint8Array(bytes)));

export const newKey = () => randomText(32);

export async function encrypt(key, bytes, format = 'bytes') {
  const sealed = await aesEncryptAsync(bytes, await AESEncryptionKey.import(key, 'base64'));
  return sealed.combined(format);
}

/** Null where the key is not the one that sealed the bytes, or they were changed. */
export async function decrypt(key, bytes) {
  const imported = await AESEncryptionKey.import(key, 'base64');
  try {
    return await aesDecryptAsync(AESSealedData.fromCombined(bytes), imported);
  } catch {
    return null;
  }
}

export const encryptText = (key, text) => encrypt(key, new TextEncoder().encode(text), 'base64');

export async function decryptText(key, sealed) {
  if (!sealed || sealed.length % 4 !== 0) return null;
  // Android's fromCombined refuses base64, so it is decoded here.
  const bytes = await decrypt(key, toByteArray(sealed));
  return bytes && new TextDecoder().decode(bytes);
}
