// What the tests of sign-in and the lock share.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { harbour } from '../../server/testing/harbour';
import { setAppState } from './doubles/appState';
import { keychain } from './doubles/secureStore';
import { withStandIn } from './index';
import { signInWith } from './signIn';

export const IOS = Platform.OS === 'ios';
export const BIOMETRIC = IOS ? 'Face ID' : 'fingerprint unlock';
export const PASSWORD = 'tide-table';

/** A stand-in with a small organisation in it. */
export function withServer(organisation) {
  const standIn = withStandIn();
  beforeAll(() => standIn.setUp(harbour(organisation)));
  return standIn;
}

/** The same, as the server that the build belongs to. */
export function withOwnServer() {
  const standIn = withServer();
  beforeAll(() => {
    jest.replaceProperty(require('../src/shared/config/server'), 'defaultServer', standIn.url);
  });
  return standIn;
}

/** Gives the token answer that the session began with. */
export async function startSignedIn(standIn, lock, who = 'operator') {
  const answer = await standIn.session(who);
  await signInWith({ server: standIn.url, answer, ...lock });
  return answer;
}

export async function press(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button);
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
}

export async function typePassword(password, button = 'Unlock') {
  await type('App password', password);
  await press(button);
}

export async function typeNewPassword(password, repeat = password) {
  await type('App password', password);
  await type('Repeat password', repeat);
  await press('Save password');
}

/** Leaves the app as a suspended phone does: the clock moves on, and no timer fires. */
export function leaveFor(minutes) {
  act(() => setAppState('background'));
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
  act(() => {
    setAppState('active');
    clock.mockRestore();
  });
}

/** All that is stored and can be read with no prompt, by name. */
export async function storedInTheOpen() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const items = [...keychain.items].map(([name, item]) => [name, item.gated ? '' : item.value]);
  // Whether the phone has a push token says nothing about an account.
  const { 'push.registered': hasPushToken, ...stored } = Object.fromEntries([...rows, ...items]);
  return stored;
}

export async function countRequests(standIn, path) {
  return (await standIn.requests()).filter((request) => request.path.endsWith(path)).length;
}
