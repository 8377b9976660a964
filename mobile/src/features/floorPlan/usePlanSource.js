import { useEffect, useState } from 'react';
import { currentAccessToken, renewAccessToken, useSession } from '../../shared/auth';

const FRESH = { refusedToken: null, hasFailed: false };

/**
 * The plan as an image source that carries the bearer token. An image's request bypasses the API
 * client and its failure has no status, so the first one is taken for a 401 and renews the token.
 */
export function usePlanSource(planImageUrl) {
  const apiUrl = useSession((session) => session.apiUrl);
  const [attempt, setAttempt] = useState(FRESH);
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (attempt.hasFailed) return undefined;
    let isWanted = true;
    const { refusedToken } = attempt;
    const uri = apiUrl + planImageUrl.replace(/^\/api/, '');
    const settle = (token) => {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      if (isWanted) setLoaded({ attempt, token, source: { uri, headers } });
    };
    // With no token to be had, a plan seen before may still be in the image cache.
    (refusedToken ? renewAccessToken(refusedToken) : currentAccessToken()).then(settle, () =>
      settle(null),
    );
    return () => {
      isWanted = false;
    };
  }, [apiUrl, planImageUrl, attempt]);

  const mayRenew = !attempt.refusedToken && loaded?.token;
  return {
    source: loaded?.attempt === attempt ? loaded.source : null,
    hasFailed: attempt.hasFailed,
    onError: () => setAttempt(mayRenew ? { refusedToken: loaded.token } : { hasFailed: true }),
    retry: () => setAttempt({ ...FRESH }),
  };
}
