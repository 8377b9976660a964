import { useDeferredValue } from 'react';
import { NoticeHost } from '../features/notices/NoticeHost';
import { AccountData } from './AccountData';
import { AppNavigator } from './navigation/AppNavigator';

// Its requests and its push registration can wait until the first screen is drawn.
const Notices = () => useDeferredValue(true, false) && <NoticeHost />;

export function SignedInApp() {
  return (
    <AccountData>
      <AppNavigator>
        <Notices />
      </AppNavigator>
    </AccountData>
  );
}
