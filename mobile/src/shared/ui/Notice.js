import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export const TONE_ICONS = {
  brand: 'information-circle',
  neutral: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function Notice({ tone = 'brand', icon = TONE_ICONS[tone], title, message, action }) {
  const { tint, mark } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderColor: `${mark}40` }]}
    >
      <Icon name={icon} tone={tone} />
      <View style={styles.words}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" tone={tone}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Button compact variant="outline" tone={tone} style={styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: space.between,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: space.tight },
});
