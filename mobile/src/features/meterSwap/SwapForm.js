import { swapSchema } from '@emc/rules/estateForms';
import { LastRead } from '../../entities/meter/LastRead';
import { MeterHeading } from '../../entities/meter/MeterHeading';
import { SiteTimeField } from '../../entities/meter/SiteTimeField';
import { formatUnit } from '../../shared/format';
import { FormScreen, NumberField, useSchemaForm } from '../../shared/forms';
import { showToast } from '../../shared/ui';
import { EarlierSwaps } from './EarlierSwaps';
import { useRecordSwap } from './queries';

export function SwapForm({ meter, onDone }) {
  const form = useSchemaForm(swapSchema, { at: '', closing: '', opening: '' });
  const record = useRecordSwap(meter.id);
  const unit = formatUnit(meter.unit);
  function saved() {
    showToast('Swap recorded.');
    onDone();
  }
  return (
    <FormScreen
      form={form}
      onSubmit={record.mutateAsync}
      onSaved={saved}
      submitLabel="Record swap"
      extraActions={<EarlierSwaps meter={meter} />}
    >
      <MeterHeading meter={meter}>
        <LastRead meter={meter} />
      </MeterHeading>
      <SiteTimeField
        form={form}
        name="at"
        label="Swapped at"
        meter={meter}
        withTime
        hint="Site time. Reads before it are the old meter's, and reads after it the new one's."
      />
      <NumberField form={form} name="closing" label="Old meter's last read" suffix={unit} />
      <NumberField form={form} name="opening" label="New meter's first read" suffix={unit} />
    </FormScreen>
  );
}
