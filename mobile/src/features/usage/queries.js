import { useQuery } from '@tanstack/react-query';
import { useWhileVisible } from '../../shared/api/queryHelpers';
import { fetchUsage } from './requests';

const REFRESH_MS = 5 * 60_000;

/** A summary of the period for each group of meters that may be added up, or for one meter. */
export function useUsage({ span, from }, meterId) {
  const params = { span, date: from, meterId };
  return useQuery({
    queryKey: ['usage', params],
    queryFn: ({ signal }) => fetchUsage(params, signal),
    ...useWhileVisible(REFRESH_MS),
  });
}
