import { paymentSentence, signedMoney, taxLabel } from '@emc/rules/billWording';
import { formatMoney, formatPeriod } from '../../shared/format';
import { Card, DetailRows, Divider, Section, Stack, Text } from '../../shared/ui';
import { AmountRows } from './AmountRows';
import { checkedTotal } from './TotalMismatch';

const REASON_TITLES = {
  use: 'Use',
  price: 'Prices',
  days: 'Days',
  meters: 'Meters',
  adjustments: 'Adjustments',
  tax: 'Tax',
};

export function BillTotals({ bill, taxes }) {
  const money = (amount) => formatMoney(amount, bill.currency);
  return (
    <Card>
      <DetailRows
        rows={[
          taxes.length > 0 && { label: 'Subtotal', value: money(bill.subtotal) },
          ...taxes.map((tax) => ({
            label: taxLabel(tax, bill.currency),
            value: money(tax.amount),
          })),
          { label: 'Total', value: money(checkedTotal(bill).shown), strong: true },
        ]}
      />
    </Card>
  );
}

/** The reasons add up to the change from the last bill. */
export function WhyItChanged({ bill }) {
  const { comparison, currency } = bill;
  if (!comparison?.reasons.length) return null;
  const lastBill = {
    title: `${formatPeriod(comparison.period)} bill`,
    amount: formatMoney(comparison.total, currency),
  };
  const thisBill = {
    title: 'This bill',
    amount: formatMoney(checkedTotal(bill).shown, currency),
    isSum: true,
  };
  const reasons = comparison.reasons.map(({ kind, message, amount }) => ({
    title: REASON_TITLES[kind],
    details: [message],
    amount: signedMoney(amount, currency),
  }));
  return (
    <Section title="Why it changed">
      <Card>
        <AmountRows rows={[lastBill, ...reasons, thisBill]} />
      </Card>
    </Section>
  );
}

export function HowToPay({ bill }) {
  const { name, howToPay, contact } = bill.issuer;
  return (
    <Section title="How to pay">
      <Card>
        <Text selectable>{paymentSentence(bill)}</Text>
        {bill.total > 0 && howToPay ? <Text selectable>{howToPay}</Text> : null}
        <Divider />
        <Stack gap={2}>
          <Text variant="label">Questions</Text>
          <Text selectable variant="secondary">
            {contact ?? `Ask ${name}.`}
          </Text>
        </Stack>
      </Card>
    </Section>
  );
}
