import { useNavigation } from '@react-navigation/native';
import { describeLock } from '../../entities/session/explain';
import { useBiometrics } from '../../entities/session/useBiometrics';
import { useSession, useUser } from '../../shared/auth';
import { ListRow } from '../../shared/ui';

export function SecurityRows() {
  const navigation = useNavigation();
  const lock = useSession((session) => session.lock);
  const hasPassword = useUser()?.hasPassword;
  const biometrics = useBiometrics();
  return (
    <>
      <ListRow
        icon="lock-closed"
        title="Unlock method"
        subtitle={describeLock(lock, biometrics)}
        onPress={() => navigation.navigate('UnlockSettings')}
      />
      <ListRow
        icon="key"
        tone={hasPassword ? 'brand' : 'warning'}
        title="Organisation password"
        subtitle={hasPassword ? 'For signing in on any device' : 'Set one to sign in next time'}
        onPress={() => navigation.navigate('OrganisationPassword')}
      />
    </>
  );
}
