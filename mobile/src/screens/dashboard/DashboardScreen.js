import { SITE_ICONS } from '../../entities/site/siteLooks';
import { PlaceRow } from '../../features/liveFigures/PlaceRow';
import { useDashboard } from '../../features/liveFigures/queries';
import { PlacePage } from './PlacePage';

const SITES = {
  key: 'sites',
  title: 'Sites',
  empty: {
    icon: 'business-outline',
    title: 'No sites yet.',
    message: 'They appear here once they have been added with “emc setup”.',
  },
};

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
