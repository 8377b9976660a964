import { stayChangeSchema } from '@emc/rules/estateForms';
import { FormScreen, RemoveButton, useSchemaForm } from '../../shared/forms';
import { Button, showToast, Stack } from '../../shared/ui';
import { useChangeStay, useRemoveStay } from './queries';
import { StayFields } from './StayFields';
import { datesOf, StayRow } from './StayRow';

/** Sending only these leaves alone whatever another operator has changed meanwhile. */
const changesTo = (stay, values) =>
  Object.fromEntries(Object.entries(values).filter(([key, value]) => value !== stay[key]));

export function StayForm({ meter, stay, onInvite, onDone }) {
  const { from, to, tariffId } = stay;
  const form = useSchemaForm(stayChangeSchema, { from, to: to ?? '', tariffId: tariffId ?? '' });
  const change = useChangeStay(stay.id);
  const remove = useRemoveStay(stay.id);
  function finish(message) {
    form.reset(form.getValues());
    showToast(message);
    onDone();
  }
  const question = {
    title: 'Remove this stay?',
    message: `${stay.tenantName} will not pay for ${meter.name} (${datesOf(stay)}), and anything already billed is credited. To end a stay, give it a last day instead.`,
  };
  const actions = (
    <Stack gap="snug">
      <Button variant="outline" icon="link" label="Invite to the app" onPress={onInvite} />
      <RemoveButton
        icon="trash"
        label="Remove this stay"
        question={question}
        removal={remove}
        onRemoved={() => finish('Stay removed.')}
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
