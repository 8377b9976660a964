import { useEffect } from 'react';
import { CrashBoundary } from '../features/crashes/CrashBoundary';
import { reportCrash } from '../features/crashes/reportCrash';
import { watchUncaughtErrors } from '../shared/crashes/uncaughtErrors';
import { ConfirmDialog, LoadingState, ToastHost } from '../shared/ui';
import { SessionGate } from './SessionGate';
import { useAfterSignIn } from './useAfterSignIn';
import { forgetPlace } from './useResumedNavigation';

function Session() {
  const { SignedInApp = LoadingState } = useAfterSignIn();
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
      <ToastHost />
      <ConfirmDialog />
    </>
  );
}
