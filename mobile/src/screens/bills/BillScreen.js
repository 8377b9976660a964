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
import { Button, Card, QueryScreen, Section } from '../../shared/ui';
import { hasDataToShow } from '../../shared/ui/QueryView';

function Charges({ bill, onOpenMeter }) {
  const { stays, others, taxes } = sectionsOf(bill);
  const otherRows = others.map((line) => ({
    ...rowOfLine(line, bill.currency),
    action: line.entryId && bill.status === 'draft' && (
      <RemoveEntryButton bill={bill} line={line} />
    ),
  }));
  return (
    <Section title="Charges">
      {stays.map(({ stay, lines }, index) => (
        <StayCard
          key={index}
          stay={stay}
          lines={lines}
          currency={bill.currency}
          onOpenMeter={onOpenMeter && (() => onOpenMeter(stay.meterId))}
        />
      ))}
      {otherRows.length > 0 && (
        <Card>
          <AmountRows rows={otherRows} />
        </Card>
      )}
      <BillTotals bill={bill} taxes={taxes} />
    </Section>
  );
}

export function BillScreen({ navigation: { navigate }, route }) {
  const { billId } = route.params;
  const query = useBill(billId);
  const forOperator = useUser().role === 'operator';
  const openMeter = (meterId) => navigate('Device', { meterId });
  const footer = hasDataToShow(query) && (
    <Button
      icon="document-text"
      label={isIssued(query.data.status) ? 'View PDF' : 'Preview PDF'}
      onPress={() => navigate('BillPdf', { billId })}
    />
  );

  return (
    <QueryScreen query={query} loading="Loading the bill…" footer={footer}>
      {(bill) => (
        <>
          <BillSummary bill={bill} forOperator={forOperator} />
          {forOperator && <DraftActions bill={bill} />}
          <Charges bill={bill} onOpenMeter={forOperator ? openMeter : null} />
          <WhyItChanged bill={bill} />
          {isIssued(bill.status) && <HowToPay bill={bill} />}
        </>
      )}
    </QueryScreen>
  );
}
