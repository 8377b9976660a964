import { usePagedQuery, useWhileVisible } from '../../shared/api/queryHelpers';
import { fetchEvents } from './requests';

export function useEvents(filters) {
  const isFiltered = Object.values(filters).some(Boolean);
  return usePagedQuery({
    queryKey: ['events', filters],
    fetchPage: (cursor, signal) => fetchEvents({ ...filters, cursor }, signal),
    meta: { persist: !isFiltered },
    ...useWhileVisible(false),
  });
}
