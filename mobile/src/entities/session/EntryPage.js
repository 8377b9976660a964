import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { space, themedStyles } from '../../shared/theme';
import { IconBadge, Screen, Stack, Text } from '../../shared/ui';
import { AppMark } from './AppMark';

const FADE_MS = 300;

/** The page that every step of getting in shares: a badge, a centred title and what to do. */
export function EntryPage({ icon, tone, title, subtitle, children }) {
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const fade = Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver });
    fade.start();
    return () => fade.stop();
  }, [opacity]);

  return (
    <Screen centered>
      <Animated.View testID="entry-page" style={[styles.page, { opacity }]}>
        <Stack gap="snug" style={styles.heading}>
          {icon ? <IconBadge icon={icon} tone={tone} size={72} /> : <AppMark />}
          <Text variant="display" center role="heading" style={styles.title}>
            {title}
          </Text>
          <Text center style={styles.subtitle}>
            {subtitle}
          </Text>
        </Stack>
        {children}
      </Animated.View>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { alignSelf: 'center', width: '100%', maxWidth: 420, gap: space.between },
  heading: { alignItems: 'center', marginBottom: space.between },
  title: { alignSelf: 'stretch', marginTop: space.snug },
  subtitle: { alignSelf: 'stretch', color: colors.secondary },
}));
