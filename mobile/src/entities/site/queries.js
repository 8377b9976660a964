import { useQuery } from '@tanstack/react-query';
import { useWhileVisible } from '../../shared/api/queryHelpers';
import { fetchSites } from './requests';

export function useSites() {
  return useQuery({
    queryKey: ['sites'],
    queryFn: ({ signal }) => fetchSites(signal),
    ...useWhileVisible(false),
  });
}
