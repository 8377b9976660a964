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
import { countOf, formatNumber } from '../../shared/format';
import { Button, ListRow, Notice, QueryScreen, QueryView, Section } from '../../shared/ui';
import { hasDataToShow } from '../../shared/ui/QueryView';

const BILLS_SHOWN = 3;

/** The few bills worth a look: those that moved most or, in a first run, the largest. */
function NotableBills({ run, navigate }) {
  const [sort, title] =
    run.previousTotal === null ? ['amount', 'Largest bills'] : ['change', 'Largest changes'];
  const bills = useRunBills(run, { sort, limit: BILLS_SHOWN });
  const count = run.billCount + run.heldCount;
  if (count === 0) {
    return (
      <Section title="Bills">
        <Notice message="No tenant stayed in this month, so there are no bills." />
      </Section>
    );
  }
  const seeAll = {
    label: `See all ${formatNumber(count)}`,
    onPress: () => navigate('RunBills', { runId: run.id, sort }),
  };
  return (
    <Section title={count > BILLS_SHOWN ? title : 'Bills'} action={seeAll}>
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
          {run.heldCount > 0 && (
            <ListRow
              icon="pause"
              tone="neutral"
              title={`${countOf(run.heldCount, 'bill')} held`}
              subtitle="Carried to a later run"
              onPress={() => navigate('RunBills', { runId, held: true })}
            />
          )}
          <NotableBills run={run} navigate={navigate} />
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
