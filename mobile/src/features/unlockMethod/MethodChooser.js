import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { causeOf } from '../../entities/session/explain';
import { useBiometrics } from '../../entities/session/useBiometrics';
import { canUsePassword, chooseLock } from '../../shared/auth';
import { ListRow, Notice, Text } from '../../shared/ui';
import { NewPasswordCard } from './NewPasswordCard';

const NOT_SAVED = 'Your choice could not be saved. Free some space on this device and try again.';

function methodsFor({ name, icon, obstacle }) {
  const withBiometric = [
    {
      title: `Use ${name} and a password`,
      subtitle: 'Best for most. The password is there to fall back on.',
      icon: 'shield-checkmark',
      biometric: true,
      password: true,
    },
    { title: `Use ${name}`, subtitle: 'If it fails, you sign in again.', icon, biometric: true },
  ];
  const byPassword = {
    title: 'Use a password',
    subtitle: 'Type it to open the app.',
    icon: 'key',
    password: true,
  };
  return [...(obstacle ? [] : withBiometric), ...(canUsePassword() ? [byPassword] : [])];
}

function Hindrance({ biometrics }) {
  if (!canUsePassword()) {
    return <Notice message="A password can be set only where the address begins with https." />;
  }
  if (!biometrics.obstacle || Platform.OS === 'web') return null;
  return (
    <Text variant="secondary" center>
      {causeOf({ reason: biometrics.obstacle }, biometrics)}
    </Text>
  );
}

/** The ways to unlock that this device has. `children` is the way to have none. */
export function MethodChooser({ onChosen, children }) {
  const biometrics = useBiometrics();
  const [needsPassword, setNeedsPassword] = useState(null);
  const [problem, setProblem] = useState(null);
  const saving = useRef(false);

  async function save({ biometric }, password) {
    if (saving.current) return;
    saving.current = true;
    setProblem(null);
    try {
      const reason = await chooseLock({ biometric, password });
      if (reason)
        setProblem(`${causeOf({ reason }, biometrics)} Try again, or choose another way.`);
      else onChosen?.();
    } catch {
      setProblem(NOT_SAVED);
    }
    saving.current = false;
  }

  function showPasswordStep(method) {
    setProblem(null);
    setNeedsPassword(method);
  }

  if (!biometrics) return null;
  return (
    <>
      {problem && <Notice tone="warning" message={problem} />}
      {needsPassword ? (
        <NewPasswordCard
          onSave={(password) => save(needsPassword, password)}
          onBack={() => showPasswordStep(null)}
        />
      ) : (
        <>
          {methodsFor(biometrics).map((method) => (
            <ListRow
              key={method.title}
              icon={method.icon}
              title={method.title}
              subtitle={method.subtitle}
              onPress={() => (method.password ? showPasswordStep(method) : save(method))}
            />
          ))}
          <Hindrance biometrics={biometrics} />
          {children}
        </>
      )}
    </>
  );
}
