import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const putPassword = ({ password, currentPassword }) =>
  api.put(endpoints.password, { password, currentPassword: currentPassword || undefined });
