import { useState } from 'react';
import { useRun } from '../../features/billingRuns/queries';
import { DeliveryCard } from '../../features/deliveries/DeliveryCard';
import { DELIVERY_LOOKS, outcomesIn } from '../../features/deliveries/deliveryLooks';
import { useDeliveries, useRetryDeliveries } from '../../features/deliveries/queries';
import { countOf, formatNumber } from '../../shared/format';
import { Button, ChipGroup, ListScreen } from '../../shared/ui';

const ALL = { value: 'all', label: 'All' };

export function RunDeliveriesScreen({ navigation, route }) {
  const { runId } = route.params;
  const run = useRun(runId);
  const counts = run.data?.delivery ?? {};
  const outcomes = outcomesIn(counts);
  const [chosen, setChosen] = useState(ALL.value);
  // An outcome can empty while it is being watched.
  const filter = outcomes.find((outcome) => outcome === chosen);
  const deliveries = useDeliveries(runId, { outcome: filter, counts });
  const retry = useRetryDeliveries(runId);
  const options = outcomes.map((value) => ({
    value,
    label: `${DELIVERY_LOOKS[value].label} ${formatNumber(counts[value])}`,
  }));

  return (
    <ListScreen
      query={deliveries}
      alsoRefresh={[run]}
      loading="Loading deliveries…"
      header={
        outcomes.length > 1 && (
          <ChipGroup
            label="Outcome"
            options={[ALL, ...options]}
            value={filter ?? ALL.value}
            onChange={setChosen}
          />
        )
      }
      keyOf={(delivery) => delivery.billId}
      renderItem={(delivery) => (
        <DeliveryCard
          runId={runId}
          delivery={delivery}
          onInvite={() => navigation.navigate('InviteTenant', { tenantId: delivery.tenantId })}
        />
      )}
      empty={{ icon: 'paper-plane', title: 'Nothing to show here.' }}
      footer={
        counts.retryable > 0 && (
          <Button
            icon="refresh"
            label={`Retry ${countOf(counts.retryable, 'tenant')}`}
            {...retry}
          />
        )
      }
    />
  );
}
