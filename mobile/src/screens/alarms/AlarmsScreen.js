import { useState } from 'react';
import { useRules } from '../../features/alarmRules/queries';
import { RuleRow } from '../../features/alarmRules/RuleRow';
import { AlarmCard } from '../../features/alarms/AlarmCard';
import { OpenAlarmsHeading } from '../../features/alarms/OpenAlarmsHeading';
import { useOpenAlarms } from '../../features/alarms/queries';
import { useOnline } from '../../shared/api/connection';
import { countOf } from '../../shared/format';
import { Button, EmptyState, ListScreen, QueryView, Section } from '../../shared/ui';

// An outage can raise hundreds, and the rules must stay within reach below them.
const ALARMS_AT_FIRST = 5;

const NO_RULES = {
  icon: 'notifications',
  title: 'No rules yet.',
  message: 'Add one to be told of high load or use. Outages need no rule.',
};

export function AlarmsScreen({ navigation }) {
  const online = useOnline();
  const alarms = useOpenAlarms();
  const rules = useRules();
  const [showsAll, setShowsAll] = useState(false);
  const open = alarms.data ?? [];
  const listed = showsAll ? open : open.slice(0, ALARMS_AT_FIRST);

  const newRule = {
    label: 'New rule',
    icon: 'add',
    disabled: !online,
    onPress: () => navigation.navigate('RuleEditor'),
  };
  const between = (
    <>
      {listed.length < open.length && (
        <Button
          variant="plain"
          label={`Show all ${countOf(open.length, 'alarm')}`}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Section title="Rules" action={newRule}>
        <QueryView query={rules} loading="Loading rules…">
          {(all) => all.length === 0 && <EmptyState {...NO_RULES} />}
        </QueryView>
      </Section>
    </>
  );

  function renderItem(item) {
    if (item.element) return item.element;
    if (item.metric) {
      return (
        <RuleRow rule={item} onPress={() => navigation.navigate('RuleEditor', { rule: item })} />
      );
    }
    const openMeter = () => navigation.navigate('Device', { meterId: item.meterId });
    return <AlarmCard alarm={item} onOpenMeter={openMeter} />;
  }

  return (
    <ListScreen
      query={alarms}
      alsoRefresh={[rules]}
      loading="Loading alarms…"
      items={[
        { id: 'alarms', element: <OpenAlarmsHeading alarms={open} /> },
        ...listed,
        { id: 'rules', element: between },
        ...(rules.data ?? []),
      ]}
      renderItem={renderItem}
    />
  );
}
