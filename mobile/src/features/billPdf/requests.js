import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

/** Through the API client, not the file system's downloader, so that an expired token is renewed. */
export const fetchPdf = (billId, signal) => api.getBytes(endpoints.billPdf(billId), { signal });
