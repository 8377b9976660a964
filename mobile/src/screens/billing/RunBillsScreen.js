import { useState } from 'react';
import { RunBillRow } from '../../entities/bill/RunBillRow';
import { useRun, useRunBills } from '../../features/billingRuns/queries';
import { RunMismatch } from '../../features/billingRuns/RunMismatch';
import { formatPeriod } from '../../shared/format';
import { Labelled } from '../../shared/forms';
import { ListScreen, QueryScreen, SegmentedControl, useSearch } from '../../shared/ui';

const LOADING = 'Loading bills…';

const SORTS = [
  { value: 'name', label: 'Name' },
  { value: 'amount', label: 'Amount' },
  { value: 'change', label: 'Change' },
];

const NO_MATCH = {
  icon: 'search',
  title: 'No bill matches.',
  message: 'Try part of a tenant’s name, a meter’s serial or a bill’s number.',
};

function BillsOf({ run, held, firstSort = 'name', onOpen }) {
  const search = useSearch('Tenant, meter or number');
  const [sort, setSort] = useState(firstSort);
  const bills = useRunBills(run, { search: search.text, sort, held });
  const none = { icon: 'receipt', title: held ? 'No bill is held.' : 'This run has no bills.' };

  return (
    <ListScreen
      title={held ? 'Held bills' : formatPeriod(run.period)}
      query={bills}
      loading={LOADING}
      search={search}
      header={
        <>
          <Labelled label="Sort by">
            <SegmentedControl label="Sort by" options={SORTS} value={sort} onChange={setSort} />
          </Labelled>
          {!search.text && !held && <RunMismatch run={run} bills={bills} />}
        </>
      }
      renderItem={(bill) => <RunBillRow bill={bill} onPress={() => onOpen(bill.id)} />}
      empty={search.text ? NO_MATCH : none}
    />
  );
}

export function RunBillsScreen({ navigation, route }) {
  const { runId, held, sort } = route.params;
  const run = useRun(runId);
  const open = (billId) => navigation.navigate('Bill', { billId });
  if (!run.data) return <QueryScreen query={run} loading={LOADING} />;
  return <BillsOf run={run.data} held={held} firstSort={sort} onOpen={open} />;
}
