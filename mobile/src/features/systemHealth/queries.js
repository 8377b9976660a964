import { useQuery } from '@tanstack/react-query';
import { LIVE } from '../../entities/meter/queries';
import { useWhileVisible } from '../../shared/api/queryHelpers';
import { fetchSystemHealth } from './requests';

export const useSystemHealth = () =>
  useQuery({
    queryKey: [LIVE, 'systemHealth'],
    queryFn: ({ signal }) => fetchSystemHealth(signal),
    ...useWhileVisible(),
  });
