import { readTypedTime } from '@emc/rules/typedTime';
import { object, string } from 'yup';
import { daysIn } from '../../entities/period/periods';
import { formatNumber } from '../../shared/format';
import { TextField, useSchemaForm } from '../../shared/forms';
import { Button, Screen, Sheet } from '../../shared/ui';
import { MOST_DAYS } from './comparison';

const isDate = (text) => readTypedTime(text)?.hasTime === false;

const date = string().trim().test('date', 'Enter a date such as 2026-03-31.', isDate);

/** A rule on the length of the range, which holds while either date is still unreadable. */
const lasting =
  (isAllowed) =>
  (to, { parent: { from } }) =>
    !isDate(from) || !isDate(to) || isAllowed(daysIn({ from, to }));

const schema = object({
  from: date,
  to: date
    .test(
      'order',
      'The last day cannot be before the first.',
      lasting((days) => days >= 1),
    )
    .test(
      'length',
      `Choose at most ${formatNumber(MOST_DAYS)} days.`,
      lasting((days) => days <= MOST_DAYS),
    ),
});

const DATE_INPUT = {
  hint: 'Year-month-day',
  keyboardType: 'numbers-and-punctuation',
  maxLength: 10,
};

export function DatesSheet({ range: { from, to }, onChoose, onClose }) {
  const form = useSchemaForm(schema, { from, to });
  const choose = form.handleSubmit((dates) => onChoose({ span: 'dates', ...dates }));
  return (
    <Sheet visible title="Choose dates" onClose={onClose}>
      <Screen>
        <TextField form={form} name="from" label="First day" {...DATE_INPUT} />
        <TextField form={form} name="to" label="Last day" {...DATE_INPUT} />
        <Button label="Use these dates" onPress={choose} />
      </Screen>
    </Sheet>
  );
}
