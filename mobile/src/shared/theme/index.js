export { fonts, useBundledFonts } from './fonts';
export { PAGE_WIDTH, radius, space, TOUCH_TARGET } from './metrics';
export { themedStyles, ThemeProvider, useTheme } from './ThemeProvider';
