import { useEffect, useState } from 'react';
import { useSession } from '../shared/auth';

/**
 * Loads the rest of the app once the first screen is up, while the person is busy unlocking.
 * Gives its exports. A failure, as when a browser cannot fetch it, goes to the error boundary.
 */
export function useAfterSignIn() {
  const phase = useSession((session) => session.phase);
  const firstScreenIsUp = phase !== 'starting';
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!firstScreenIsUp || result) return;
    import('./afterSignIn').then(setResult, (error) => setResult({ error }));
  }, [firstScreenIsUp, result]);

  useEffect(() => {
    if (phase !== 'locked' && phase !== 'unlocking') return undefined;
    return result?.rehearse?.({ atOnce: phase === 'unlocking' });
  }, [phase, result]);

  if (result?.error) throw result.error;
  return result ?? {};
}
