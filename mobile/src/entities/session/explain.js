import { MAX_ATTEMPTS } from '../../shared/auth';
import { countOf } from '../../shared/format';
import { BIOMETRIC_KINDS } from './biometricKinds';

const CAUSES = {
  cancelled: ({ title }) => `${title} was cancelled.`,
  noMatch: ({ title }) => `${title} did not recognise you.`,
  lockedOut: ({ title }) => `${title} is locked after too many tries.`,
  denied: ({ title }) => `${title} is turned off for this app in Settings.`,
  notEnrolled: ({ title }) => `${title} is not set up in this phone’s settings.`,
  noHardware: ({ title }) => `${title} is not available on this phone.`,
  unavailable: ({ title }) => `${title} cannot be used just now.`,
  enrolmentChanged: ({ title }) =>
    `${title} has changed on this phone, so it no longer opens the app.`,
  wrongPassword: () => 'That password is not right.',
  storageFailed: () => 'This device’s secure storage could not be reached.',
  tooManyAttempts: () =>
    `After ${MAX_ATTEMPTS} failed attempts, your data was erased from this device.`,
  sessionEnded: () => 'Your session has ended.',
  sessionLost: () => 'Your saved session could not be opened.',
  leftWithoutLock: () => 'You were away for five minutes with no unlock method set.',
  invitationSpent: () => 'This invitation has expired or has already been used.',
  invitationBroken: () => 'Part of this invitation link is missing.',
  invitationServer: () => 'This invitation does not name a secure (https) server.',
};

/** The sentence that says why, for a notice of the session's machine. */
export const causeOf = ({ reason, message }, biometrics) =>
  message ?? CAUSES[reason](biometrics ?? BIOMETRIC_KINDS.biometrics);

export const triesWarning = (triesLeft) =>
  `${countOf(triesLeft, 'attempt')} left before this device is signed out and its data erased.`;

export function describeLock(lock, biometrics) {
  const { title } = biometrics ?? BIOMETRIC_KINDS.biometrics;
  if (lock?.biometric) return lock.password ? `${title} and app password` : title;
  return lock?.password ? 'App password' : 'None';
}
