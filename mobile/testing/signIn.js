import { act, cleanupAsync } from '@testing-library/react-native';

// Loaded on use, so that a test file's own jest.mock calls apply to the app's modules.
const auth = (name) => require(`../src/shared/auth/${name}`);

/** Loses all that the app holds in memory about a session, and keeps what it has stored. */
export async function forgetSession() {
  const { useSession } = auth('sessionStore');
  useSession.setState(useSession.getInitialState(), true);
  await auth('openAccount').closeAccount();
}

/** Kills the app. Render it again to launch it. */
export async function relaunch() {
  await cleanupAsync();
  await forgetSession();
}

/**
 * Starts signed in, from a token answer, before the app is rendered. With a `password` or
 * `biometric: true` the session is stored; with neither, Unlock setup is skipped.
 */
export async function signInWith({ server, answer, password, biometric }) {
  const { send } = auth('sessionStore');
  const { chooseLock, chooseNoLock } = auth('chooseLock');
  await relaunch();
  await auth('signOut').wipeDevice();
  await auth('installation').rememberServer(server);
  send('FOUND_NOTHING', { server });
  send('SIGN_IN_STARTED');
  await auth('signIn').beginSession(server, answer);
  await (password || biometric ? chooseLock({ password, biometric }) : chooseNoLock());
}

/** Unlocks the rendered app, as typing the password on the Unlock screen does. */
export const unlockWith = (password) => act(() => auth('unlock').unlock(password));
