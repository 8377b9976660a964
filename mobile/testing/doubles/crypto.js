// expo-crypto 57 on Node's cryptography, so that what is sealed in a test is really sealed.
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { Platform } from 'react-native';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

// A string given to the AES calls means base64.
const bytesOf = (input) =>
  typeof input === 'string' ? Buffer.from(input, 'base64') : Buffer.from(input);

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const CryptoEncoding = { HEX: 'hex', BASE64: 'base64' };

export const digestStringAsync = async (algorithm, text, { encoding = 'hex' } = {}) =>
  createHash(algorithm).update(text).digest(encoding);

export function getRandomValues(bytes) {
  bytes.set(randomBytes(bytes.length));
  return bytes;
}

export const AESEncryptionKey = {
  import: async (input, encoding) => ({ secret: Buffer.from(input, encoding) }),
};

const sealedData = (content) => ({
  content,
  combined: async (format) =>
    format === 'base64' ? content.toString('base64') : new Uint8Array(content),
});

export const AESSealedData = {
  fromCombined(combined) {
    if (Platform.OS === 'android' && typeof combined === 'string') {
      throw new Error('Cannot convert a string to a Kotlin ByteArray.');
    }
    return sealedData(bytesOf(combined));
  },
};

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key.secret, iv);
  const parts = [iv, cipher.update(bytesOf(plaintext)), cipher.final(), cipher.getAuthTag()];
  return sealedData(Buffer.concat(parts));
}

export async function aesDecryptAsync({ content }, key) {
  const decipher = createDecipheriv('aes-256-gcm', key.secret, content.subarray(0, IV_LENGTH));
  decipher.setAuthTag(content.subarray(-TAG_LENGTH));
  const ciphertext = content.subarray(IV_LENGTH, -TAG_LENGTH);
  return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}
