import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

/** Decoration only: whatever holds an icon carries its own label. */
export function Icon({ name, size = 20, color, tone }) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={[styles.centred, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color ?? tones[tone]?.text ?? colors.secondary} />
    </View>
  );
}

export function IconBadge({ icon, tone = 'brand', size = 50 }) {
  const { tint, mark } = useTheme().tones[tone];
  const circle = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.badge, circle, { backgroundColor: tint, borderColor: `${mark}33` }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };
const styles = StyleSheet.create({ centred, badge: { ...centred, borderWidth: 1 } });
