import { EntryPage } from '../../entities/session/EntryPage';
import { MethodChooser } from '../../features/unlockMethod/MethodChooser';
import { chooseNoLock, useUser } from '../../shared/auth';
import { Button, Text } from '../../shared/ui';

export function UnlockSetupScreen() {
  const user = useUser();
  const accountTab = user.role === 'operator' ? 'More' : 'Account';
  return (
    <EntryPage
      icon="checkmark"
      tone="good"
      title="Set up unlock"
      subtitle={`You are signed in to ${user.organisation.name} as ${user.name}. How will you get in next time?`}
    >
      <MethodChooser>
        <Button label="Skip for now" variant="plain" onPress={chooseNoLock} />
        <Text variant="secondary" center>
          If you skip, nothing is saved on this device and you sign in each time.
          {!user.hasPassword && ` For that, set an organisation password under ${accountTab}.`}
        </Text>
      </MethodChooser>
    </EntryPage>
  );
}
