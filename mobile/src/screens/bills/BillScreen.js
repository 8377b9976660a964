import { sectionsOf } from '@emc/rules/billWording';
import { isIssued } from '@emc/rules/runStates';
import { AmountRows, rowOfLine } from '../../entities/bill/AmountRows';
import { BillTotals, HowToPay, WhyItChanged } from '../../entities/bill/BillClosing';
import { BillSummary } from '../../entities/bill/BillSummary';
import { StayCard } from '../../entities/bill/StayCard';
import { RemoveEntryButton } from '../../features/adjustBill/buttons';
import { DraftActions } from '../../features/adjustBill/DraftActions';
import { useBill } from '../../features/bills/queries';
import { useUser } from '../../shared/auth';
import { Button, Card, ListScreen, Section, Stack } from '../../shared/ui';
import { hasDataToShow } from '../../shared/ui/QueryView';

function Closing({ bill, others, taxes }) {
  const otherRows = others.map((line) => ({
    ...rowOfLine(line, bill.currency),
    action: line.entryId && bill.status === 'draft' && (
      <RemoveEntryButton bill={bill} line={line} />
    ),
  }));
  return (
    <Stack>
      {otherRows.length > 0 && (
        <Card>
          <AmountRows rows={otherRows} />
        </Card>
      )}
      <BillTotals bill={bill} taxes={taxes} />
      {isIssued(bill.status) && <HowToPay bill={bill} />}
    </Stack>
  );
}

/** One tenant may have hundreds of meters, so the bill is a list: each stay, then the closing part. */
function partsOf(bill) {
  const { stays, ...closing } = sectionsOf(bill);
  return [...stays, closing];
}

export function BillScreen({ navigation: { navigate }, route }) {
  const { billId } = route.params;
  const query = useBill(billId);
  const bill = hasDataToShow(query) ? query.data : null;
  const forOperator = useUser().role === 'operator';
  const openerOf = ({ meterId }) => (forOperator ? () => navigate('Device', { meterId }) : null);

  return (
    <ListScreen
      query={query}
      loading="Loading the bill…"
      header={
        bill && (
          <>
            <BillSummary bill={bill} forOperator={forOperator} />
            {forOperator && <DraftActions bill={bill} />}
            <WhyItChanged bill={bill} />
            <Section title="Charges" />
          </>
        )
      }
      // A stay's card is tall, and the summary takes much of the first screenful.
      firstRows={2}
      items={bill && partsOf(bill)}
      keyOf={({ stay }) => (stay ? `${stay.meterId} ${stay.from}` : 'closing')}
      renderItem={(part) =>
        part.stay ? (
          <StayCard
            {...part}
            currency={bill.currency}
            showsSum={bill.stays.length > 1}
            onOpenMeter={openerOf(part.stay)}
          />
        ) : (
          <Closing {...part} bill={bill} />
        )
      }
      footer={
        bill && (
          <Button
            icon="document-text"
            label={isIssued(bill.status) ? 'View PDF' : 'Preview PDF'}
            onPress={() => navigate('BillPdf', { billId })}
          />
        )
      }
    />
  );
}
