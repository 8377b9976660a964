import { withClockLead } from '../../entities/meter/presence';
import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

async function fetchFigures(path, signal) {
  const place = await api.get(path, { signal });
  const received = (record) => withClockLead(record, place.asOf);
  return {
    ...received(place),
    attention: place.attention.map(received),
    meters: place.meters?.map(received),
  };
}

export const fetchDashboard = (signal) => fetchFigures(endpoints.dashboard, signal);

/** `level` is 'site', 'building' or 'floor'. */
export const fetchPlace = (level, id, signal) => fetchFigures(endpoints[level](id), signal);
