import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { THIS_DEVICE_ONLY } from './keychain';

// Reading this item is itself the prompt, so expo-local-authentication is only asked what the phone
// has. It gets a service of its own, since Android drops a whole service when enrolment changes.
const ITEM = 'emc.key';
const GATED = { ...THIS_DEVICE_ONLY, keychainService: 'emc.gated', requireAuthentication: true };

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;

function kindOf(types) {
  if (Platform.OS === 'ios') return types.includes(FINGERPRINT) ? 'touchId' : 'faceId';
  if (types.length !== 1) return 'biometrics';
  return { [FINGERPRINT]: 'fingerprint', [FACIAL_RECOGNITION]: 'face' }[types[0]] ?? 'biometrics';
}

async function obstacleFor(types) {
  if (SecureStore.canUseBiometricAuthentication()) return null;
  const ios = Platform.OS === 'ios';
  // iOS reports a sensor that the user has denied the app as missing, yet still names its type.
  if (!(await LocalAuthentication.hasHardwareAsync())) {
    return ios && types.length > 0 ? 'denied' : 'noHardware';
  }
  if (!(await LocalAuthentication.isEnrolledAsync())) return 'notEnrolled';
  // Enrolled but unusable: locked out on iOS; on Android, a sensor too weak to guard a key.
  return ios ? 'lockedOut' : 'unavailable';
}

/** What the phone's biometric is, and what, if anything, keeps it from being used now. */
export async function describeBiometrics() {
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return { kind: kindOf(types), obstacle: await obstacleFor(types) };
}

// expo-secure-store tells refusals apart only by their message.
async function refusalIn({ message }) {
  if (/User canceled|: Timeout/.test(message)) {
    return (await describeBiometrics()).obstacle ?? 'cancelled';
  }
  if (/: Lockout/.test(message)) return 'lockedOut';
  const { obstacle } = await describeBiometrics();
  // The match that fails last also locks the sensor, and is a failed match all the same.
  const sensorWasUsed = obstacle === null || obstacle === 'lockedOut';
  if (sensorWasUsed && /Authentication failed/.test(message)) return 'noMatch';
  return obstacle ?? 'unavailable';
}

let prompting = false;

/** The system's prompt takes the app out of the foreground, which is not the user leaving. */
export const isPrompting = () => prompting;

async function prompt(authenticationPrompt, reachKey) {
  const { obstacle } = await describeBiometrics();
  if (obstacle) return { refusal: obstacle };
  prompting = true;
  try {
    const key = await reachKey({ ...GATED, authenticationPrompt });
    return key ? { key } : { refusal: 'enrolmentChanged' };
  } catch (error) {
    return { refusal: await refusalIn(error) };
  } finally {
    prompting = false;
  }
}

/** Prompts, and gives `{key}` or `{refusal}`. */
export const readGatedKey = () =>
  prompt('Unlock Energy Companion', (options) => SecureStore.getItemAsync(ITEM, options));

/** Prompts once, and answers as readGatedKey does. */
export const storeGatedKey = (key) =>
  prompt('Confirm that it is you', async (options) => {
    await eraseGatedKey();
    await SecureStore.setItemAsync(ITEM, key, options);
    // Android has just prompted. iOS does not on creation: reading asks for leave and proves a match.
    return Platform.OS === 'ios' ? SecureStore.getItemAsync(ITEM, options) : key;
  });

export const eraseGatedKey = () => SecureStore.deleteItemAsync(ITEM, GATED);
