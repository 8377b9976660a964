import { nameOfPeriod } from '../../entities/period/periods';
import { fetchReadings } from '../../entities/reading/requests';
import { isOnePeriod, periodOf } from './comparison';

function nameOf({ source }, period, { series }) {
  const oneSource = series.every((each) => each.source.id === source.id);
  if (oneSource) return nameOfPeriod(period);
  return isOnePeriod(series) ? source.name : `${source.name}, ${nameOfPeriod(period)}`;
}

/** A line for each series. Each starts at its own period's start, so equal indexes line up. */
export function fetchLines(comparison, signal) {
  return Promise.all(
    comparison.series.map(async (series) => {
      const { from, to, span } = periodOf(comparison, series);
      const { type, id } = series.source;
      const params = { [`${type}Id`]: id, interval: comparison.interval, from, to };
      const { unit, total, items } = await fetchReadings(params, signal);
      return {
        name: nameOf(series, { from, to, span }, comparison),
        unit,
        total: items.some(({ value }) => value !== null) ? total : null,
        points: items,
      };
    }),
  );
}
