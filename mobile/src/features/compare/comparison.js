import { daysIn, periodAround, shiftPeriod } from '../../entities/period/periods';

export const FEWEST_SERIES = 2;
export const MOST_SERIES = 4;
export const MOST_DAYS = 3660;

// A series is `{key, source, shift}`. Its source is a meter or a site, and `shift` counts the
// periods by which it lies before or after the range.

const INTERVALS = [
  { value: '15m', label: '15 min', suits: (days) => days <= 31 },
  { value: 'day', label: 'Day', suits: (days) => days > 1 && days <= 731 },
  { value: 'month', label: 'Month', suits: (days) => days > 31 },
  { value: 'year', label: 'Year', suits: (days) => days > 366 },
];

/** The intervals that give a range more than one point, and not more than a chart can show. */
export const intervalsFor = (range) => INTERVALS.filter(({ suits }) => suits(daysIn(range)));

export const firstComparison = (today) => ({
  series: [],
  range: periodAround(today, 'month'),
  interval: 'day',
  lastKey: 0,
});

const isTaken = ({ series }, source, shift) =>
  series.some((each) => each.source.id === source.id && each.shift === shift);

/** The nearest shift from `shift`, going in `direction`, that the source is not shown at yet. */
function freeShift(state, source, shift, direction) {
  return isTaken(state, source, shift)
    ? freeShift(state, source, shift + direction, direction)
    : shift;
}

const CHANGES = {
  // Adding a source again adds its period before, since the same line twice would say nothing.
  add(state, { source }) {
    if (state.series.length >= MOST_SERIES) return state;
    const added = { key: state.lastKey + 1, source, shift: freeShift(state, source, 0, -1) };
    return { ...state, series: [...state.series, added], lastKey: added.key };
  },
  remove: (state, { key }) => ({
    ...state,
    series: state.series.filter((each) => each.key !== key),
  }),
  shift(state, { key, steps }) {
    const moved = (each) => ({ ...each, shift: each.shift + steps });
    return {
      ...state,
      series: state.series.map((each) => (each.key === key ? moved(each) : each)),
    };
  },
  range(state, { range }) {
    const allowed = intervalsFor(range).map(({ value }) => value);
    return {
      ...state,
      range,
      interval: allowed.includes(state.interval) ? state.interval : allowed[0],
    };
  },
  interval: (state, { interval }) => ({ ...state, interval }),
};

export const changeComparison = (state, change) => CHANGES[change.type](state, change);

export const periodOf = ({ range }, { shift }) => shiftPeriod(range, shift);

export const isOnePeriod = (series) => series.every(({ shift }) => shift === series[0].shift);
