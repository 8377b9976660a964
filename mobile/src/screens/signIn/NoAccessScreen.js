import { EntryPage } from '../../entities/session/EntryPage';
import { SignOutButton } from '../../features/signOut/SignOutButton';
import { NO_ACCESS_MESSAGE } from '../../shared/api/errors';
import { useUser } from '../../shared/auth';
import { Card, Text } from '../../shared/ui';

export function NoAccessScreen() {
  const user = useUser();
  return (
    <EntryPage icon="hand-left" tone="warning" title="Nothing to show" subtitle={NO_ACCESS_MESSAGE}>
      <Card>
        <Text variant="secondary" center>
          Signed in to {user.organisation.name} as {user.email}
        </Text>
        <SignOutButton />
      </Card>
    </EntryPage>
  );
}
