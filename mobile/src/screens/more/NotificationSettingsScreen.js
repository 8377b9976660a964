import { NotificationToggles } from '../../features/notices/NotificationToggles';
import { useNotificationSettings } from '../../features/notices/queries';
import { Screen } from '../../shared/ui';

export function NotificationSettingsScreen() {
  const settings = useNotificationSettings();
  return (
    <Screen query={settings}>
      <NotificationToggles query={settings} />
    </Screen>
  );
}
