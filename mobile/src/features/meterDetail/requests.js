import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const fetchActivity = (meterId, signal) =>
  api.get(endpoints.meterActivity(meterId), { signal });
