// A browser cannot put a key behind a biometric, so the web build never offers one.
const refuse = async () => ({ refusal: 'noHardware' });

export const describeBiometrics = async () => ({ kind: 'biometrics', obstacle: 'noHardware' });
export const isPrompting = () => false;
export const readGatedKey = refuse;
export const storeGatedKey = refuse;
export const eraseGatedKey = async () => {};
