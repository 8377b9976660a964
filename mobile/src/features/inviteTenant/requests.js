import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const postInvitation = (tenantId, { email }) =>
  api.post(endpoints.tenantInvitations(tenantId), { email });
