import { useState } from 'react';
import { useRun } from '../../features/billingRuns/queries';
import { DeliveryCard } from '../../features/deliveries/DeliveryCard';
import { DELIVERY_LOOKS, statesIn } from '../../features/deliveries/deliveryLooks';
import { useDeliveries, useRetryDeliveries } from '../../features/deliveries/queries';
import { countOf, formatNumber } from '../../shared/format';
import { Button, ChipGroup, ListScreen } from '../../shared/ui';

const ALL = { value: 'all', label: 'All' };

export function RunDeliveriesScreen({ route }) {
  const { runId } = route.params;
  const run = useRun(runId);
  const counts = run.data?.delivery ?? {};
  const states = statesIn(counts);
  const [chosen, setChosen] = useState(ALL.value);
  // A state can empty while it is being watched.
  const filter = states.find((state) => state === chosen);
  const deliveries = useDeliveries(runId, filter);
  const retry = useRetryDeliveries(runId);
  const unreached = counts.failed + counts.unreachable;
  const options = states.map((value) => ({
    value,
    label: `${DELIVERY_LOOKS[value].label} ${formatNumber(counts[value])}`,
  }));

  return (
    <ListScreen
      query={deliveries}
      alsoRefresh={[run]}
      loading="Loading deliveries…"
      header={
        states.length > 1 && (
          <ChipGroup
            label="Outcome"
            options={[ALL, ...options]}
            value={filter ?? ALL.value}
            onChange={setChosen}
          />
        )
      }
      keyOf={(delivery) => delivery.billId}
      renderItem={(delivery) => <DeliveryCard runId={runId} delivery={delivery} />}
      empty={{ icon: 'paper-plane', title: 'Nothing to show here.' }}
      footer={
        unreached > 0 && (
          <Button icon="refresh" label={`Retry ${countOf(unreached, 'tenant')}`} {...retry} />
        )
      }
    />
  );
}
