import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const postHandRead = (meterId, { register, at }) =>
  api.post(endpoints.meterReads(meterId), { register, at: at ?? undefined });
