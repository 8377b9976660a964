import { space, themedStyles } from '../../shared/theme';
import { IconBadge, Screen, Stack, Text } from '../../shared/ui';
import { FadeIn } from '../../shared/ui/FadeIn';
import { AppMark } from './AppMark';

const FADE_MS = 300;

/** The page that every step of getting in shares: a badge, a centred title and what to do. */
export function EntryPage({ icon, tone, title, subtitle, children }) {
  const styles = useStyles();
  return (
    <Screen centered>
      <FadeIn testID="entry-page" duration={FADE_MS} style={styles.page}>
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
      </FadeIn>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { alignSelf: 'center', width: '100%', maxWidth: 420, gap: space.between },
  heading: { alignItems: 'center', marginBottom: space.between },
  title: { alignSelf: 'stretch', marginTop: space.snug },
  subtitle: { alignSelf: 'stretch', color: colors.secondary },
}));
