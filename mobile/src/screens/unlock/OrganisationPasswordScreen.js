import { PASSWORD_LENGTH } from '@emc/rules/password';
import { useState } from 'react';
import { string } from 'yup';
import { newPasswordSchema } from '../../entities/session/newPasswordSchema';
import { useSetOrganisationPassword } from '../../features/organisationPassword/queries';
import { useUser } from '../../shared/auth';
import { FormScreen, PasswordField, useSchemaForm } from '../../shared/forms';
import { showToast, Text } from '../../shared/ui';

const firstSchema = newPasswordSchema(PASSWORD_LENGTH);
const changeSchema = firstSchema.shape({
  currentPassword: string().required('Enter your current password.'),
});
const EMPTY = { currentPassword: '', password: '', repeat: '' };

export function OrganisationPasswordScreen({ navigation }) {
  const user = useUser();
  const [changing] = useState(user.hasPassword);
  const form = useSchemaForm(changing ? changeSchema : firstSchema, EMPTY);
  const { mutateAsync } = useSetOrganisationPassword();

  function finish() {
    showToast('Password saved.');
    navigation.goBack();
  }

  return (
    <FormScreen form={form} onSubmit={mutateAsync} onSaved={finish} submitLabel="Save password">
      <Text variant="secondary">
        With this password and {user.email} you can sign in to {user.organisation.name} on any
        device.{changing && ' Changing it signs your other devices out.'}
      </Text>
      {changing && (
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
      )}
      <PasswordField
        form={form}
        name="password"
        label="New password"
        hint={`${PASSWORD_LENGTH.min} or more characters.`}
        autoComplete="new-password"
      />
      <PasswordField
        form={form}
        name="repeat"
        label="Repeat password"
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
