import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const fetchTenants = (params, signal) => api.get(endpoints.tenants, { params, signal });

export const fetchTenant = (tenantId, signal) => api.get(endpoints.tenant(tenantId), { signal });
