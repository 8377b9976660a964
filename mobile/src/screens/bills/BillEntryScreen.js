import { billEntrySchema, LONGEST_REASON } from '@emc/rules/billEntry';
import { typedNumber } from '@emc/rules/typedNumber';
import { useWatch } from 'react-hook-form';
import { useAddEntry } from '../../features/adjustBill/queries';
import { useBill } from '../../features/bills/queries';
import { formatMoney, formatNumber, formatPeriod } from '../../shared/format';
import {
  FormScreen,
  NumberField,
  SegmentedField,
  SelectField,
  TextField,
  useSchemaForm,
} from '../../shared/forms';
import { QueryScreen, showToast, Stack, Text } from '../../shared/ui';

const schema = billEntrySchema.shape({
  amount: typedNumber().concat(billEntrySchema.fields.amount),
});

const KINDS = [
  { value: 'credit', label: 'Credit' },
  { value: 'charge', label: 'Charge' },
];

const taxOption = (rate) => ({
  value: rate,
  label: rate === 0 ? 'No tax' : `${formatNumber(rate * 100, 4)}%`,
});

function EntryForm({ bill, onSaved }) {
  // The bill's own rates, the first being the default: a credit usually undoes a taxed charge.
  const rates = [...new Set([...bill.lines.map((line) => line.taxRate).filter(Boolean), 0])];
  const form = useSchemaForm(schema, { kind: 'credit', amount: '', reason: '', taxRate: rates[0] });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const { mutateAsync: addEntry } = useAddEntry(bill);

  return (
    <FormScreen
      form={form}
      submitLabel={`Add ${kind}`}
      onSubmit={addEntry}
      onSaved={() => {
        showToast(`The ${kind} is on the bill.`);
        onSaved();
      }}
    >
      <Stack gap={2}>
        <Text variant="strong">{bill.tenantName}</Text>
        <Text variant="secondary">
          {formatPeriod(bill.period)} • {formatMoney(bill.total, bill.currency)} so far
        </Text>
      </Stack>
      <SegmentedField form={form} name="kind" label="Kind" options={KINDS} />
      <NumberField
        form={form}
        name="amount"
        label={rates.length > 1 ? 'Amount before tax' : 'Amount'}
        suffix={bill.currency}
      />
      {rates.length > 1 && (
        <SelectField form={form} name="taxRate" label="Tax" options={rates.map(taxOption)} />
      )}
      <TextField
        form={form}
        name="reason"
        label="Reason"
        hint="The tenant sees this on the bill."
        maxLength={LONGEST_REASON}
      />
    </FormScreen>
  );
}

export function BillEntryScreen({ navigation, route }) {
  const bill = useBill(route.params.billId);
  if (!bill.data) return <QueryScreen query={bill} loading="Loading the bill…" />;
  return <EntryForm bill={bill.data} onSaved={navigation.goBack} />;
}
