import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const postCrash = (report) => api.post(endpoints.crash, report, { anonymous: true });
