import { formatNumber } from '../../shared/format';
import { Button, Text } from '../../shared/ui';
import { groupsOf } from './checkGroups';
import { useAcknowledgeGroup } from './queries';

/** Acknowledges the group where that is allowed; once it is dealt with, leads to the next one. */
export function GroupAction({ run, group, onOpenGroup, onFinished }) {
  const acknowledge = useAcknowledgeGroup(run, group);
  const next = groupsOf(run).find(({ kind, open }) => open > 0 && kind !== group.kind);
  const onwards = next
    ? { label: `Next: ${next.title}`, onPress: () => onOpenGroup(next.kind) }
    : { label: 'Back to the run', onPress: onFinished };

  if (group.open === 0) return <Button {...onwards} />;
  if (group.severity === 'warning' && !group.oneByOne) {
    const label = group.open > 1 ? `Acknowledge all ${formatNumber(group.open)}` : 'Acknowledge it';
    return <Button tone="good" icon="checkmark-done" label={label} {...acknowledge} />;
  }
  return (
    <>
      <Text variant="secondary" center>
        {group.oneByOne ? 'Each of these is acknowledged on its own.' : 'This blocks Approve.'}
      </Text>
      <Button variant="outline" {...onwards} />
    </>
  );
}
