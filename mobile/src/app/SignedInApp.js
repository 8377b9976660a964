import { NoticeHost } from '../features/notices/NoticeHost';
import { AccountData } from './AccountData';
import { AppNavigator } from './navigation/AppNavigator';

export function SignedInApp() {
  return (
    <AccountData>
      <AppNavigator>
        <NoticeHost />
      </AppNavigator>
    </AccountData>
  );
}
