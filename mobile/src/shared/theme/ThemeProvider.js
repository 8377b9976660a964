import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { dark, light } from './palettes';
import { sheetFor } from './styleFor';

const Palette = createContext(light);

export function ThemeProvider({ children }) {
  return <Palette value={useColorScheme() === 'dark' ? dark : light}>{children}</Palette>;
}

export const useTheme = () => useContext(Palette);

/** Turns `(theme) => styles` into a hook. */
export function themedStyles(describe) {
  const sheetOf = sheetFor(describe);
  return function useStyles() {
    return sheetOf(useTheme());
  };
}
