import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';
import { fetchAllPages } from '../../shared/api/queryHelpers';

export const fetchRules = (signal) =>
  fetchAllPages((cursor) =>
    api.get(endpoints.alarmRules, { params: { limit: 500, cursor }, signal }),
  );

export const saveRule = (id, fields) =>
  id ? api.put(endpoints.alarmRule(id), fields) : api.post(endpoints.alarmRules, fields);

export const deleteRule = (id) =>
  api.delete(endpoints.alarmRule(id)).catch((error) => {
    // A colleague got there first, which comes to the same.
    if (error.kind !== 'missing') throw error;
  });
