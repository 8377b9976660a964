// Each phone's biometric goes by its own name: `name` within a sentence, `title` at its start.
export const BIOMETRIC_KINDS = {
  faceId: { name: 'Face ID', title: 'Face ID', icon: 'scan' },
  touchId: { name: 'Touch ID', title: 'Touch ID', icon: 'finger-print' },
  fingerprint: { name: 'fingerprint unlock', title: 'Fingerprint unlock', icon: 'finger-print' },
  face: { name: 'face unlock', title: 'Face unlock', icon: 'scan' },
  biometrics: { name: 'biometric unlock', title: 'Biometric unlock', icon: 'finger-print' },
};
