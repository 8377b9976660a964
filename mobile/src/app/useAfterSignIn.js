import { useEffect, useState } from 'react';
import { useSession } from '../shared/auth';

const isLocked = ({ phase }) => phase === 'locked' || phase === 'unlocking';

/**
 * Loads the rest of the app once the first screen is up, while the person is busy unlocking.
 * Gives its exports. A failure, as when a browser cannot fetch it, goes to the error boundary.
 */
export function useAfterSignIn() {
  const firstScreenIsUp = useSession((session) => session.phase !== 'starting');
  const locked = useSession(isLocked);
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!firstScreenIsUp || result) return;
    import('./afterSignIn').then(setResult, (error) => setResult({ error }));
  }, [firstScreenIsUp, result]);

  useEffect(() => (locked ? result?.rehearse?.() : undefined), [locked, result]);

  if (result?.error) throw result.error;
  return result ?? {};
}
