import { Text as NativeText } from 'react-native';
import { fonts, inkOf, themedStyles, useTheme } from '../theme';

// Headings are large already, so they grow less with the system's text size.
export const LARGEST_HEADING = 1.3;
const GROWTH_LIMITS = { display: LARGEST_HEADING, title: LARGEST_HEADING, section: 1.6 };

/** For figures that line up in a column. Not for prose: Inter's tabular set also widens hyphens. */
export const tabular = { fontVariant: ['tabular-nums'] };

export function Text({ variant = 'body', tone, color, center, style, ...props }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const ink = color ?? tones[tone]?.text;
  return (
    <NativeText
      maxFontSizeMultiplier={GROWTH_LIMITS[variant] ?? 2}
      style={[styles[variant], center && styles.center, ink && inkOf(ink), style]}
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colors }) => {
  const type = (fontFamily, fontSize, lineHeight, color = colors.text) => ({
    fontFamily,
    fontSize,
    lineHeight,
    color,
  });
  return {
    display: { ...type(fonts.bold, 32, 40), ...tabular, letterSpacing: -0.6 },
    title: { ...type(fonts.bold, 28, 34), ...tabular, letterSpacing: -0.5 },
    section: { ...type(fonts.bold, 20, 26), letterSpacing: -0.2 },
    strong: type(fonts.semibold, 16, 22),
    body: type(fonts.regular, 16, 22),
    secondary: type(fonts.regular, 14, 20, colors.secondary),
    label: type(fonts.semibold, 14, 20),
    caption: type(fonts.regular, 12, 16, colors.secondary),
    center: { textAlign: 'center' },
  };
});
