import dayjs from 'dayjs';
import { useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import { useCreateRun } from '../../features/billingRuns/queries';
import { formatPeriod } from '../../shared/format';
import { FormScreen, SelectField, useSchemaForm } from '../../shared/forms';
import { Notice, Text } from '../../shared/ui';

const YEARS_BACK = 15;

const periodOf = ({ year, month }) => `${year}-${month}`;
const thisPeriod = () => dayjs().format('YYYY-MM');

const MONTHS = Array.from({ length: 12 }, (_, index) => {
  const month = dayjs('2000-01-01').month(index);
  return { value: month.format('MM'), label: month.format('MMMM') };
});

const recentYears = () =>
  Array.from({ length: YEARS_BACK + 1 }, (_, age) => {
    const year = String(dayjs().year() - age);
    return { value: year, label: year };
  });

const schema = object({
  year: string().required(),
  month: string().test(
    'begun',
    'That month has not begun. Choose an earlier one.',
    (_, { parent }) => periodOf(parent) <= thisPeriod(),
  ),
});

export function NewRunScreen({ navigation }) {
  const lastMonth = dayjs().subtract(1, 'month');
  const form = useSchemaForm(schema, {
    year: lastMonth.format('YYYY'),
    month: lastMonth.format('MM'),
  });
  const period = periodOf(useWatch({ control: form.control }));
  const { mutateAsync: createRun } = useCreateRun();

  return (
    <FormScreen
      form={form}
      submitLabel={`Calculate ${formatPeriod(period)}`}
      onSubmit={(values) => createRun(periodOf(values))}
      onSaved={(run) => navigation.replace('BillingRun', { runId: run.id })}
    >
      <Text variant="secondary">
        A run starts as a draft that tenants cannot see. If the month already has a run, that one
        opens.
      </Text>
      <SelectField form={form} name="month" label="Month" options={MONTHS} />
      <SelectField form={form} name="year" label="Year" options={recentYears()} />
      {period === thisPeriod() && (
        <Notice message="This month has not ended. You can preview it, but not approve it yet." />
      )}
    </FormScreen>
  );
}
