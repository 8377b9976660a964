import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

export const fetchStays = (meterId, cursor, signal) =>
  api.get(endpoints.meterStays(meterId), { params: { cursor }, signal });

export const fetchTariffs = (cursor, signal) =>
  api.get(endpoints.tariffs, { params: { cursor, limit: 500 }, signal });

export const postStay = (meterId, stay) => api.post(endpoints.meterStays(meterId), stay);

export const putStay = (stayId, changes) => api.put(endpoints.stay(stayId), changes);

export const deleteStay = (stayId) => api.delete(endpoints.stay(stayId));
