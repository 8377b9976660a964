import { stayCaveats, stayDates, stayReads } from '@emc/rules/billWording';
import { totalOfLines } from '@emc/rules/money';
import dayjs from 'dayjs';
import { BarChart } from '../../shared/charts';
import { formatMoney } from '../../shared/format';
import { Card, CardHeading, DetailRows, Divider, IconButton, Notice } from '../../shared/ui';
import { kindOf } from '../meter/meterKinds';
import { AmountRows, rowOfLine } from './AmountRows';

function DailyUse({ stay }) {
  const points = stay.daily.map((value, day) => ({
    value,
    estimated: stay.estimatedDays.includes(day),
  }));
  return (
    <BarChart
      label={`${stay.name} by day`}
      unit={stay.unit}
      points={points}
      labelAt={(day) => dayjs(stay.firstDay).add(day, 'day').format('D MMM')}
      height={110}
    />
  );
}

/** One meter on a bill: the stay, its lines, and the reads that they rest on. */
export function StayCard({ stay, lines, currency, showsSum, onOpenMeter }) {
  const caveats = stayCaveats(stay);
  const rows = lines.map((line) => rowOfLine(line, currency));
  if (showsSum && lines.length > 1) {
    rows.push({
      title: 'This meter',
      amount: formatMoney(totalOfLines(lines), currency),
      isSum: true,
    });
  }
  return (
    <Card>
      <CardHeading icon={kindOf(stay).icon} title={stay.name} subtitle={stayDates(stay)} level={3}>
        {onOpenMeter && (
          <IconButton icon="chevron-forward" label={`Open ${stay.name}`} onPress={onOpenMeter} />
        )}
      </CardHeading>
      {lines.length > 0 && <Divider />}
      <AmountRows rows={rows} />
      <Divider />
      {stay.daily.length > 1 && stay.daily.some(Boolean) && <DailyUse stay={stay} />}
      <DetailRows
        rows={[
          { label: 'Meter', value: stay.serial },
          { label: 'Site', value: stay.siteName },
          { label: 'Place', value: stay.place },
          ...stayReads(stay),
        ]}
      />
      {caveats.length > 0 && <Notice tone="warning" message={caveats.join(' ')} />}
    </Card>
  );
}
