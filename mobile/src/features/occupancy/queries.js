import { useQuery } from '@tanstack/react-query';
import { LIVE } from '../../entities/meter/queries';
import { useMeterChange } from '../../entities/meter/useMeterChange';
import { fetchAllPages, usePagedQuery, useWhileVisible } from '../../shared/api/queryHelpers';
import { deleteStay, fetchStays, fetchTariffs, postStay, putStay } from './requests';

export function useStays(meterId) {
  return usePagedQuery({
    queryKey: [LIVE, 'stays', meterId],
    fetchPage: (cursor, signal) => fetchStays(meterId, cursor, signal),
    ...useWhileVisible(false),
  });
}

export function useTariffs() {
  return useQuery({
    queryKey: ['tariffs'],
    queryFn: ({ signal }) => fetchAllPages((cursor) => fetchTariffs(cursor, signal)),
  });
}

export const useMoveIn = (meterId) => useMeterChange((stay) => postStay(meterId, stay));

export const useChangeStay = (stayId) => useMeterChange((changes) => putStay(stayId, changes));

export const useRemoveStay = (stayId) =>
  useMeterChange(() => deleteStay(stayId), { silent: false });
