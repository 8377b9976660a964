import { ConfirmDialog, ToastHost } from '../shared/ui';
import { AccountData } from './AccountData';
import { AppNavigator } from './navigation/AppNavigator';
import { SessionGate } from './SessionGate';

export function Root() {
  return (
    <>
      <SessionGate>
        <AccountData>
          <AppNavigator />
        </AccountData>
      </SessionGate>
      <ToastHost />
      <ConfirmDialog />
    </>
  );
}
