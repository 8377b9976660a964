import { api } from '../../shared/api/client';
import { endpoints } from '../../shared/api/endpoints';

/** `params` is `{span, date}`, with a `meterId` for one meter alone. */
export const fetchUsage = async (params, signal) =>
  (await api.get(endpoints.usage, { params, signal })).items;
