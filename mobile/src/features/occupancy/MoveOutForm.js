import { moveOutSchema } from '@emc/rules/estateForms';
import { SiteTimeField } from '../../entities/meter/SiteTimeField';
import { FormScreen, useSchemaForm } from '../../shared/forms';
import { showToast } from '../../shared/ui';
import { useChangeStay } from './queries';
import { StayRow } from './StayRow';

export function MoveOutForm({ meter, stay, onDone }) {
  const form = useSchemaForm(moveOutSchema, { to: '' });
  const change = useChangeStay(stay.id);
  function saved() {
    showToast(`Last day saved for ${stay.tenantName}.`);
    onDone();
  }
  return (
    <FormScreen
      form={form}
      onSubmit={change.mutateAsync}
      onSaved={saved}
      submitLabel="Move out"
      tone="warning"
    >
      <StayRow stay={stay} />
      <SiteTimeField
        form={form}
        name="to"
        label="Last day"
        meter={meter}
        hint={`They pay for ${meter.name} to the end of that day. To end sooner, add the time after it, such as 11:00.`}
      />
    </FormScreen>
  );
}
