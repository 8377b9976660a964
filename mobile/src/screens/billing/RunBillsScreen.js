import { useState } from 'react';
import { RunBillRow } from '../../entities/bill/RunBillRow';
import { useRun, useRunBills } from '../../features/billingRuns/queries';
import { RunMismatch } from '../../features/billingRuns/RunMismatch';
import { formatPeriod } from '../../shared/format';
import { ListScreen, QueryScreen, SearchField, SegmentedControl } from '../../shared/ui';
import { useSettled } from '../../shared/ui/useSettled';

const LOADING = 'Loading bills…';

const SORTS = [
  { value: 'name', label: 'Name' },
  { value: 'amount', label: 'Amount' },
  { value: 'change', label: 'Change' },
];

function BillsOf({ run, onOpen }) {
  const [typed, setTyped] = useState('');
  const [sort, setSort] = useState('name');
  const search = useSettled(typed.trim());
  const bills = useRunBills(run, { search, sort });

  return (
    <ListScreen
      title={formatPeriod(run.period)}
      query={bills}
      loading={LOADING}
      header={
        <>
          <SearchField label="Tenant, meter or number" value={typed} onChange={setTyped} />
          <SegmentedControl label="Sort by" options={SORTS} value={sort} onChange={setSort} />
          {!search && <RunMismatch run={run} bills={bills} />}
        </>
      }
      renderItem={(bill) => <RunBillRow bill={bill} onPress={() => onOpen(bill.id)} />}
      empty={{
        icon: 'search',
        title: 'No bill matches.',
        message: 'Try part of a tenant’s name, a meter’s serial or a bill’s number.',
      }}
    />
  );
}

export function RunBillsScreen({ navigation, route }) {
  const run = useRun(route.params.runId);
  if (!run.data) return <QueryScreen query={run} loading={LOADING} />;
  return <BillsOf run={run.data} onOpen={(billId) => navigation.navigate('Bill', { billId })} />;
}
