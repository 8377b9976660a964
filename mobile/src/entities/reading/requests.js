import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

/** `params` is `{meterId or siteId, interval, from, to}`, with both site-local dates included. */
export const fetchReadings = (params, signal) => api.get(endpoints.readings, { params, signal });
