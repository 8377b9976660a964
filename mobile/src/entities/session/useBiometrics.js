import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { describeBiometrics } from '../../shared/auth';
import { BIOMETRIC_KINDS } from './biometricKinds';

const UNKNOWN = { kind: 'biometrics', obstacle: 'unavailable' };

/** `{name, title, icon, obstacle}`, null until known. Asked again on return from Settings. */
export function useBiometrics() {
  const [biometrics, setBiometrics] = useState(null);
  useEffect(() => {
    async function ask() {
      const { kind, obstacle } = await describeBiometrics().catch(() => UNKNOWN);
      setBiometrics({ ...BIOMETRIC_KINDS[kind], obstacle });
    }
    ask();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && ask(),
    );
    return () => subscription.remove();
  }, []);
  return biometrics;
}
