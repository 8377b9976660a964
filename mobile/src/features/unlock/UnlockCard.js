import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { causeOf, triesWarning } from '../../entities/session/explain';
import { useBiometrics } from '../../entities/session/useBiometrics';
import { MAX_ATTEMPTS, useSession } from '../../shared/auth';
import { Button, Card, Notice } from '../../shared/ui';
import { PasswordEntry } from './PasswordEntry';
import { usePromptOnArrival } from './usePromptOnArrival';

function wayOut(reason, lock) {
  if (reason === 'storageFailed') return 'Try again.';
  if (lock.password) return 'Enter your app password.';
  return ['cancelled', 'noMatch'].includes(reason) ? 'Try again, or sign in.' : 'Sign in instead.';
}

/**
 * Asks for the biometric, by itself, and for the app password after that. `onAttempt` gets the
 * password, or nothing for the biometric; `refusal` is why the last attempt failed.
 */
export function UnlockCard({ onAttempt, refusal, submitLabel }) {
  const lock = useSession(useShallow((session) => session.lock));
  const triesLeft = useSession((session) => session.triesLeft);
  const biometrics = useBiometrics();
  const [trying, setTrying] = useState(null);
  const [askPassword, setAskPassword] = useState(!lock.biometric);

  async function attempt(password) {
    if (trying) return;
    setTrying(password === undefined ? 'biometric' : 'password');
    await onAttempt(password);
    setTrying(null);
    setAskPassword(lock.password);
  }
  usePromptOnArrival(() => lock.biometric && attempt());

  const wrongPassword = refusal === 'wrongPassword';
  const cause = refusal && causeOf({ reason: refusal }, biometrics);
  return (
    <Card>
      {cause && !wrongPassword && (
        <Notice
          tone={refusal === 'cancelled' ? 'brand' : 'warning'}
          message={`${cause} ${wayOut(refusal, lock)}`}
        />
      )}
      {/* Above the field, where the keyboard cannot hide it. */}
      {triesLeft < MAX_ATTEMPTS && (
        <Notice tone={triesLeft > 2 ? 'warning' : 'danger'} message={triesWarning(triesLeft)} />
      )}
      {askPassword && (
        <PasswordEntry
          error={wrongPassword ? cause : null}
          busy={trying === 'password'}
          submitLabel={submitLabel}
          onSubmit={attempt}
        />
      )}
      {lock.biometric && biometrics && (
        <Button
          label={`Use ${biometrics.name}`}
          icon={biometrics.icon}
          variant={askPassword ? 'outline' : 'solid'}
          busy={trying === 'biometric'}
          onPress={() => attempt()}
        />
      )}
    </Card>
  );
}
