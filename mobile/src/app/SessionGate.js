import { lazy, Suspense, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ConfirmServerScreen,
  InvitationFailedScreen,
  SwitchAccountScreen,
} from '../screens/signIn/InvitationScreens';
import { NoAccessScreen } from '../screens/signIn/NoAccessScreen';
import { RedeemingScreen, SigningOutScreen } from '../screens/signIn/WaitingScreens';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { UnlockScreen } from '../screens/unlock/UnlockScreen';
import { runSession, useSession } from '../shared/auth';
import { useTheme } from '../shared/theme';
import './cleanUps';
import { PrivacyCover } from './PrivacyCover';

// It is shown once, and brings the form libraries with it.
const UnlockSetupScreen = lazy(async () => ({
  default: (await import('./afterSignIn')).UnlockSetupScreen,
}));

const unlockScreen = () => <UnlockScreen />;

// As functions, so that in a browser only the code of the step on show is run.
const SCREENS = {
  starting: () => null,
  signedOut: () => <WelcomeScreen />,
  signingIn: () => <WelcomeScreen />,
  askingToSwitch: () => <SwitchAccountScreen />,
  askingAboutServer: () => <ConfirmServerScreen />,
  redeeming: () => <RedeemingScreen />,
  invitationFailed: () => <InvitationFailedScreen />,
  noAccess: () => <NoAccessScreen />,
  choosingLock: () => <UnlockSetupScreen />,
  locked: unlockScreen,
  unlocking: unlockScreen,
  wiping: () => <SigningOutScreen />,
};

/** Its children exist only while an account with a role is unlocked. */
export function SessionGate({ children }) {
  const { colors } = useTheme();
  const phase = useSession((session) => session.phase);
  // Kept from locked to unlocking, when the time is needed for preparing the first screen.
  const drawStep = SCREENS[phase];
  const step = useMemo(() => drawStep?.(), [drawStep]);
  // Before the first paint, so that the stored session is looked for at once.
  useLayoutEffect(runSession, []);

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      {phase === 'open' ? (
        <>
          {children}
          <PrivacyCover />
        </>
      ) : (
        <Suspense>{step}</Suspense>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
