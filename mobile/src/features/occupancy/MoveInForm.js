import { moveInSchema } from '@emc/rules/estateForms';
import { MeterHeading } from '../../entities/meter/MeterHeading';
import { FormScreen, useSchemaForm } from '../../shared/forms';
import { showToast } from '../../shared/ui';
import { useMoveIn } from './queries';
import { StayFields } from './StayFields';
import { TenantFields } from './TenantFields';

const BLANK = { tenantId: '', tenantName: '', email: '', from: '', to: '' };

/** `tariffId` is the one to offer first. `onDone` gets the stay, and whether its tenant is new. */
export function MoveInForm({ meter, tariffId, onDone }) {
  const form = useSchemaForm(moveInSchema, { ...BLANK, tariffId: tariffId ?? '' });
  const moveIn = useMoveIn(meter.id);
  function saved(stay) {
    showToast(`${stay.tenantName} moved in.`);
    onDone(stay, !form.getValues('tenantId'));
  }
  return (
    <FormScreen form={form} onSubmit={moveIn.mutateAsync} onSaved={saved} submitLabel="Move in">
      <MeterHeading meter={meter} />
      <TenantFields form={form} />
      <StayFields form={form} meter={meter} />
    </FormScreen>
  );
}
