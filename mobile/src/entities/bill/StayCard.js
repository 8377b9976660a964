import { stayCaveats, stayDates, stayReads } from '@emc/rules/billWording';
import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import { BarChart } from '../../shared/charts';
import { Card, DetailRows, Divider, IconButton, Notice, Row, Stack, Text } from '../../shared/ui';
import { MeterBadge } from '../meter/MeterBadge';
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
export function StayCard({ stay, lines, currency, onOpenMeter }) {
  const caveats = stayCaveats(stay);
  return (
    <Card>
      <Row gap="between">
        <MeterBadge kind={stay.kind} size={40} />
        <Stack gap={2} style={styles.words}>
          <Text variant="strong" role="heading" aria-level={3}>
            {stay.name}
          </Text>
          <Text variant="secondary">{stayDates(stay)}</Text>
        </Stack>
        {onOpenMeter && (
          <IconButton icon="chevron-forward" label={`Open ${stay.name}`} onPress={onOpenMeter} />
        )}
      </Row>
      {lines.length > 0 && <Divider />}
      <AmountRows rows={lines.map((line) => rowOfLine(line, currency))} />
      <Divider />
      {stay.daily.length > 1 && stay.daily.some(Boolean) && <DailyUse stay={stay} />}
      <DetailRows
        rows={[
          { label: 'Meter', value: stay.serial },
          { label: 'Place', value: `${stay.siteName}, ${stay.place}` },
          ...stayReads(stay),
        ]}
      />
      {caveats.length > 0 && <Notice tone="warning" message={caveats.join(' ')} />}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
