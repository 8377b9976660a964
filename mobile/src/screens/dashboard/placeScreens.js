import { FloorMeterRow } from '../../features/liveFigures/FloorMeterRow';
import { PlaceRow } from '../../features/liveFigures/PlaceRow';
import { usePlace } from '../../features/liveFigures/queries';
import { PlacePage } from './PlacePage';

const empty = { icon: 'speedometer', title: 'No meters here yet.' };

const rowsOpening = (navigation, screen, icon) =>
  function renderPlace(place) {
    const open = () => navigation.navigate(screen, { id: place.id, name: place.name });
    return <PlaceRow place={place} icon={icon} onPress={open} />;
  };

export function SiteScreen({ navigation, route: { params } }) {
  return (
    <PlacePage
      query={usePlace('site', params.id)}
      title={params.name}
      scope={{ siteId: params.id }}
      parts={{ key: 'buildings', title: 'Buildings', empty }}
      whereIs={(meter) => meter.buildingName}
      renderItem={rowsOpening(navigation, 'Building', 'home')}
    />
  );
}

export function BuildingScreen({ navigation, route: { params } }) {
  return (
    <PlacePage
      query={usePlace('building', params.id)}
      title={params.name}
      scope={{ buildingId: params.id }}
      within={(building) => building.siteName}
      parts={{ key: 'floors', title: 'Floors', empty }}
      whereIs={(meter) => meter.floorName}
      renderItem={rowsOpening(navigation, 'Floor', 'layers')}
    />
  );
}

export function FloorScreen({ navigation, route: { params } }) {
  const query = usePlace('floor', params.id);
  const action = Boolean(query.data?.planImageUrl) && {
    icon: 'map-outline',
    label: 'Floor plan',
    onPress: () => navigation.navigate('FloorPlan', { floorId: params.id }),
  };
  return (
    <PlacePage
      query={query}
      title={params.name}
      within={(floor) => `${floor.siteName} • ${floor.buildingName}`}
      parts={{ key: 'meters', title: 'Meters', empty, action }}
      renderItem={(meter) => (
        <FloorMeterRow
          meter={meter}
          onPress={() => navigation.navigate('Device', { meterId: meter.id })}
        />
      )}
    />
  );
}
