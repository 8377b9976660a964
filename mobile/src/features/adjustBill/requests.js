import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const holdBill = (runId, billId) => api.post(endpoints.holdBill(runId, billId));

export const releaseBill = (runId, billId) => api.post(endpoints.releaseBill(runId, billId));

export const addEntry = (runId, billId, entry) =>
  api.post(endpoints.billEntries(runId, billId), entry);

export const removeEntry = (runId, billId, entryId) =>
  api.delete(endpoints.billEntry(runId, billId, entryId));
