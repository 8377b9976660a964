// The only place where secrets are held in the clear, and only between an unlock and the next lock.
import { runLockCleanUps } from './cleanUps';

export class SessionEndedError extends Error {
  constructor() {
    super('You are no longer signed in.');
    this.name = 'SessionEndedError';
  }
}

let current = null;

/** `stored` is false until a lock is chosen, and under Skip: values then live in `memory`. */
export function openAccount({ id, key, server, refreshToken, joinedBy, stored }) {
  current = {
    id,
    key,
    server,
    refreshToken,
    joinedBy,
    stored,
    access: null,
    accessTokens: new Set(), // all that it has had since it was opened
    renewal: null,
    memory: new Map(),
  };
  return current;
}

export const currentAccount = () => current;

export function requireAccount() {
  if (!current) throw new SessionEndedError();
  return current;
}

/** Work that awaited something calls this before it goes on: the app may have locked meanwhile. */
export function assertStillOpen(account) {
  if (account !== current) throw new SessionEndedError();
}

export async function closeAccount() {
  current = null;
  await runLockCleanUps();
}
