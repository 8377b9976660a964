import { StyleSheet, View } from 'react-native';
import { kindOf } from '../../entities/meter/meterKinds';
import { includesDate, nameOfPeriod, shiftPeriod } from '../../entities/period/periods';
import { BarChart } from '../../shared/charts';
import {
  countOf,
  formatChange,
  formatDate,
  formatMonth,
  formatPeriod,
  formatQuantity,
  formatTime,
} from '../../shared/format';
import { Card, IconBadge, Row, Stack, StatusPill, Text } from '../../shared/ui';

const BARS = {
  day: { by: 'hour', label: formatTime, tick: formatTime, tickEvery: 6 },
  month: {
    by: 'day',
    label: formatDate,
    tick: (iso) => `${Number(iso.slice(8, 10))}`,
    tickEvery: 7,
  },
  year: { by: 'month', label: formatPeriod, tick: formatMonth, tickEvery: 3 },
};

function describePrevious({ previousTotal, comparable, unit }, period, unfinished) {
  const name = nameOfPeriod(shiftPeriod(period, -1));
  const when = `${unfinished ? 'by this point ' : ''}${period.span === 'day' ? 'on' : 'in'} ${name}`;
  if (previousTotal === null) return `No readings ${when} to compare with.`;
  const caveat = comparable ? '' : ' The readings do not cover both periods in full.';
  return `${formatQuantity(previousTotal, unit)} ${when}.${caveat}`;
}

function Change({ usage: { total, previousTotal, comparable } }) {
  const change = comparable && formatChange(total, previousTotal);
  if (!change) return null;
  const icon = { '+': 'arrow-up', '-': 'arrow-down' }[change[0]];
  return <StatusPill tone="neutral" icon={icon} label={change} />;
}

function UsageChart({ name, usage: { bars, unit }, period, today }) {
  const { by, label, tick, tickEvery } = BARS[period.span];
  const lastKnown = bars.findLastIndex((bar) => bar.value !== null);
  return (
    <BarChart
      label={`${name} by ${by}`}
      unit={unit}
      points={bars}
      labelAt={(index) => label(bars[index].start)}
      tickAt={(index) => tick(bars[index].start)}
      tickEvery={tickEvery}
      knownUntil={includesDate(period, today) ? lastKnown + 1 : undefined}
      height={160}
    />
  );
}

export function UsageCard({ usage, period, today }) {
  const { meterNames, total, unit } = usage;
  const { label: name, icon, tone } = kindOf(usage);
  return (
    <Card>
      <Row gap="between">
        <IconBadge icon={icon} tone={tone} size={40} />
        <View style={styles.words}>
          <Text variant="strong" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text variant="secondary">
            {meterNames.length > 1 ? countOf(meterNames.length, 'meter') : meterNames[0]}
          </Text>
        </View>
      </Row>
      {total === null ? (
        <Text variant="secondary">No readings for this {period.span}.</Text>
      ) : (
        <>
          <Stack gap={2}>
            <Row wrap>
              <Text variant="display">{formatQuantity(total, unit)}</Text>
              <Change usage={usage} />
            </Row>
            <Text variant="secondary">
              {describePrevious(usage, period, includesDate(period, today))}
            </Text>
          </Stack>
          <UsageChart name={name} usage={usage} period={period} today={today} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
