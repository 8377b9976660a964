import { nextStep } from '@emc/rules/runStates';
import { RunBillRow } from '../../entities/bill/RunBillRow';
import { RunHistory } from '../../entities/billingRun/RunHistory';
import { RunSummary } from '../../entities/billingRun/RunSummary';
import { NextStep } from '../../features/advanceRun/NextStep';
import { OutdatedNotice } from '../../features/billingRuns/OutdatedNotice';
import { useRecalculate, useRun, useRunBills } from '../../features/billingRuns/queries';
import { RunMismatch } from '../../features/billingRuns/RunMismatch';
import { DeliverySummary } from '../../features/deliveries/DeliverySummary';
import { ExportButton } from '../../features/exportRun/ExportButton';
import { CheckGroups } from '../../features/reviewChecks/CheckGroups';
import { firstOpenGroup } from '../../features/reviewChecks/checkGroups';
import { formatNumber } from '../../shared/format';
import { Button, Notice, QueryScreen, QueryView, Section } from '../../shared/ui';
import { hasDataToShow } from '../../shared/ui/QueryView';

const BILLS_SHOWN = 3;

/** The few bills that moved most, since those are the ones worth a look. */
function LargestChanges({ run, navigate }) {
  const bills = useRunBills(run, { sort: 'change', limit: BILLS_SHOWN });
  const count = run.billCount + run.heldCount;
  if (count === 0)
    return <Notice message="No tenant stayed in this month, so there are no bills." />;
  const seeAll = {
    label: `See all ${formatNumber(count)}`,
    onPress: () => navigate('RunBills', { runId: run.id }),
  };
  return (
    <Section title={count > BILLS_SHOWN ? 'Largest changes' : 'Bills'} action={seeAll}>
      <RunMismatch run={run} bills={bills} />
      <QueryView query={bills} loading="Loading bills…">
        {({ items }) =>
          items.map((bill) => (
            <RunBillRow
              key={bill.id}
              bill={bill}
              onPress={() => navigate('Bill', { billId: bill.id })}
            />
          ))
        }
      </QueryView>
    </Section>
  );
}

export function BillingRunScreen({ navigation: { navigate }, route }) {
  const { runId } = route.params;
  const query = useRun(runId);
  const recalculate = useRecalculate(runId);
  const openChecks = (kind) => navigate('RunChecks', { runId, kind });
  const footer = hasDataToShow(query) && nextStep(query.data.status) && (
    <NextStep run={query.data} onReviewChecks={() => openChecks(firstOpenGroup(query.data).kind)} />
  );

  return (
    <QueryScreen
      // A step forward returns to the top, where the progress is shown.
      key={query.data?.status}
      query={query}
      loading="Loading the run…"
      footer={footer}
    >
      {(run) => (
        <>
          <RunSummary run={run} />
          <OutdatedNotice run={run} />
          {run.delivery && (
            <DeliverySummary run={run} onPress={() => navigate('RunDeliveries', { runId })} />
          )}
          {run.status === 'draft' && <CheckGroups run={run} onOpen={openChecks} />}
          <LargestChanges run={run} navigate={navigate} />
          {run.status === 'draft' && (
            <Button variant="outline" icon="refresh" label="Recalculate" {...recalculate} />
          )}
          <ExportButton run={run} />
          <RunHistory history={run.history} />
          {run.status !== 'draft' && <CheckGroups run={run} onOpen={openChecks} />}
        </>
      )}
    </QueryScreen>
  );
}
