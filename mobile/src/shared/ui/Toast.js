import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TOUCH_TARGET, useTheme } from '../theme';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Text } from './Text';
import { hideToast } from './toastStore';
import { Touchable } from './Touchable';

const SHOWN_MS = 3000;
// A failure takes longer to read, and a toast that leads somewhere needs time to be tapped.
const LINGERING_MS = 6000;

export function Toast({ toast }) {
  const { message, title, tone, onPress } = toast;
  const { colors, tones } = useTheme();
  const top = useSafeAreaInsets().top + space.snug;
  const [lift] = useState(() => new Animated.Value(-120));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const slide = Animated.timing(lift, { toValue: 0, duration: 220, useNativeDriver });
    slide.start();
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join(' '));
    const lingers = toast.onPress || toast.tone === 'danger';
    const timer = setTimeout(hideToast, lingers ? LINGERING_MS : SHOWN_MS);
    return () => {
      slide.stop();
      clearTimeout(timer);
    };
  }, [toast, lift]);

  function press() {
    hideToast();
    onPress?.();
  }

  return (
    <Animated.View
      role="alert"
      style={[
        styles.place,
        { top, backgroundColor: tones[tone].solid, transform: [{ translateY: lift }] },
      ]}
    >
      <Touchable testID="toast" onPress={press} style={styles.toast}>
        <Icon name={TONE_ICONS[tone]} color={colors.onSolid} size={22} />
        <View style={styles.words}>
          {title ? (
            <Text variant="label" color={colors.onSolid}>
              {title}
            </Text>
          ) : null}
          <Text variant={title ? 'secondary' : 'label'} color={colors.onSolid}>
            {message}
          </Text>
        </View>
      </Touchable>
      {onPress && (
        <Touchable aria-label="Dismiss" onPress={hideToast} style={styles.dismiss}>
          <Icon name="close" color={colors.onSolid} />
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    borderRadius: radius.card,
    boxShadow: '0 6px 16px rgba(15, 23, 42, 0.25)',
  },
  dismiss: { width: TOUCH_TARGET, justifyContent: 'center', paddingLeft: space.tight },
  toast: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: space.inset,
    paddingVertical: 14,
  },
  words: { flex: 1 },
});
