import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const fetchOwnBills = (cursor, signal) =>
  api.get(endpoints.bills, { params: { cursor }, signal });

export const fetchBill = (billId, signal) => api.get(endpoints.bill(billId), { signal });
