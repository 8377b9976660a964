import { countOf, formatMoney, formatPeriod } from '../../shared/format';
import { ListRow, StatusPill } from '../../shared/ui';
import { billCounts, openCheckCount, RUN_LOOKS } from './runLooks';

export function RunRow({ run, onPress }) {
  const { label, tone, icon } = RUN_LOOKS[run.status];
  const open = openCheckCount(run);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={formatPeriod(run.period)}
      subtitle={[...billCounts(run), open > 0 && countOf(open, 'check')]}
      value={formatMoney(run.total, run.currency)}
      right={<StatusPill tone={tone} label={label} />}
      onPress={onPress}
    />
  );
}
