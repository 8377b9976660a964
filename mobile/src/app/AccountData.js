import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { queryClient } from '../shared/api/queryClient';
import { watchDevice } from '../shared/api/watchDevice';
import { useSession } from '../shared/auth';
import { keepCache } from '../shared/cache/keepCache';

// Raise this when an answer changes shape, so that no screen is handed an older release's data.
const CACHE_FORMAT = 1;

function Cache({ owner, apiUrl, children }) {
  const [restoring, setRestoring] = useState(true);

  useEffect(() => {
    const cache = keepCache(queryClient, owner);
    cache.restored.then(() => setRestoring(false));
    return () => {
      cache.stop();
      queryClient.clear();
    };
  }, [owner]);

  useEffect(() => watchDevice(apiUrl), [apiUrl]);

  // The wait is a few milliseconds, and lets the first screen be drawn once, with its data.
  if (restoring) return null;
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** The signed-in account's server data. Nothing of it stays in memory once this unmounts. */
export function AccountData({ children }) {
  const apiUrl = useSession((session) => session.apiUrl);
  const user = useSession((session) => session.user);
  const owner = [CACHE_FORMAT, apiUrl, user?.id, user?.role, user?.tenantId].join(' ');

  return (
    <Cache key={owner} owner={owner} apiUrl={apiUrl}>
      {children}
    </Cache>
  );
}
