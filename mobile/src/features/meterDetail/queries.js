import { useQuery } from '@tanstack/react-query';
import { LIVE } from '../../entities/meter/queries';
import { useWhileVisible } from '../../shared/api/queryHelpers';
import { fetchActivity } from './requests';

export function useMeterActivity(meterId) {
  return useQuery({
    queryKey: [LIVE, 'activity', meterId],
    queryFn: ({ signal }) => fetchActivity(meterId, signal),
    ...useWhileVisible(),
  });
}
