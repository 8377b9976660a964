import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '../theme';
import { Button } from './Button';
import { IconBadge } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export function LoadingState({ caption = 'Loading…' }) {
  return (
    <Stack style={styles.state}>
      <ActivityIndicator aria-label={caption} size="large" color={useTheme().colors.brand} />
      <Text variant="secondary" center>
        {caption}
      </Text>
    </Stack>
  );
}

export function EmptyState({ icon, tone = 'brand', title, message, action }) {
  return (
    <Stack style={styles.state}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <Stack gap={4} style={styles.words}>
        <Text variant="strong" center>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" center>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button style={styles.action} {...action} />}
    </Stack>
  );
}

function describe({ kind, message }) {
  if (kind === 'forbidden') return { icon: 'lock-closed', tone: 'neutral', title: message };
  if (kind === 'missing') return { icon: 'help', tone: 'neutral', title: 'Not found', message };
  if (kind === 'offline') {
    return { icon: 'cloud-offline', tone: 'warning', title: 'No connection', message };
  }
  return { icon: 'alert-circle', tone: 'danger', title: 'Could not load this', message };
}

export function ErrorState({ error, onRetry }) {
  const action = onRetry && { label: 'Try again', icon: 'refresh', onPress: () => onRetry() };
  return <EmptyState {...describe(error)} action={action} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 32 },
  words: { maxWidth: 300 },
  action: { marginTop: space.tight },
});
