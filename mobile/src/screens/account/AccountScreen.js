import { MeterRow, serialUnlessNamed } from '../../entities/meter/MeterRow';
import { NO_OWN_METERS } from '../../entities/meter/noOwnMeters';
import { useAllMeters } from '../../entities/meter/queries';
import { NotificationToggles } from '../../features/notices/NotificationToggles';
import { useNotificationSettings } from '../../features/notices/queries';
import { EmptyState, QueryView, Section } from '../../shared/ui';
import { AccountPage } from './AccountPage';

export function AccountScreen({ navigation }) {
  const meters = useAllMeters();
  const settings = useNotificationSettings();
  const meterRow = (meter) => (
    <MeterRow
      key={meter.id}
      meter={meter}
      subtitle={[serialUnlessNamed(meter), meter.siteName]}
      onPress={() => navigation.navigate('Usage', { meterId: meter.id })}
    />
  );
  return (
    <AccountPage query={meters} alsoRefresh={[settings]}>
      <Section title="Your meters">
        <QueryView query={meters} loading="Loading your meters…">
          {(all) => (all.length > 0 ? all.map(meterRow) : <EmptyState {...NO_OWN_METERS} />)}
        </QueryView>
      </Section>
      <Section title="Notifications">
        <NotificationToggles query={settings} />
      </Section>
    </AccountPage>
  );
}
