import { memo } from 'react';
import { LineChart } from '../../shared/charts';

const SLOTS_PER_TICK = 24;

export const LoadCurve = memo(function LoadCurve({ curve, dayName, pastName }) {
  const estimated = new Set(curve.estimated);
  const today = curve.today.map((value, slot) => ({ value, estimated: estimated.has(slot) }));
  const lastWeek = curve.lastWeek.map((value) => ({ value }));
  const known = (points) => points.some(({ value }) => value !== null);
  if (!known(today) && !known(lastWeek)) return null;
  const series = [{ name: dayName, points: today }];
  if (known(lastWeek)) series.push({ name: pastName, points: lastWeek, reference: true });
  return (
    <LineChart
      onBrand
      label="Load through the day"
      unit="kW"
      height={92}
      series={series}
      count={curve.times.length}
      labelAt={(slot) => curve.times[slot]}
      tickEvery={SLOTS_PER_TICK}
    />
  );
});
