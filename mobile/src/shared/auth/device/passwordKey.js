import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';

// PBKDF2 runs in JavaScript here, so its cost is fitted to the phone. The keychain and the limit
// on attempts carry the protection.
const TARGET_MS = 500;
const TRIAL_ROUNDS = 1000;
const MIN_ROUNDS = 10_000;
const MAX_ROUNDS = 600_000;

export const canUsePassword = () => true;

export const stretch = (password, salt, rounds) =>
  pbkdf2Async(sha256, password, salt, { c: rounds, dkLen: 32, asyncTick: 50 });

export async function chooseRounds() {
  const started = performance.now();
  await stretch(new Uint8Array(8), new Uint8Array(16), TRIAL_ROUNDS);
  const fitting = Math.round((TRIAL_ROUNDS * TARGET_MS) / (performance.now() - started));
  return Math.min(MAX_ROUNDS, Math.max(MIN_ROUNDS, fitting));
}
