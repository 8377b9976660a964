import { StyleSheet, View } from 'react-native';
import { space, styleFor, useTheme } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

const gapOf = styleFor((gap) => ({ gap: space[gap] ?? gap }));

export function Stack({ gap = 'between', style, ...props }) {
  return <View style={[gapOf(gap), style]} {...props} />;
}

export function Row({ gap = 'snug', spread, wrap, style, ...props }) {
  const layout = [styles.row, spread && styles.spread, wrap && styles.wrap];
  return <Stack gap={gap} style={[layout, style]} {...props} />;
}

export function Section({ title, action, children }) {
  return (
    <Stack style={styles.section}>
      <Row spread>
        <Text variant="section" role="heading" aria-level={2} style={styles.heading}>
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button compact variant="plain" {...action} />
          </View>
        )}
      </Row>
      {children}
    </Stack>
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.border }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  section: { marginTop: space.between },
  heading: { flexShrink: 1 },
  // The button keeps its touch target without making the heading taller or indented.
  action: { marginVertical: -9, marginRight: -space.between },
  divider: { height: StyleSheet.hairlineWidth },
});
