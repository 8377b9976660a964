import { MeterHeading } from '../../entities/meter/MeterHeading';
import { useMeter } from '../../entities/meter/queries';
import { useStays } from '../../features/occupancy/queries';
import { StayRow } from '../../features/occupancy/StayRow';
import { useOnline } from '../../shared/api/connection';
import { Button, ListScreen } from '../../shared/ui';

const VACANT = {
  icon: 'people',
  title: 'No tenant yet.',
  message: "Nobody pays for this meter's use until you move someone in.",
};

export function OccupancyScreen({ route, navigation }) {
  const { meterId } = route.params;
  const online = useOnline();
  const meter = useMeter(meterId).data;
  const query = useStays(meterId);
  const stays = query.data?.items ?? [];
  const leaving = stays.find(({ state, to }) => state === 'current' && !to);
  const open = (screen, params) => navigation.navigate(screen, { meterId, ...params });

  const footer = query.data && (
    <>
      {leaving && (
        <Button
          label="Move the tenant out"
          disabled={!online}
          onPress={() => open('MoveOut', { stay: leaving })}
        />
      )}
      <Button
        label="Move a tenant in"
        variant={leaving ? 'outline' : 'solid'}
        disabled={!online}
        onPress={() => open('MoveIn', { tariffId: stays[0]?.tariffId })}
      />
    </>
  );
  return (
    <ListScreen
      query={query}
      loading="Loading stays…"
      header={meter && <MeterHeading meter={meter} />}
      empty={VACANT}
      footer={footer}
      renderItem={(stay) => <StayRow stay={stay} onPress={() => open('Stay', { stay })} />}
    />
  );
}
