export { fonts, useBundledFonts } from './fonts';
export { PAGE_WIDTH, radius, space, TOUCH_TARGET } from './metrics';
export { inkOf, styleFor } from './styleFor';
export { themedStyles, ThemeProvider, useTheme } from './ThemeProvider';
