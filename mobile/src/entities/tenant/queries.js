import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../shared/api/queryHelpers';
import { fetchTenant, fetchTenants } from './requests';

// Only forms use these, and forms need a connection.
const NOT_KEPT = { meta: { persist: false }, gcTime: 0 };

export function useTenants(search) {
  return usePagedQuery({
    queryKey: ['tenants', 'list', search],
    fetchPage: (cursor, signal) => fetchTenants({ search, cursor }, signal),
    placeholderData: keepPreviousData,
    ...NOT_KEPT,
  });
}

export function useTenant(tenantId) {
  return useQuery({
    queryKey: ['tenants', 'one', tenantId],
    queryFn: ({ signal }) => fetchTenant(tenantId, signal),
    ...NOT_KEPT,
  });
}
