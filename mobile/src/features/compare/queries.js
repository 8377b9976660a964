import { useQuery } from '@tanstack/react-query';
import { FEWEST_SERIES } from './comparison';
import { fetchLines } from './requests';

export function useLines(comparison) {
  const { series, range, interval } = comparison;
  return useQuery({
    queryKey: ['compare', series.map(({ source, shift }) => [source.id, shift]), range, interval],
    queryFn: ({ signal }) => fetchLines(comparison, signal),
    enabled: series.length >= FEWEST_SERIES,
    // The choice of series is not kept over a restart, so its answer need not be either.
    meta: { persist: false },
  });
}
