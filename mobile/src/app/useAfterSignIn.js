import { useEffect, useState } from 'react';
import { useSession } from '../shared/auth';

/**
 * Loads the rest of the app once the first screen is up, while the person is busy unlocking.
 * Gives its exports. A failure, as when a browser cannot fetch it, goes to the error boundary.
 */
export function useAfterSignIn() {
  const firstScreenIsUp = useSession((session) => session.phase !== 'starting');
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (!firstScreenIsUp || result) return undefined;
    const fail = (error) => setResult({ error });
    function arrive(loaded) {
      if (useSession.getState().phase === 'locked') loaded.rehearse();
      setResult(loaded);
    }
    const load = () => import('./afterSignIn').then(arrive).catch(fail);
    // The second frame begins once the first has been painted.
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(load)));
    return () => cancelAnimationFrame(frame);
  }, [firstScreenIsUp, result]);

  if (result?.error) throw result.error;
  return result ?? {};
}
