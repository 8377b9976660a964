import { severityLook } from '../../entities/alarm/severities';
import { ListRow, StatusPill } from '../../shared/ui';
import { describeCondition, METRIC_ICONS } from './ruleWords';

export function RuleRow({ rule, onPress }) {
  const { tone, label } = rule.enabled ? severityLook(rule.severity) : { label: 'Off' };
  return (
    <ListRow
      icon={METRIC_ICONS[rule.metric]}
      tone={rule.enabled ? 'brand' : 'neutral'}
      title={rule.name}
      subtitle={`${rule.scopeName}\n${describeCondition(rule)}`}
      right={<StatusPill tone={tone} label={label} />}
      onPress={onPress}
    />
  );
}
