import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const fetchSystemHealth = (signal) => api.get(endpoints.systemHealth, { signal });
