import { countOf, formatNumber } from '../../shared/format';
import { ListRow, Notice, Section, StatusPill } from '../../shared/ui';
import { groupsOf } from './checkGroups';

function pillOf({ open, severity, tone }) {
  if (open === 0) return { tone: 'good', label: 'Done', icon: 'checkmark' };
  return { tone, label: severity === 'blocker' ? 'Blocks' : `${formatNumber(open)} open` };
}

function whomItConcerns({ checks, severity }) {
  const [first, ...others] = new Set(checks.map((check) => check.tenantName).filter(Boolean));
  if (!first) return countOf(checks.length, severity);
  return others.length > 0 ? `${first} and ${countOf(others.length, 'other')}` : first;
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
          subtitle={whomItConcerns(group)}
          right={<StatusPill {...pillOf(group)} />}
          onPress={() => onOpen(group.kind)}
        />
      ))}
    </Section>
  );
}
