import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const fetchSwaps = (meterId, signal) => api.get(endpoints.meterSwaps(meterId), { signal });

export const postSwap = (meterId, swap) => api.post(endpoints.meterSwaps(meterId), swap);

export const deleteSwap = (meterId, swapId) => api.delete(endpoints.meterSwap(meterId, swapId));
