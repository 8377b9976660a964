import { invitationSchema } from '@emc/rules/estateForms';
import { FormScreen, TextField, useSchemaForm } from '../../shared/forms';
import { ListRow } from '../../shared/ui';
import { useInviteTenant } from './queries';

export function InviteForm({ tenant, onInvited }) {
  const form = useSchemaForm(invitationSchema, { email: tenant.email ?? '' });
  const invite = useInviteTenant(tenant.id);
  return (
    <FormScreen
      form={form}
      onSubmit={invite.mutateAsync}
      onSaved={onInvited}
      submitLabel="Make invitation link"
    >
      <ListRow
        icon="person"
        title={tenant.name}
        subtitle="In the app they see their own usage and bills."
      />
      <TextField
        form={form}
        name="email"
        label="Their email"
        hint="It names their account. Nothing is sent until you share the link."
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
