import { changeSentence } from '@emc/rules/billWording';
import { formatDate, formatMoney, formatPeriod } from '../../shared/format';
import {
  Card,
  DetailHeader,
  DetailRows,
  Divider,
  LeadFigure,
  Stack,
  StatusPill,
  Text,
} from '../../shared/ui';
import { iconOf, operatorPillOf, tenantPillOf } from './billLooks';
import { checkedTotal, MismatchNotice } from './TotalMismatch';

export function BillSummary({ bill, forOperator }) {
  const { shown } = checkedTotal(bill);
  const { currency, comparison } = bill;
  const month = formatPeriod(bill.period);
  return (
    <>
      <MismatchNotice
        parts="lines"
        shown={shown}
        stated={bill.total}
        currency={currency}
        advice={forOperator ? 'Check the lines.' : `Ask ${bill.issuer.name} before you pay.`}
      />
      <Card>
        <DetailHeader
          icon={iconOf(bill)}
          title={forOperator ? bill.tenantName : month}
          subtitle={forOperator ? month : bill.tenantName}
          status={<StatusPill {...(forOperator ? operatorPillOf(bill) : tenantPillOf(bill))} />}
        />
        <Stack gap={2}>
          <LeadFigure testID="bill-total">{formatMoney(shown, currency)}</LeadFigure>
          {comparison && <Text variant="secondary">{changeSentence(comparison, currency)}</Text>}
        </Stack>
        {bill.number && (
          <>
            <Divider />
            <DetailRows
              rows={[
                { label: 'Invoice number', value: bill.number },
                { label: 'Issued', value: formatDate(bill.issuedOn) },
                bill.total > 0 && { label: 'Due', value: formatDate(bill.dueOn) },
              ]}
            />
          </>
        )}
      </Card>
    </>
  );
}
