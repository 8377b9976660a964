import { useEffect } from 'react';
import { CrashBoundary } from '../features/crashes/CrashBoundary';
import { reportCrash } from '../features/crashes/reportCrash';
import { watchUncaughtErrors } from '../shared/crashes/uncaughtErrors';
import { LoadingState, Overlays } from '../shared/ui';
import { SessionGate } from './SessionGate';
import './sharedByBundles';
import { useAfterSignIn } from './useAfterSignIn';
import { forgetPlace } from './useResumedNavigation';

// Wrapped, so that a browser runs its module only if it is shown.
const Loading = () => <LoadingState />;

function Session() {
  const { SignedInApp = Loading } = useAfterSignIn();
  return (
    <SessionGate>
      {/* Inside the gate as well, so that a crashed app still locks. */}
      <CrashBoundary onRestart={forgetPlace}>
        <SignedInApp />
      </CrashBoundary>
    </SessionGate>
  );
}

export function Root() {
  useEffect(() => watchUncaughtErrors(reportCrash), []);
  return (
    <>
      <CrashBoundary>
        <Session />
      </CrashBoundary>
      <Overlays />
    </>
  );
}
