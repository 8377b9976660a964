import { ListRow } from '../../shared/ui';
import { AccountPage } from '../account/AccountPage';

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
  return (
    <AccountPage>
      {Object.entries(PAGES).map(([name, page]) => (
        <ListRow key={name} {...page} onPress={() => navigation.navigate(name)} />
      ))}
    </AccountPage>
  );
}
