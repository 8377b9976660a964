import { SignOutButton } from '../../features/signOut/SignOutButton';
import { SecurityRows } from '../../features/unlockMethod/SecurityRows';
import { useUser } from '../../shared/auth';
import { Card, DetailHeader, ListRow, Screen, Section } from '../../shared/ui';

const PAGES = {
  SystemHealth: { icon: 'pulse', title: 'System health', subtitle: 'Gateways and data lag' },
  EventHistory: { icon: 'time', title: 'Event history', subtitle: 'Alarms, outages and changes' },
  NotificationSettings: {
    icon: 'notifications',
    title: 'Notification settings',
    subtitle: 'What you are told about',
  },
};

export function MoreScreen({ navigation }) {
  const user = useUser();
  return (
    <Screen>
      <Card>
        <DetailHeader icon="person" title={user.name} subtitle={user.organisation.name} />
      </Card>
      {Object.entries(PAGES).map(([name, page]) => (
        <ListRow key={name} {...page} onPress={() => navigation.navigate(name)} />
      ))}
      <Section title="Security">
        <SecurityRows />
        <SignOutButton />
      </Section>
    </Screen>
  );
}
