import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, inkOf, styleFor, useTheme } from '../theme';

/**
 * Decoration only: whatever holds an icon carries its own label. It is one glyph of a font that is
 * loaded already; the library's own component would check on the font and render twice each time.
 */
export function Icon({ name, size = 20, color, tone }) {
  const { colors, tones } = useTheme();
  const ink = inkOf(color ?? tones[tone]?.text ?? colors.secondary);
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, boxOf(size), ink]}>
      {String.fromCodePoint(glyphs[name] ?? glyphs.help)}
    </Text>
  );
}

export function IconBadge({ icon, tone = 'brand', size = 50 }) {
  const paint = paintOf(useTheme().tones[tone]);
  return (
    <View style={[styles.badge, circleOf(size), paint]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.46)} />
    </View>
  );
}

const boxOf = styleFor((size) => ({ width: size, height: size, fontSize: size, lineHeight: size }));
const circleOf = styleFor((size) => ({ width: size, height: size, borderRadius: size / 2 }));
const paintOf = styleFor(({ tint, mark }) => ({ backgroundColor: tint, borderColor: `${mark}33` }));

const styles = StyleSheet.create({
  glyph: {
    flexShrink: 0,
    fontFamily: fonts.icons,
    textAlign: 'center',
    includeFontPadding: false,
    userSelect: 'none',
  },
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
