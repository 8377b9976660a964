import { kindOf } from '../../entities/meter/meterKinds';
import { includesDate, nameOfPeriod, shiftPeriod } from '../../entities/period/periods';
import { BarChart } from '../../shared/charts';
import {
  countOf,
  describeChange,
  formatDate,
  formatMonth,
  formatPeriod,
  formatQuantity,
  formatTime,
} from '../../shared/format';
import { Card, CardHeading, LeadFigure, Row, Stack, StatusPill, Text } from '../../shared/ui';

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
  const { meters, total, unit } = usage;
  const { label: name, icon } = kindOf(usage);
  const change = usage.comparable && describeChange(total, usage.previousTotal);
  return (
    <Card>
      <CardHeading
        icon={icon}
        title={name}
        subtitle={meters.length > 1 ? countOf(meters.length, 'meter') : meters[0].name}
      />
      {total === null ? (
        <Text variant="secondary">No readings for this {period.span}.</Text>
      ) : (
        <>
          <Stack gap={2}>
            <Row wrap>
              <LeadFigure>{formatQuantity(total, unit)}</LeadFigure>
              {change && <StatusPill {...change} />}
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
