import { useState } from 'react';
import { describeLock } from '../../entities/session/explain';
import { useBiometrics } from '../../entities/session/useBiometrics';
import { UnlockCard } from '../../features/unlock/UnlockCard';
import { MethodChooser } from '../../features/unlockMethod/MethodChooser';
import { chooseNoLock, hasLock, proveIdentity, useSession } from '../../shared/auth';
import { Button, Card, confirm, DetailHeader, Screen, Section, showToast } from '../../shared/ui';

const TURN_OFF = {
  title: 'Turn off unlock?',
  message: 'What this device has saved will be erased, and you will sign in each time.',
  confirmLabel: 'Turn off',
  tone: 'danger',
};

export function UnlockSettingsScreen({ navigation }) {
  const lock = useSession((session) => session.lock);
  const biometrics = useBiometrics();
  // Someone who is handed the open app must not be able to make it theirs.
  const [proof, setProof] = useState({ given: !hasLock(lock) });

  const prove = async (password) => setProof(await proveIdentity(password));

  function finish() {
    showToast('Unlock method changed.');
    navigation.goBack();
  }

  async function turnOff() {
    if (!(await confirm(TURN_OFF))) return;
    await chooseNoLock();
    finish();
  }

  return (
    <Screen>
      <Card>
        <DetailHeader
          icon={hasLock(lock) ? 'lock-closed' : 'lock-open'}
          tone={hasLock(lock) ? 'good' : 'neutral'}
          title={describeLock(lock, biometrics)}
          subtitle={
            hasLock(lock)
              ? 'Asked for at launch, and after five minutes away.'
              : 'You sign in at each launch, and after five minutes away.'
          }
        />
      </Card>
      {proof.given ? (
        <Section title="Change to">
          <MethodChooser onChosen={finish}>
            {hasLock(lock) && (
              <Button label="Turn off unlock" tone="danger" variant="plain" onPress={turnOff} />
            )}
          </MethodChooser>
        </Section>
      ) : (
        <Section title="Unlock to change it">
          <UnlockCard onAttempt={prove} refusal={proof.refusal} submitLabel="Continue" />
        </Section>
      )}
    </Screen>
  );
}
