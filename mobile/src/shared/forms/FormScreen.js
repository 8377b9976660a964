import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useOnline } from '../api/connection';
import { Button, Notice, Screen, Stack, Text } from '../ui';
import { useUnsavedGuard } from './useUnsavedGuard';

/** A form that saves to the server. A failed save is shown, and what was typed stays. */
export function FormScreen({
  form,
  onSubmit,
  onSaved,
  submitLabel,
  tone,
  extraActions,
  children,
  ...screen
}) {
  const online = useOnline();
  const { isSubmitting } = useFormState({ control: form.control });
  const [failure, setFailure] = useState(null);
  const saving = useRef(false);
  useUnsavedGuard(form);

  async function save(values) {
    setFailure(null);
    let result;
    try {
      result = await onSubmit(values);
    } catch (error) {
      setFailure(error.message);
      return;
    }
    form.reset(form.getValues());
    onSaved?.(result);
  }

  async function submit() {
    // The second of two quick taps can arrive before the button has rendered as busy.
    if (saving.current) return;
    saving.current = true;
    await form
      .handleSubmit(save)()
      .finally(() => (saving.current = false));
  }

  const footer = (
    <>
      {failure && <Notice tone="danger" message={failure} />}
      {!online && (
        <Text variant="secondary" center>
          Saving needs a connection.
        </Text>
      )}
      <Button
        label={submitLabel}
        tone={tone}
        busy={isSubmitting}
        disabled={!online}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen {...screen} footer={footer}>
      <Stack gap="inset">
        {children}
        {extraActions}
      </Stack>
    </Screen>
  );
}
