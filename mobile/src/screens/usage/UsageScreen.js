import { NO_OWN_METERS } from '../../entities/meter/noOwnMeters';
import { useAllMeters } from '../../entities/meter/queries';
import { PeriodStepper } from '../../entities/period/PeriodStepper';
import { useUsage } from '../../features/usage/queries';
import { UsageCard } from '../../features/usage/UsageCard';
import { useUsageChoice } from '../../features/usage/useUsageChoice';
import {
  ChipGroup,
  EmptyState,
  QueryScreen,
  QueryView,
  Screen,
  SegmentedControl,
  SimulatedNotice,
  Stack,
} from '../../shared/ui';
import { hasDataToShow } from '../../shared/ui/QueryView';

const SPANS = [
  { value: 'day', label: 'Day' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

function MeterUsage({ meters, meterId, onFilter }) {
  const chosen = meters.data.find((meter) => meter.id === meterId);
  const { period, today, setSpan, step } = useUsageChoice(meters.data);
  const usage = useUsage(period, chosen?.id);
  const filters = [
    { value: null, label: 'All meters' },
    ...meters.data.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen query={usage} alsoRefresh={[meters]}>
      <SimulatedNotice />
      <Stack gap={4}>
        <SegmentedControl label="Period" options={SPANS} value={period.span} onChange={setSpan} />
        <PeriodStepper period={period} today={today} onStep={step} />
        {meters.data.length > 1 && (
          <ChipGroup
            label="Meter"
            options={filters}
            value={chosen?.id ?? null}
            onChange={onFilter}
          />
        )}
      </Stack>
      <QueryView query={usage} loading="Loading your usage…">
        {(groups) =>
          groups.map((group) => (
            <UsageCard key={group.id} usage={group} period={period} today={today} />
          ))
        }
      </QueryView>
    </Screen>
  );
}

export function UsageScreen({ navigation, route }) {
  const meters = useAllMeters();
  if (!hasDataToShow(meters) || meters.data.length === 0) {
    return (
      <QueryScreen query={meters} loading="Loading your meters…">
        {() => <EmptyState {...NO_OWN_METERS} />}
      </QueryScreen>
    );
  }
  return (
    <MeterUsage
      meters={meters}
      meterId={route.params?.meterId}
      onFilter={(meterId) => navigation.setParams({ meterId })}
    />
  );
}
