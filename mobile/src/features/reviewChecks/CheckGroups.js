import { countOf } from '../../shared/format';
import { ListRow, Notice, Section, StatusPill } from '../../shared/ui';
import { groupsOf } from './checkGroups';

function pillOf({ open, severity, tone }) {
  if (open === 0) return { tone: 'good', label: 'Done', icon: 'checkmark' };
  return { tone, label: severity === 'blocker' ? 'Blocks' : `${open} open` };
}

export function CheckGroups({ run, onOpen }) {
  const groups = groupsOf(run);
  return (
    <Section title="Checks">
      {groups.length === 0 && <Notice tone="good" message="The checks found nothing odd." />}
      {groups.map((group) => (
        <ListRow
          key={group.kind}
          icon={group.icon}
          tone={group.tone}
          title={group.title}
          subtitle={countOf(group.checks.length, group.severity)}
          right={<StatusPill {...pillOf(group)} />}
          onPress={() => onOpen(group.kind)}
        />
      ))}
    </Section>
  );
}
