import { useOnline } from '../../shared/api/connection';
import { countOf } from '../../shared/format';
import { confirm, Notice, Section } from '../../shared/ui';
import { useAcknowledge } from './queries';

export function OpenAlarmsHeading({ alarms }) {
  const online = useOnline();
  const acknowledge = useAcknowledge();
  const active = alarms.filter((alarm) => alarm.state === 'active');

  async function acknowledgeAll() {
    const agreed = await confirm({
      title: `Acknowledge ${countOf(active.length, 'alarm')}?`,
      message: 'They stay in this list until they clear.',
      confirmLabel: 'Acknowledge',
    });
    if (agreed) acknowledge.mutate(active);
  }

  const action = active.length > 1 && {
    label: 'Acknowledge all',
    busy: acknowledge.isPending,
    disabled: !online,
    onPress: acknowledgeAll,
  };
  return (
    <Section title="Active" action={action}>
      {alarms.length === 0 && <Notice tone="good" message="No active alarms." />}
    </Section>
  );
}
