import { FloorPlan } from '../../features/floorPlan/FloorPlan';
import { usePlace } from '../../features/liveFigures/queries';
import { QueryScreen, Text } from '../../shared/ui';

export function FloorPlanScreen({ navigation, route }) {
  const query = usePlace('floor', route.params.floorId);
  return (
    <QueryScreen query={query} loading="Loading the floor…">
      {(floor) => (
        <>
          <Text variant="secondary">
            {floor.siteName} • {floor.buildingName} • {floor.name}
          </Text>
          <FloorPlan
            floor={floor}
            onOpen={(meter) => navigation.navigate('Device', { meterId: meter.id })}
          />
        </>
      )}
    </QueryScreen>
  );
}
