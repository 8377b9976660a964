import { CORRECTIONS } from '../../entities/meter/corrections';
import { usePresentMeter } from '../../entities/meter/presence';
import { useMeter } from '../../entities/meter/queries';
import { DayChart } from '../../features/meterDetail/DayChart';
import { MeterFacts } from '../../features/meterDetail/MeterFacts';
import { MeterNotices } from '../../features/meterDetail/MeterNotices';
import { MeterSummary } from '../../features/meterDetail/MeterSummary';
import { useMeterActivity } from '../../features/meterDetail/queries';
import { RecentEvents } from '../../features/meterDetail/RecentEvents';
import { openScreen } from '../../shared/navigation/navigationRef';
import { Button, QueryScreen, QueryView, Section } from '../../shared/ui';

function Device({ fetched, activity, navigation }) {
  const meter = usePresentMeter(fetched);
  const open = (screen) => navigation.navigate(screen, { meterId: meter.id });
  const showPlan = meter.hasPlan && {
    label: 'Floor plan',
    onPress: () => navigation.navigate('FloorPlan', { floorId: meter.floorId }),
  };
  return (
    <>
      <MeterSummary meter={meter} />
      <MeterNotices
        meter={meter}
        // Stored data grows old by itself, which says nothing about the meter's own link.
        isSilent={fetched.status === 'offline'}
        alarms={activity.data?.alarms}
        onOpenAlarms={() => openScreen('Alarms')}
        onRecordSwap={() => open('MeterSwap')}
      />
      <Section title="Last 24 hours">
        <QueryView query={activity} loading="Loading readings…">
          {({ series, unit }) => <DayChart series={series} unit={unit} />}
        </QueryView>
      </Section>
      <Section title="Details" action={showPlan}>
        <MeterFacts meter={meter} />
      </Section>
      {activity.data && (
        <Section title="Recent events">
          <RecentEvents events={activity.data.events} />
        </Section>
      )}
      <Section title="Actions">
        {Object.entries(CORRECTIONS).map(([screen, button]) => (
          <Button key={screen} variant="outline" {...button} onPress={() => open(screen)} />
        ))}
      </Section>
    </>
  );
}

export function DeviceScreen({ navigation, route }) {
  const query = useMeter(route.params.meterId);
  const activity = useMeterActivity(route.params.meterId);
  return (
    <QueryScreen query={query} alsoRefresh={[activity]} loading="Loading the meter…">
      {(meter) => <Device fetched={meter} activity={activity} navigation={navigation} />}
    </QueryScreen>
  );
}
