import { SignOutButton } from '../../features/signOut/SignOutButton';
import { SecurityRows } from '../../features/unlockMethod/SecurityRows';
import { useUser } from '../../shared/auth';
import { Card, DetailHeader, Screen, Section } from '../../shared/ui';

/** Each role's last tab: who is signed in, what is theirs, and how they get in and out. */
export function AccountPage({ children, ...screen }) {
  const user = useUser();
  return (
    <Screen {...screen}>
      <Card>
        <DetailHeader icon="person" title={user.name} subtitle={user.organisation.name} />
      </Card>
      {children}
      <Section title="Security">
        <SecurityRows />
        <SignOutButton />
      </Section>
    </Screen>
  );
}
