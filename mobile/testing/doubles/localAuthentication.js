// authenticateAsync is left out on purpose: it releases no key, and would be a second prompt.
import { FACE, FINGERPRINT, hasHardware, sensor } from './sensor';

export const AuthenticationType = { FINGERPRINT, FACIAL_RECOGNITION: FACE, IRIS: 3 };

export const supportedAuthenticationTypesAsync = async () => sensor.types;

export const hasHardwareAsync = async () => hasHardware();

export const isEnrolledAsync = async () => hasHardware() && sensor.enrolled;
