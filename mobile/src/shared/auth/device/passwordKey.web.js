// With no keychain behind it, the password gets the full count that OWASP advises for PBKDF2.
const ROUNDS = 600_000;

/** Browsers give WebCrypto only to pages on https or localhost. */
export const canUsePassword = () => Boolean(crypto.subtle);

export async function stretch(password, salt, iterations) {
  const key = await crypto.subtle.importKey('raw', password, 'PBKDF2', false, ['deriveBits']);
  const method = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
  return new Uint8Array(await crypto.subtle.deriveBits(method, key, 256));
}

export const chooseRounds = async () => ROUNDS;
