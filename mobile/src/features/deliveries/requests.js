import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const fetchDeliveries = (runId, params, signal) =>
  api.get(endpoints.runDeliveries(runId), { params, signal });

/** Without `billIds`, for everyone who was not reached. */
export const retryDeliveries = (runId, billIds) =>
  api.post(endpoints.retryDeliveries(runId), billIds && { billIds });
