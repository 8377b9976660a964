import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';
import { fetchAllPages } from '../../shared/api/queryHelpers';

export const fetchSites = (signal) =>
  fetchAllPages((cursor) => api.get(endpoints.sites, { params: { cursor, limit: 500 }, signal }));
