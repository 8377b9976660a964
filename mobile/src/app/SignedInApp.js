import { useDeferredValue, useEffect } from 'react';
import { NoticeHost } from '../features/notices/NoticeHost';
import { watchNetwork } from '../shared/api/watchDevice';
import { useSession } from '../shared/auth';
import { AccountData } from './AccountData';
import { AppNavigator } from './navigation/AppNavigator';

const AfterFirstScreen = ({ children }) => useDeferredValue(true, false) && children;

// Their requests and the push registration can wait until the first screen is drawn.
function Listeners() {
  const apiUrl = useSession((session) => session.apiUrl);
  useEffect(() => watchNetwork(apiUrl), [apiUrl]);
  return <NoticeHost />;
}

export function SignedInApp() {
  return (
    <AccountData>
      <AppNavigator>
        <AfterFirstScreen>
          <Listeners />
        </AfterFirstScreen>
      </AppNavigator>
    </AccountData>
  );
}
