import { useMutation, useQueryClient } from '@tanstack/react-query';
import { refreshLiveData } from './queries';

/**
 * A correction to a meter's records. Lists are refreshed after a failure too, since it may be a
 * lost reply or another operator's change. A form shows its own failure, so it passes `silent`.
 */
export function useMeterChange(mutationFn, { silent = true } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta: { silent },
    onSettled: () => void refreshLiveData(queryClient),
  });
}
