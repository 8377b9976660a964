import { MeterRow, serialUnlessNamed } from '../../entities/meter/MeterRow';
import { NO_OWN_METERS } from '../../entities/meter/noOwnMeters';
import { useAllMeters } from '../../entities/meter/queries';
import { NotificationToggles } from '../../features/notices/NotificationToggles';
import { useNotificationSettings } from '../../features/notices/queries';
import { SignOutButton } from '../../features/signOut/SignOutButton';
import { SecurityRows } from '../../features/unlockMethod/SecurityRows';
import { useUser } from '../../shared/auth';
import { Card, DetailHeader, EmptyState, QueryView, Screen, Section } from '../../shared/ui';

export function AccountScreen({ navigation }) {
  const user = useUser();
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
    <Screen query={meters} alsoRefresh={[settings]}>
      <Card>
        <DetailHeader icon="person" title={user.name} subtitle={user.organisation.name} />
      </Card>
      <Section title="Your meters">
        <QueryView query={meters} loading="Loading your meters…">
          {(all) => (all.length > 0 ? all.map(meterRow) : <EmptyState {...NO_OWN_METERS} />)}
        </QueryView>
      </Section>
      <Section title="Notifications">
        <NotificationToggles query={settings} />
      </Section>
      <Section title="Security">
        <SecurityRows />
        <SignOutButton />
      </Section>
    </Screen>
  );
}
