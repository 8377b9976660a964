import { useQuery } from '@tanstack/react-query';
import { LIVE } from '../../entities/meter/queries';
import { useMeterChange } from '../../entities/meter/useMeterChange';
import { deleteSwap, fetchSwaps, postSwap } from './requests';

export function useSwaps(meterId) {
  return useQuery({
    queryKey: [LIVE, 'swaps', meterId],
    queryFn: ({ signal }) => fetchSwaps(meterId, signal),
  });
}

export const useRecordSwap = (meterId) => useMeterChange((swap) => postSwap(meterId, swap));

export const useRemoveSwap = (meterId, swapId) =>
  useMeterChange(() => deleteSwap(meterId, swapId), { silent: false });
