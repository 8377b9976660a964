import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { setConnected } from '../../../testing/doubles/netInfo';
import { keychain, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from '../../../testing/doubles/secureStore';
import { sensor } from '../../../testing/doubles/sensor';
import {
  countRequests,
  leaveFor,
  PASSWORD,
  startSignedIn,
  storedInTheOpen,
  withOwnServer,
} from '../../../testing/session';
import { relaunch } from '../../../testing/signIn';
import { api } from '../api/client';
import {
  chooseLock,
  chooseNoLock,
  keepsDataOnDevice,
  onLock,
  onWipe,
  openBytes,
  runSession,
  sealBytes,
  sealedStorage,
  SessionEndedError,
  signOut,
  unlock,
  useSession,
} from './index';
import { exchangeRefreshToken } from './requests';

const standIn = withOwnServer();
const phase = () => useSession.getState().phase;
const renewals = () => countRequests(standIn, '/auth/refresh');
const refuseTokenOnce = () => standIn.setFault({ status: 401, path: '/me', times: 1 });

let stops = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

async function launch() {
  stops.splice(0).forEach((stop) => stop());
  await relaunch();
  stops = [runSession()];
  await waitFor(() => expect(phase()).not.toBe('starting'), { interval: 5 });
}

describe('what is stored', () => {
  test('holds no token, password, name or data that can be read without the key', async () => {
    const answer = await startSignedIn(standIn, { password: PASSWORD, biometric: true });
    await sealedStorage.setItem('bills', 'Total 5,220.23');

    const values = Object.values(await storedInTheOpen());
    const decoded = values.map((value) => Buffer.from(value, 'base64').toString());
    const { access_token: access, refresh_token: refresh, user } = answer;
    for (const secret of [access, refresh, user.email, PASSWORD, '5,220.23']) {
      expect([...values, ...decoded].join()).not.toContain(secret);
    }
    const key = keychain.items.get('emc.gated/emc.key');
    expect(key.gated).toBe(true);
    expect(values.join()).not.toContain(key.value);
    for (const item of keychain.items.values()) {
      expect(item.accessible).toBe(WHEN_UNLOCKED_THIS_DEVICE_ONLY);
    }
  });

  test('is out of reach while locked, and back after unlocking with no network', async () => {
    await startSignedIn(standIn, { password: PASSWORD });
    await sealedStorage.setItem('note', 'Überfällig ⚡');
    const sealed = await sealBytes(Uint8Array.of(1, 2, 3));
    setConnected(false);
    await launch();

    await sealedStorage.setItem('note', 'written while locked');
    expect(await sealedStorage.getItem('note')).toBeNull();
    await expect(openBytes(sealed)).rejects.toThrow(SessionEndedError);
    await expect(api.get('/me')).rejects.toThrow(SessionEndedError);

    await unlock(PASSWORD);
    expect(await sealedStorage.getItem('note')).toBe('Überfällig ⚡');
    expect([...(await openBytes(sealed))]).toEqual([1, 2, 3]);
  });

  test('does not open for the next account', async () => {
    await startSignedIn(standIn, { password: PASSWORD });
    const sealed = await sealBytes(Uint8Array.of(1));
    await startSignedIn(standIn, { password: PASSWORD }, 'tenant');
    expect(await openBytes(sealed)).toBeNull();
  });

  // 749,972 bytes seal to exactly one full piece.
  test.each([749_972, 1_700_000])('keeps %i bytes in rows that Android can read', async (size) => {
    await startSignedIn(standIn, { password: PASSWORD });
    const text = 'x'.repeat(size);
    await sealedStorage.setItem('big', text);
    expect((await sealedStorage.getItem('big')) === text).toBe(true);
    const longest = async () =>
      Math.max(...Object.values(await storedInTheOpen()).map((row) => row?.length ?? 0));
    expect(await longest()).toBeLessThan(2_000_000);

    await sealedStorage.setItem('big', 'small');
    expect(await sealedStorage.getItem('big')).toBe('small');
    expect(await longest()).toBeLessThan(2000);
  });

  test('is nothing under Skip, and follows a later change of mind both ways', async () => {
    await startSignedIn(standIn);
    await sealedStorage.setItem('note', 'kept');
    expect([keepsDataOnDevice(), await storedInTheOpen()]).toEqual([false, {}]);

    await chooseLock({ password: PASSWORD });
    await launch();
    await unlock(PASSWORD);
    expect(await sealedStorage.getItem('note')).toBe('kept');

    await chooseNoLock();
    expect(await storedInTheOpen()).toEqual({});
    expect(await api.get('/me')).toMatchObject({ role: 'operator' });
    await launch();
    expect(phase()).toBe('signedOut');
  });

  test('is not half written when the keychain fails during setup', async () => {
    await startSignedIn(standIn);
    keychain.failing = true;
    await expect(chooseLock({ password: PASSWORD })).rejects.toThrow();
    expect([keepsDataOnDevice(), await storedInTheOpen()]).toEqual([false, {}]);
  });
});

describe('renewal', () => {
  test('many 401s at once cause one, and it never prompts', async () => {
    await startSignedIn(standIn, { biometric: true });
    const [before, prompts] = [await renewals(), sensor.prompts];
    await standIn.advanceClock(16 * 60_000);
    await Promise.all(Array.from({ length: 12 }, () => api.get('/me')));
    expect([await renewals(), sensor.prompts]).toEqual([before + 1, prompts]);
  });

  test('stores each rotated token, so launch after launch gets in', async () => {
    await startSignedIn(standIn, { password: PASSWORD });
    for (let launches = 0; launches < 3; launches += 1) {
      await launch();
      await unlock(PASSWORD);
      expect(await api.get('/me')).toMatchObject({ role: 'operator' });
    }
  });

  test.each([
    ['a dropped connection', { drop: true }, 'offline'],
    ['a lost reply', { loseReply: true }, 'offline'],
    ['a 503', { status: 503 }, 'server'],
    ['a proxy’s 403', { status: 403 }, 'forbidden'],
  ])('%s signs nobody out', async (_, fault, kind) => {
    await startSignedIn(standIn, { password: PASSWORD });
    await launch();
    await unlock(PASSWORD);
    await standIn.setFault({ ...fault, path: '/auth/refresh', times: 1 });
    await expect(api.get('/me')).rejects.toMatchObject({ kind });
    expect(phase()).toBe('open');
    expect(await api.get('/me')).toMatchObject({ role: 'operator' });
  });

  test('a 401 that outlives its account is not retried as the next account', async () => {
    await startSignedIn(standIn);
    const before = await countRequests(standIn, '/me');
    await standIn.setFault({ delayMs: 60_000, status: 401, path: '/me', times: 1 });
    const outcome = api.get('/me').catch((error) => error);
    await waitFor(async () => expect(await countRequests(standIn, '/me')).toBe(before + 1));
    await startSignedIn(standIn, {}, 'tenant');
    await standIn.clearFaults();

    expect(await outcome).toBeInstanceOf(SessionEndedError);
    expect(await countRequests(standIn, '/me')).toBe(before + 1);
  });

  test('a lock during one gives its token to nobody, and the session survives', async () => {
    await startSignedIn(standIn, { password: PASSWORD });
    stops.push(runSession());
    const before = await renewals();
    await refuseTokenOnce();
    await standIn.setFault({ delayMs: 60_000, path: '/auth/refresh', times: 1 });
    const outcome = api.get('/me').catch((error) => error);
    await waitFor(async () => expect(await renewals()).toBe(before + 1));
    leaveFor(5);
    await standIn.clearFaults();

    expect(await outcome).toBeInstanceOf(SessionEndedError);
    await unlock(PASSWORD);
    expect(await api.get('/me')).toMatchObject({ role: 'operator' });
  });
});

describe('nothing of the account is left after', () => {
  const [locked, wiped] = [jest.fn(), jest.fn()];
  const who = (email) => ({ role: 'operator', email });
  let answer;

  async function signedIn(email) {
    answer = await startSignedIn(standIn, { password: PASSWORD, biometric: true }, who(email));
    await sealedStorage.setItem('queries', 'cached');
    jest.clearAllMocks();
  }

  beforeAll(() => {
    onWipe(() => Promise.reject(new Error('One clean-up fails.')));
    onLock(locked);
    onWipe(wiped);
  });

  async function expectWiped() {
    expect(useSession.getState()).toMatchObject({ phase: 'signedOut', user: null });
    expect(await storedInTheOpen()).toEqual({});
    expect(locked).toHaveBeenCalled();
    expect(wiped).toHaveBeenCalled();
  }

  test('a sign-out, which also ends the session on the server', async () => {
    await signedIn('leaver@harbour.example');
    await signOut();
    await expectWiped();
    await waitFor(() =>
      expect(exchangeRefreshToken(standIn.url, answer.refresh_token)).rejects.toMatchObject({
        code: 'session_ended',
      }),
    );
  });

  test('a sign-out with no network', async () => {
    await signedIn('offline@harbour.example');
    setConnected(false);
    await signOut();
    await expectWiped();
  });

  test('a sign-out that the keychain failed, once the app is launched again', async () => {
    await signedIn('unlucky@harbour.example');
    keychain.failing = true;
    await signOut();
    keychain.failing = false;
    await launch();
    await expectWiped();
  });

  test('a refused renewal', async () => {
    await signedIn('disabled@harbour.example');
    await standIn.disable(who('disabled@harbour.example'));
    await expect(api.get('/me')).rejects.toThrow(SessionEndedError);
    await expectWiped();
    expect(useSession.getState().notice).toEqual({ reason: 'sessionEnded' });
  });

  test('a reinstall, which the keychain outlives', async () => {
    await signedIn('reinstall@harbour.example');
    await AsyncStorage.clear();
    await launch();
    await expectWiped();
  });

  test('the app is killed while the fifth password is being checked', async () => {
    await signedIn('guesser@harbour.example');
    keychain.items.get('app/emc.attempts').value = '5';
    await launch();
    await expectWiped();
  });
});

test('a keychain that cannot be read at launch is not erased', async () => {
  await startSignedIn(standIn, { password: PASSWORD });
  keychain.failing = true;
  await launch();
  expect(useSession.getState().notice).toEqual({ reason: 'storageFailed' });
  keychain.failing = false;
  await launch();
  await unlock(PASSWORD);
  expect(phase()).toBe('open');
});
