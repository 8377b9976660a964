import { MeterRow, serialUnlessNamed } from '../../entities/meter/MeterRow';
import { NO_OWN_METERS } from '../../entities/meter/noOwnMeters';
import { useAllMeters } from '../../entities/meter/queries';
import { NotificationToggles } from '../../features/notices/NotificationToggles';
import { useNotificationSettings } from '../../features/notices/queries';
import { EmptyState, QueryView, Section, useFirstFew } from '../../shared/ui';
import { AccountPage } from './AccountPage';

const FIRST_ROWS = 8;

const Rows = ({ meters, rowOf }) => useFirstFew(meters, FIRST_ROWS).map(rowOf);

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
          {(all) =>
            all.length > 0 ? (
              <Rows meters={all} rowOf={meterRow} />
            ) : (
              <EmptyState {...NO_OWN_METERS} />
            )
          }
        </QueryView>
      </Section>
      <Section title="Notifications">
        <NotificationToggles query={settings} />
      </Section>
    </AccountPage>
  );
}
