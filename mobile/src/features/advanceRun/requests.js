import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const STEP_REQUESTS = {
  approve: ({ id, version }) => api.post(endpoints.approveRun(id), { version }),
  publish: ({ id }) => api.post(endpoints.publishRun(id)),
  send: ({ id }) => api.post(endpoints.sendRun(id)),
};
