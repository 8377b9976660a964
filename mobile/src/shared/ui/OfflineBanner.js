import { useOnline } from '../api/connection';
import { formatClock } from '../format';
import { space, themedStyles } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner({ query }) {
  const styles = useStyles();
  if (useOnline() && query?.error?.kind !== 'offline') return null;
  const loadedAt = query?.dataUpdatedAt;
  return (
    <Row role="alert" accessible style={styles.banner}>
      <Icon name="cloud-offline" tone="warning" size={16} />
      <Text variant="label" tone="warning" style={styles.words}>
        {loadedAt ? `Offline – data from ${formatClock(loadedAt)}` : 'Offline'}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  banner: {
    justifyContent: 'center',
    paddingVertical: space.snug,
    paddingHorizontal: space.screen,
    backgroundColor: tones.warning.tint,
    borderColor: `${tones.warning.mark}40`,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  words: { flexShrink: 1 },
}));
