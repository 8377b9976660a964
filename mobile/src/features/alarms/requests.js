import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';
import { fetchAllPages } from '../../shared/api/queryHelpers';

const MOST_AT_ONCE = 500;

export const fetchOpenAlarms = (signal) =>
  fetchAllPages((cursor) =>
    api.get(endpoints.alarms, { params: { state: 'open', limit: MOST_AT_ONCE, cursor }, signal }),
  );

export async function postAcknowledgement(alarms) {
  for (let start = 0; start < alarms.length; start += MOST_AT_ONCE) {
    const ids = alarms.slice(start, start + MOST_AT_ONCE).map((alarm) => alarm.id);
    await api.post(endpoints.acknowledgeAlarms, { ids });
  }
}
