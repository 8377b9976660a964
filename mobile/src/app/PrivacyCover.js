import { useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { AppMark } from '../entities/session/AppMark';
import { AboveEverything, hideFromAppSwitcher } from '../shared/auth/device/appSwitcher';
import { useTheme } from '../shared/theme';

/** While mounted, keeps what is on screen out of the app switcher's picture. */
export function PrivacyCover() {
  const { colors } = useTheme();
  const [covered, setCovered] = useState(false);
  useEffect(hideFromAppSwitcher, []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (now) => setCovered(now !== 'active'));
    return () => subscription.remove();
  }, []);

  if (!covered) return null;
  return (
    <AboveEverything>
      <View testID="privacy-cover" style={[styles.cover, { backgroundColor: colors.page }]}>
        <AppMark />
      </View>
    </AboveEverything>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
