import { EntryPage } from '../../entities/session/EntryPage';
import { causeOf } from '../../entities/session/explain';
import { agree, decline, hostOf, signIn, useSession, useUser } from '../../shared/auth';
import { Button, Card, Text } from '../../shared/ui';

export function SwitchAccountScreen() {
  const user = useUser();
  return (
    <EntryPage
      icon="swap-horizontal"
      title="Switch account?"
      subtitle={`You opened an invitation, but are signed in as ${user.name}.`}
    >
      <Card>
        <Text variant="secondary" center>
          Switching signs that account out and erases what this device has saved for it.
        </Text>
        <Button label="Switch account" onPress={agree} />
        <Button label="Stay signed in" variant="outline" onPress={decline} />
      </Card>
    </EntryPage>
  );
}

export function ConfirmServerScreen() {
  const invitation = useSession((session) => session.invitation);
  return (
    <EntryPage
      icon="globe-outline"
      title="Use this server?"
      subtitle="Your invitation signs you in at this address."
    >
      <Card>
        <Text variant="section" center>
          {hostOf(invitation.server)}
        </Text>
        <Text variant="secondary" center>
          Carry on only if it belongs to your organisation.
        </Text>
        <Button label="Use this server" onPress={agree} />
        <Button label="Cancel" variant="outline" onPress={decline} />
      </Card>
    </EntryPage>
  );
}

export function InvitationFailedScreen() {
  const { notice, user } = useSession();
  const mayRetry = notice.reason === 'failed';
  const variant = mayRetry ? 'outline' : 'solid';
  return (
    <EntryPage
      icon={mayRetry ? 'cloud-offline-outline' : 'mail-unread-outline'}
      tone="warning"
      title={mayRetry ? 'Not signed in yet' : 'Link not valid'}
      subtitle={causeOf(notice)}
    >
      <Card>
        {mayRetry && <Button label="Try again" onPress={agree} />}
        {user && <Button label="Stay signed in" variant={variant} onPress={decline} />}
        {!user && <Button label="Sign in normally" variant={variant} onPress={signIn} />}
        {!mayRetry && (
          <Text variant="secondary" center>
            Your site operator can send you a new invitation.
          </Text>
        )}
      </Card>
    </EntryPage>
  );
}
