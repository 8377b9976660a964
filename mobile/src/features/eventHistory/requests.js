import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const fetchEvents = (params, signal) =>
  api.get(endpoints.events, { params: { ...params, limit: 50 }, signal });
