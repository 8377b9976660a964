import { NO_SITES, SITE_ICONS } from '../../entities/site/siteLooks';
import { PlaceRow } from '../../features/liveFigures/PlaceRow';
import { useDashboard } from '../../features/liveFigures/queries';
import { PlacePage } from './PlacePage';

const SITES = { key: 'sites', title: 'Sites', empty: NO_SITES };

export function DashboardScreen({ navigation }) {
  const search = () => navigation.navigate('MeterSearch');
  return (
    <PlacePage
      query={useDashboard()}
      actions={[{ icon: 'search', label: 'Search meters', onPress: search }]}
      parts={SITES}
      whereIs={(meter) => meter.siteName}
      renderItem={(site) => (
        <PlaceRow
          place={site}
          icon={SITE_ICONS[site.type]}
          onPress={() => navigation.navigate('Site', { id: site.id, name: site.name })}
        />
      )}
    />
  );
}
