// The phone's biometric sensor, which the secure store's and local authentication's doubles share.
import { Platform } from 'react-native';

export const FINGERPRINT = 1;
export const FACE = 2;

export const sensor = {};

export function resetSensor() {
  Object.assign(sensor, {
    types: [Platform.OS === 'ios' ? FACE : FINGERPRINT],
    enrolled: true,
    enrolment: 1, // rises when a face or finger is added or removed
    strong: true, // Android: a weak sensor cannot guard a key
    denied: false, // iOS: the user has refused the app Face ID
    lockedOut: false,
    // How the coming prompts end: 'match' (also once this is empty), 'cancel', 'noMatch' (iOS),
    // 'deny' (iOS), 'lockout', or a promise of one of them.
    answers: [],
    prompts: 0,
  });
}

export const hasHardware = () => sensor.types.length > 0 && !sensor.denied;
