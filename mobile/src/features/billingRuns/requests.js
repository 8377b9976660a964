import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';
import { fetchAllPages } from '../../shared/api/queryHelpers';

export const fetchRuns = (signal) =>
  fetchAllPages((cursor) => api.get(endpoints.billingRuns, { params: { cursor }, signal }));

export const fetchRun = (runId, signal) => api.get(endpoints.billingRun(runId), { signal });

export const createRun = (period) => api.post(endpoints.billingRuns, { period });

export const recalculateRun = (runId) => api.post(endpoints.recalculateRun(runId));

export const fetchRunBills = (runId, params, signal) =>
  api.get(endpoints.runBills(runId), { params, signal });
