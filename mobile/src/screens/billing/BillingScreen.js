import { RUN_STATUSES } from '@emc/rules/runStates';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RUN_LOOKS } from '../../entities/billingRun/runLooks';
import { RunRow } from '../../entities/billingRun/RunRow';
import { useRuns } from '../../features/billingRuns/queries';
import { useOnline } from '../../shared/api/connection';
import { Button, ChipGroup, ListScreen, SimulatedNotice } from '../../shared/ui';

const FILTERS = [
  { value: 'all', label: 'All' },
  ...RUN_STATUSES.map((value) => ({ value, label: RUN_LOOKS[value].label })),
];

const NO_RUNS = {
  icon: 'receipt',
  title: 'No billing runs yet.',
  message: 'Last month’s draft appears by itself. Use New run for any other month.',
};

export function BillingScreen() {
  const { navigate } = useNavigation();
  const online = useOnline();
  const runs = useRuns();
  const [filter, setFilter] = useState('all');
  const noneOfStatus = {
    icon: 'funnel',
    title: `No ${filter} runs.`,
    action: { label: 'Show all', variant: 'outline', onPress: () => setFilter('all') },
  };

  return (
    <ListScreen
      query={runs}
      loading="Loading billing runs…"
      items={runs.data?.filter((run) => filter === 'all' || run.status === filter)}
      header={
        <>
          <SimulatedNotice />
          <ChipGroup label="Status" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
      renderItem={(run) => (
        <RunRow run={run} onPress={() => navigate('BillingRun', { runId: run.id })} />
      )}
      empty={filter === 'all' ? NO_RUNS : noneOfStatus}
      footer={
        <Button
          variant="outline"
          icon="add"
          label="New run"
          disabled={!online}
          onPress={() => navigate('NewRun')}
        />
      }
    />
  );
}
