import { useState } from 'react';
import { useRefreshControls } from './refreshing';

/** Spins only for a refresh that the person asked for, so that polling moves nothing. */
export function useRefresh(query, others = []) {
  const [refreshing, setRefreshing] = useState(false);
  const controls = useRefreshControls(refreshing, async () => {
    setRefreshing(true);
    await Promise.allSettled([query, ...others].map((each) => each.refetch()));
    setRefreshing(false);
  });
  return query ? controls : {};
}
