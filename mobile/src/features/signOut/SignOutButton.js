import { signOut, useUser } from '../../shared/auth';
import { Button, confirm } from '../../shared/ui';

const ERASES = 'Everything that this device has saved for your account will be erased.';
const NO_PASSWORD =
  'You have no organisation password yet, so to come back you will need a link by email or a new invitation.';

export function SignOutButton() {
  const user = useUser();
  async function ask() {
    const message = user?.hasPassword ? ERASES : `${ERASES} ${NO_PASSWORD}`;
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out', tone: 'danger' })) {
      await signOut();
    }
  }
  return (
    <Button label="Sign out" icon="log-out-outline" tone="danger" variant="outline" onPress={ask} />
  );
}
