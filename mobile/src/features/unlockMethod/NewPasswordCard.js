import { newPasswordSchema } from '../../entities/session/newPasswordSchema';
import { PasswordField, useSchemaForm } from '../../shared/forms';
import { Button, Card } from '../../shared/ui';

const LENGTH = { min: 6, max: 200 };
const schema = newPasswordSchema(LENGTH);

export function NewPasswordCard({ onSave, onBack }) {
  const form = useSchemaForm(schema, { password: '', repeat: '' });
  const save = form.handleSubmit(({ password }) => onSave(password));
  const busy = form.formState.isSubmitting;
  return (
    <Card>
      <PasswordField
        form={form}
        name="password"
        label="App password"
        hint={`${LENGTH.min} or more characters. It stays on this device.`}
        autoFocus
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('repeat')}
      />
      <PasswordField
        form={form}
        name="repeat"
        label="Repeat password"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <Button label="Save password" busy={busy} onPress={save} />
      <Button label="Choose another way" variant="plain" disabled={busy} onPress={onBack} />
    </Card>
  );
}
