import { exclusively } from './device/keychain';
import { assertStillOpen, requireAccount, SessionEndedError } from './openAccount';
import { exchangeRefreshToken } from './requests';
import { sealedStorage } from './sealedStorage';
import { send, useSession } from './sessionStore';
import { endSession } from './signOut';
import { readSecrets, updateSecrets } from './vault';

const USER = 'user';
// Renewing a little early spares the request that would have met a 401.
const USABLE_SHARE = 0.9;

export const readStoredUser = async () => JSON.parse(await sealedStorage.getItem(USER));

export const storeUser = (user) => sealedStorage.setItem(USER, JSON.stringify(user));

export function holdAccessToken(account, answer) {
  const usableUntil = Date.now() + answer.expires_in * 1000 * USABLE_SHARE;
  account.access = { token: answer.access_token, usableUntil };
  account.accessTokens.add(answer.access_token);
}

/** Takes in a newer record of the signed-in user. A change of role ends the session instead. */
export async function takeInUser(user) {
  if (JSON.stringify(user) === JSON.stringify(useSession.getState().user)) return;
  send('RENEWED', { user });
  // On a full disk the older record stays, which still unlocks.
  await storeUser(user).catch(() => {});
}

async function refused(account) {
  assertStillOpen(account);
  await endSession({ reason: 'sessionEnded' });
  throw new SessionEndedError();
}

// The stored token is read afresh, since another tab of the web build may have rotated it.
async function latestRefreshToken(account) {
  return account.stored ? (await readSecrets(account.key))?.refreshToken : account.refreshToken;
}

async function renew(account) {
  const refreshToken = await latestRefreshToken(account);
  if (!refreshToken) return refused(account);
  // Only the server's own refusal ends a session: not a timeout, a 5xx or a proxy's 401.
  const answer = await exchangeRefreshToken(account.server, refreshToken).catch((error) =>
    error.code === 'session_ended' ? refused(account) : Promise.reject(error),
  );
  account.refreshToken = answer.refresh_token;
  await updateSecrets(account);
  assertStillOpen(account);
  holdAccessToken(account, answer);
  await takeInUser(answer.user);
  return answer.access_token;
}

/** Renews now. Everyone who asks meanwhile shares the one renewal, and it never prompts. */
async function renewSession() {
  const account = requireAccount();
  account.renewal ??= exclusively(`renewal.${account.id}`, () => renew(account)).finally(() => {
    account.renewal = null;
  });
  const token = await account.renewal;
  assertStillOpen(account);
  return token;
}

/** The token for a request to the store's `apiUrl`. */
export async function currentAccessToken() {
  const { access, server } = requireAccount();
  if (server !== useSession.getState().server) throw new SessionEndedError();
  return access && Date.now() < access.usableUntil ? access.token : renewSession();
}

/** The token to retry with after a 401. One that was refused late has been replaced already. */
export async function renewAccessToken(refusedToken) {
  const { access, accessTokens } = requireAccount();
  // A slow request can outlive its account, and must not be sent again with the next one's token.
  if (!accessTokens.has(refusedToken)) throw new SessionEndedError();
  return access.token !== refusedToken ? access.token : renewSession();
}
