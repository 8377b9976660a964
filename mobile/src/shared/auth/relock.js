import { AppState } from 'react-native';
import { isPrompting } from './device/biometrics';
import { closeAccount, currentAccount } from './openAccount';
import { send, useSession } from './sessionStore';
import { endSession } from './signOut';

const RELOCK_AFTER_MS = 5 * 60_000;

// An invitation works only once, so its answer is waited for. If it failed, the old account locks.
function relockAfterRedeeming(account) {
  const stop = useSession.subscribe(({ phase }) => {
    if (phase === 'redeeming') return;
    stop();
    if (account === currentAccount()) relock();
  });
}

function relock() {
  const { phase, user, lock } = useSession.getState();
  if (!user || !lock || isPrompting()) return;
  if (phase === 'redeeming') relockAfterRedeeming(currentAccount());
  else if (send('LEFT_TOO_LONG')) closeAccount();
  // Under Skip, the only way back in is a full sign-in.
  else endSession({ reason: 'leftWithoutLock' });
}

/** Locks after five minutes in the background. iOS's `inactive` does not count as leaving. */
export function watchForAbsence() {
  let leftAt = null;
  let timer;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background' && leftAt === null) {
      leftAt = Date.now();
      timer = setTimeout(relock, RELOCK_AFTER_MS);
    } else if (appState === 'active' && leftAt !== null) {
      // Timers stand still while a phone suspends the app. A clock that was set back locks too.
      const away = Date.now() - leftAt;
      leftAt = null;
      clearTimeout(timer);
      if (away >= RELOCK_AFTER_MS || away < 0) relock();
    }
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
