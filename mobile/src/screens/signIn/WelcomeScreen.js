import { EntryPage } from '../../entities/session/EntryPage';
import { causeOf } from '../../entities/session/explain';
import { useBiometrics } from '../../entities/session/useBiometrics';
import { chooseServer, hostOf, signIn, useSession } from '../../shared/auth';
import { defaultServer } from '../../shared/config/server';
import { Button, Card, Notice, Text } from '../../shared/ui';

function Reason({ notice }) {
  const cause = causeOf(notice, useBiometrics());
  if (notice.message) return <Notice tone="danger" message={cause} />;
  return <Notice tone="warning" message={`${cause} Sign in to carry on.`} />;
}

export function WelcomeScreen() {
  const { phase, notice, server } = useSession();
  const busy = phase === 'signingIn';
  const elsewhere = server !== defaultServer;
  return (
    <EntryPage title="Welcome" subtitle="Your meters and bills, at a glance.">
      <Card>
        {notice && <Reason notice={notice} />}
        {elsewhere && (
          <Text variant="label" center>
            {hostOf(server)}
          </Text>
        )}
        <Button label="Sign in" busy={busy} onPress={signIn} />
        <Text variant="secondary" center>
          Accounts are created by your organisation.
        </Text>
      </Card>
      <Text variant="secondary" center>
        Been invited? Open the link in your invitation.
      </Text>
      {elsewhere && (
        <Button
          label={`Use ${hostOf(defaultServer)} instead`}
          variant="plain"
          disabled={busy}
          onPress={() => chooseServer(defaultServer)}
        />
      )}
    </EntryPage>
  );
}
