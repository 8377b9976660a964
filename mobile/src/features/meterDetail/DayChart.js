import { memo } from 'react';
import { LineChart } from '../../shared/charts';
import { formatDay, formatTime } from '../../shared/format';
import { Card, Text } from '../../shared/ui';

const SLOTS_PER_TICK = 24;
const ROUND_HOUR = /^(00|06|12|18):00$/;

export const DayChart = memo(function DayChart({ series, unit }) {
  const timeAt = (slot) => formatTime(series[slot].start);
  const firstTick = series.findIndex((_, slot) => ROUND_HOUR.test(timeAt(slot)));
  return (
    <Card>
      {series.some(({ value }) => value !== null) ? (
        <LineChart
          label="The last 24 hours"
          unit={unit}
          height={140}
          series={[{ points: series }]}
          labelAt={(slot) => `${formatDay(series[slot].start)}, ${timeAt(slot)}`}
          tickAt={timeAt}
          tickEvery={SLOTS_PER_TICK}
          firstTick={firstTick}
        />
      ) : (
        <Text variant="secondary">Nothing was measured in the last 24 hours.</Text>
      )}
    </Card>
  );
});
