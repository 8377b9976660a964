import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchAllPages, usePagedQuery, useWhileVisible } from '../../shared/api/queryHelpers';
import { fetchMeter, fetchMeters } from './requests';

/** Everything that follows from meters' readings is cached under this key. */
export const LIVE = 'live';

const meterKeys = {
  list: (filters) => [LIVE, 'meters', filters],
  every: [LIVE, 'everyMeter'],
  one: (meterId) => [LIVE, 'meter', meterId],
};

/** After anything that changes a meter, its tenant or its alarms. */
export const refreshLiveData = (queryClient) => queryClient.invalidateQueries({ queryKey: [LIVE] });

export function useMeters(filters) {
  return usePagedQuery({
    queryKey: meterKeys.list(filters),
    fetchPage: (cursor, signal) => fetchMeters({ ...filters, cursor }, signal),
    placeholderData: keepPreviousData,
    ...(filters.search && { meta: { persist: false }, gcTime: 0 }),
    ...useWhileVisible(),
  });
}

/** For a tenant, who has few. */
export function useAllMeters() {
  return useQuery({
    queryKey: meterKeys.every,
    queryFn: ({ signal }) => fetchAllPages((cursor) => fetchMeters({ cursor, limit: 500 }, signal)),
    ...useWhileVisible(),
  });
}

export function useMeter(meterId) {
  return useQuery({
    queryKey: meterKeys.one(meterId),
    queryFn: ({ signal }) => fetchMeter(meterId, signal),
    enabled: Boolean(meterId),
    ...useWhileVisible(),
  });
}
