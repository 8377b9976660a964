import { mayShow } from '../../entities/meter/requests';
import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

/** `params` is `{span, date}`, with a `meterId` for one meter alone. */
export async function fetchUsage(params, signal) {
  const { items } = await api.get(endpoints.usage, { params, signal });
  return items.filter((group) => group.meters.every(mayShow));
}
