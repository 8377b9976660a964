import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../shared/auth';

/**
 * Loads the rest of the app while the person is busy unlocking, and gives its exports. A failure, as
 * when a browser cannot fetch it, goes to the error boundary.
 */
export function useAfterSignIn() {
  const phase = useSession((session) => session.phase);
  // A browser only fetches the code. A phone runs it all, which would hold up the first screen.
  const mayLoad = Platform.OS === 'web' || phase !== 'starting';
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!mayLoad || result) return;
    import('./afterSignIn').then(setResult, (error) => setResult({ error }));
  }, [mayLoad, result]);

  useEffect(() => {
    if (phase !== 'locked' && phase !== 'unlocking') return undefined;
    return result?.rehearse?.({ atOnce: phase === 'unlocking' });
  }, [phase, result]);

  if (result?.error) throw result.error;
  return result ?? {};
}
