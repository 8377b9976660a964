// expo-secure-store 57, after SecureStoreModule.swift and .kt, with their messages.
import { Platform } from 'react-native';
import { setAppState } from './appState';
import { hasHardware, sensor } from './sensor';

const IOS = Platform.OS === 'ios';
const IOS_SIZE_LIMIT = 2048;
const AUTH_FAILED =
  'Authentication failed. Provided passphrase/PIN is incorrect or there is no user authentication method configured for this device.';
const REFUSALS = IOS
  ? {
      cancel: 'User canceled the operation.',
      noMatch: AUTH_FAILED,
      deny: AUTH_FAILED,
      lockout: AUTH_FAILED,
    }
  : {
      cancel: 'Could not Authenticate the user: User canceled the authentication. Cancel',
      lockout: 'Could not Authenticate the user: Lockout. Too many attempts. Try again later.',
    };

export const WHEN_UNLOCKED = 5;
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

/** For tests: `items` by "service/key", and `failing` to make the keychain unreachable. */
export const keychain = { items: new Map(), failing: false };

export function resetKeychain() {
  keychain.items.clear();
  keychain.failing = false;
}

function slotOf(key, { keychainService = 'app' }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (keychain.failing) throw new Error('User interaction is not allowed.');
  return `${keychainService}/${key}`;
}

export const canUseBiometricAuthentication = () =>
  hasHardware() && sensor.enrolled && (IOS ? !sensor.lockedOut : sensor.strong);

async function prompt() {
  sensor.prompts += 1;
  setAppState(IOS ? 'inactive' : 'background');
  const answer = sensor.lockedOut ? 'lockout' : await (sensor.answers.shift() ?? 'match');
  setAppState('active');
  if (answer === 'lockout') sensor.lockedOut = true;
  if (answer === 'deny') sensor.denied = true;
  if (answer !== 'match') throw new Error(REFUSALS[answer]);
}

export async function getItemAsync(key, options = {}) {
  const item = keychain.items.get(slotOf(key, options));
  if (!item || (item.gated && item.enrolment !== sensor.enrolment)) return null;
  if (item.gated) await prompt();
  return item.value;
}

export async function setItemAsync(key, value, options = {}) {
  const slot = slotOf(key, options);
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  if (IOS && value.length > IOS_SIZE_LIMIT) throw new Error('The value is too large.');
  const existing = keychain.items.get(slot);
  const gated = Boolean(options.requireAuthentication);
  if (gated && (!IOS || existing)) await prompt();
  const accessible = existing?.accessible ?? options.keychainAccessible ?? WHEN_UNLOCKED;
  keychain.items.set(slot, { value, gated, enrolment: sensor.enrolment, accessible });
}

export async function deleteItemAsync(key, options = {}) {
  keychain.items.delete(slotOf(key, options));
}
