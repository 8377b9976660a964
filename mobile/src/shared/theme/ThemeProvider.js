import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { dark, light } from './palettes';

const Palette = createContext(light);

export function ThemeProvider({ children }) {
  return <Palette value={useColorScheme() === 'dark' ? dark : light}>{children}</Palette>;
}

export const useTheme = () => useContext(Palette);

/** Turns `(theme) => styles` into a hook. Each theme's sheet is made once, on first use. */
export function themedStyles(describe) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(describe(theme)));
    return sheets.get(theme);
  };
}
