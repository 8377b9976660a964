import { StyleSheet, View } from 'react-native';
import { fonts, radius, useTheme } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function StatusPill({ tone = 'neutral', label, icon }) {
  const { tint, mark } = useTheme().tones[tone];
  return (
    <Row gap={4} style={[styles.pill, { backgroundColor: tint, borderColor: `${mark}40` }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <Text variant="caption" tone={tone} style={styles.pillLabel}>
        {label}
      </Text>
    </Row>
  );
}

export function StatusDot({ tone = 'neutral', label }) {
  const { mark } = useTheme().tones[tone];
  return (
    <Row gap="tight" style={styles.shrinks}>
      <View style={[styles.dot, { backgroundColor: mark }]} />

      <Text variant="secondary" tone={tone} style={styles.shrinks}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.pill, borderWidth: 1 },
  pillLabel: { fontFamily: fonts.semibold, flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  shrinks: { flexShrink: 1 },
});
