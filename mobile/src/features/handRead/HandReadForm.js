import { handReadSchema } from '@emc/rules/estateForms';
import { parseTypedNumber } from '@emc/rules/typedNumber';
import { useWatch } from 'react-hook-form';
import { LastRead } from '../../entities/meter/LastRead';
import { MeterHeading } from '../../entities/meter/MeterHeading';
import { SiteTimeField } from '../../entities/meter/SiteTimeField';
import { formatDateTime, formatQuantity, formatUnit } from '../../shared/format';
import { FormScreen, NumberField, useSchemaForm } from '../../shared/forms';
import { showToast } from '../../shared/ui';
import { useSaveHandRead } from './queries';

/** A digit too many or too few shows at once as a difference. */
function comparedWithLast(typed, { register, unit }) {
  const change = parseTypedNumber(typed) - register;
  if (register === null || Number.isNaN(change)) return 'Exactly as the meter shows it.';
  const direction = change < 0 ? 'below' : 'above';
  return `${formatQuantity(Math.abs(change), unit, 3)} ${direction} the last read.`;
}

export function HandReadForm({ meter, onDone }) {
  const form = useSchemaForm(handReadSchema, { register: '', at: '' });
  const typed = useWatch({ control: form.control, name: 'register' });
  const save = useSaveHandRead(meter.id);
  function saved({ at }) {
    showToast(`Read saved for ${formatDateTime(at)}.`);
    onDone();
  }
  return (
    <FormScreen form={form} onSubmit={save.mutateAsync} onSaved={saved} submitLabel="Save read">
      <MeterHeading meter={meter}>
        <LastRead meter={meter} />
      </MeterHeading>
      <NumberField
        form={form}
        name="register"
        label="Meter shows"
        suffix={formatUnit(meter.unit)}
        hint={comparedWithLast(typed, meter)}
      />
      <SiteTimeField
        form={form}
        name="at"
        label="Read at"
        meter={meter}
        withTime
        hint="Site time; empty means now. To correct a read, enter it again with the same time."
      />
    </FormScreen>
  );
}
