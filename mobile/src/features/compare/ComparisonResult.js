import { includesDate, nameOfPeriod } from '../../entities/period/periods';
import { LineChart } from '../../shared/charts';
import {
  formatDate,
  formatDay,
  formatMonth,
  formatPeriod,
  formatTime,
  formatUnit,
} from '../../shared/format';
import { Card, ChipGroup, Notice } from '../../shared/ui';
import { intervalsFor, isOnePeriod, periodOf } from './comparison';
import { TotalsTable } from './TotalsTable';

const yearOf = (iso) => iso.slice(0, 4);
const SLOTS_A_DAY = 96;

const DATED = {
  '15m': { label: (iso) => `${formatDay(iso)}, ${formatTime(iso)}`, tick: formatDay },
  day: { label: formatDate, tick: formatDay },
  month: { label: formatPeriod, tick: formatMonth },
  year: { label: yearOf, tick: yearOf },
};

/** Points are named by their date, or by their offset from the start where the periods differ. */
function axisOf({ series, interval, range }, points) {
  const startOf = (index) => points[index].start;
  if (range.from === range.to) {
    return { labelAt: (index) => formatTime(startOf(index)), tickEvery: SLOTS_A_DAY / 4 };
  }
  const fine = interval === '15m';
  const tickEvery = fine ? SLOTS_A_DAY * Math.ceil(points.length / SLOTS_A_DAY / 4) : undefined;
  if (isOnePeriod(series)) {
    const { label, tick } = DATED[interval];
    return { labelAt: (at) => label(startOf(at)), tickAt: (at) => tick(startOf(at)), tickEvery };
  }
  const noun = { month: 'Month', year: 'Year' }[interval] ?? 'Day';
  const tickAt = (index) => `${noun} ${Math.floor(index / (fine ? SLOTS_A_DAY : 1)) + 1}`;
  const labelAt = fine ? (index) => `${tickAt(index)}, ${formatTime(startOf(index))}` : tickAt;
  return { labelAt, tickAt, tickEvery };
}

const BUCKET_KEY_LENGTH = { '15m': 10, day: 10, month: 7, year: 4 };

/** The bucket that is still filling would be drawn as a sudden fall, so the line stops before it. */
function withoutFilling({ points, ...line }, interval, today) {
  const last = points.findLastIndex(({ value }) => value !== null);
  const filling =
    last > 0 && points[last].start.startsWith(today.slice(0, BUCKET_KEY_LENGTH[interval]));
  return { ...line, points: filling ? points.slice(0, last) : points };
}

export function ComparisonResult({ comparison, lines, today, onInterval }) {
  const units = [...new Set(lines.map((line) => line.unit))];
  if (units.length > 1) {
    const named = units.map(formatUnit).join(' and ');
    const message = `${named} cannot share a chart. Remove a series to compare the rest.`;
    return <Notice tone="warning" title="Units differ." message={message} />;
  }
  const intervals = intervalsFor(comparison.range);
  const longest = lines.reduce((a, b) => (b.points.length > a.points.length ? b : a));
  const unfinished = comparison.series
    .map((series) => periodOf(comparison, series))
    .find((period) => includesDate(period, today));
  return (
    <>
      <Card>
        {intervals.length > 1 && (
          <ChipGroup
            label="Interval"
            options={intervals}
            value={comparison.interval}
            onChange={onInterval}
          />
        )}
        <LineChart
          label="Comparison"
          unit={units[0]}
          series={lines.map((line) => withoutFilling(line, comparison.interval, today))}
          count={longest.points.length}
          {...axisOf(comparison, longest.points)}
        />
      </Card>
      <TotalsTable
        lines={lines}
        likeForLike={!unfinished || isOnePeriod(comparison.series)}
        unfinished={unfinished && nameOfPeriod(unfinished)}
      />
    </>
  );
}
