import { stayChangeSchema } from '@emc/rules/estateForms';
import { useOnline } from '../../shared/api/connection';
import { FormScreen, useSchemaForm } from '../../shared/forms';
import { Button, confirm, showToast, Stack } from '../../shared/ui';
import { useChangeStay, useRemoveStay } from './queries';
import { StayFields } from './StayFields';
import { datesOf, StayRow } from './StayRow';

/** Sending only these leaves alone whatever another operator has changed meanwhile. */
const changesTo = (stay, values) =>
  Object.fromEntries(Object.entries(values).filter(([key, value]) => value !== stay[key]));

export function StayForm({ meter, stay, onInvite, onDone }) {
  const online = useOnline();
  const { from, to, tariffId } = stay;
  const form = useSchemaForm(stayChangeSchema, { from, to: to ?? '', tariffId: tariffId ?? '' });
  const change = useChangeStay(stay.id);
  const remove = useRemoveStay(stay.id);
  function finish(message) {
    form.reset(form.getValues());
    showToast(message);
    onDone();
  }
  async function askToRemove() {
    const agreed = await confirm({
      title: 'Remove this stay?',
      message: `${stay.tenantName} will not pay for ${meter.name} (${datesOf(stay)}), and anything already billed is credited. To end a stay, give it a last day instead.`,
      confirmLabel: 'Remove',
      tone: 'danger',
    });
    if (agreed) remove.mutate(undefined, { onSuccess: () => finish('Stay removed.') });
  }
  const actions = (
    <Stack gap="snug">
      <Button variant="outline" icon="link" label="Invite to the app" onPress={onInvite} />
      <Button
        variant="plain"
        tone="danger"
        label="Remove this stay"
        busy={remove.isPending}
        disabled={!online}
        onPress={askToRemove}
      />
    </Stack>
  );
  return (
    <FormScreen
      form={form}
      onSubmit={(values) => change.mutateAsync(changesTo(stay, values))}
      onSaved={() => finish('Stay saved.')}
      submitLabel="Save changes"
      extraActions={actions}
    >
      <StayRow stay={stay} />
      <StayFields form={form} meter={meter} />
    </FormScreen>
  );
}
