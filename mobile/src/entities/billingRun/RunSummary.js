import { signedMoney } from '@emc/rules/billWording';
import { sumAmounts } from '@emc/rules/money';
import dayjs from 'dayjs';
import { formatChange, formatMoney, formatPeriod } from '../../shared/format';
import { Card, DetailHeader, Divider, LeadFigure, Stack, StatusPill, Text } from '../../shared/ui';
import { billCounts, RUN_LOOKS } from './runLooks';
import { RunProgress } from './RunProgress';

function againstLastMonth({ period, total, previousTotal, currency }) {
  if (previousTotal === null) return 'No run for the month before';
  const month = dayjs(period).subtract(1, 'month').format('MMMM');
  const change = signedMoney(sumAmounts([total, -previousTotal]), currency);
  const share = formatChange(total, previousTotal);
  return `${change}${share ? ` (${share})` : ''} on ${month}’s ${formatMoney(previousTotal, currency)}`;
}

export function RunSummary({ run }) {
  const { label, tone, icon } = RUN_LOOKS[run.status];
  return (
    <Card>
      <DetailHeader
        icon={icon}
        tone={tone}
        title={formatPeriod(run.period)}
        subtitle={billCounts(run)}
        status={<StatusPill tone={tone} label={label} />}
      />
      <Stack gap="tight">
        <LeadFigure testID="run-total">{formatMoney(run.total, run.currency)}</LeadFigure>
        <Text variant="secondary">{againstLastMonth(run)}</Text>
      </Stack>
      <Divider />
      <RunProgress status={run.status} />
    </Card>
  );
}
