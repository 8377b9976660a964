import { EntryPage } from '../../entities/session/EntryPage';
import { UnlockCard } from '../../features/unlock/UnlockCard';
import { signOut, unlock, useSession } from '../../shared/auth';
import { Button, confirm } from '../../shared/ui';

async function signInInstead() {
  const agreed = await confirm({
    title: 'Sign in again?',
    message:
      'This erases the session and data saved on this device. You will need your organisation password or an invitation.',
    confirmLabel: 'Erase and continue',
    tone: 'danger',
  });
  if (agreed) await signOut();
}

export function UnlockScreen() {
  const refusal = useSession((session) => session.notice?.reason);
  const waitingInvitation = useSession((session) => session.waitingInvitation);
  return (
    <EntryPage
      icon="lock-closed"
      title="Unlock"
      subtitle={
        waitingInvitation
          ? 'Your invitation will open once you unlock.'
          : 'Your data is locked on this device.'
      }
    >
      <UnlockCard onAttempt={unlock} refusal={refusal} submitLabel="Unlock" />
      <Button label="Sign in instead" variant="plain" onPress={signInInstead} />
    </EntryPage>
  );
}
