import { useQuery } from '@tanstack/react-query';
import { useWhileVisible } from '../../shared/api/queryHelpers';
import { fetchMeterUse } from './requests';
import { groupMeters, summariseUsage } from './summariseUsage';

const REFRESH_MS = 5 * 60_000;

/** A summary of the period for each group of meters that may be added up. */
export function useUsage(meters, period) {
  async function summarise(group, signal) {
    const uses = await Promise.all(group.map(({ id }) => fetchMeterUse(id, period, signal)));
    return summariseUsage(uses, period.span);
  }
  return useQuery({
    queryKey: ['usage', period, meters.map((meter) => meter.id).sort()],
    queryFn: ({ signal }) =>
      Promise.all(groupMeters(meters).map((group) => summarise(group, signal))),
    ...useWhileVisible(REFRESH_MS),
  });
}
