import { useQuery } from '@tanstack/react-query';
import { LIVE } from '../../entities/meter/queries';
import { useWhileVisible } from '../../shared/api/queryHelpers';
import { fetchDashboard, fetchPlace } from './requests';

export function useDashboard() {
  return useQuery({
    queryKey: [LIVE, 'dashboard'],
    queryFn: ({ signal }) => fetchDashboard(signal),
    ...useWhileVisible(),
  });
}

export function usePlace(level, id) {
  return useQuery({
    queryKey: [LIVE, level, id],
    queryFn: ({ signal }) => fetchPlace(level, id, signal),
    ...useWhileVisible(),
  });
}
