import { StyleSheet } from 'react-native';

/** Turns `(key) => styles` into a function that makes each key's sheet once, on first use. */
export function sheetFor(describe) {
  const sheets = new Map();
  return (key) => {
    if (!sheets.has(key)) sheets.set(key, StyleSheet.create(describe(key)));
    return sheets.get(key);
  };
}

/**
 * Keeps the style for each value of a small set, such as the theme's colours. In a browser it is
 * then a class, where a plain object would be compiled again for every element that has it.
 */
export function styleFor(describe) {
  const sheetOf = sheetFor((value) => ({ style: describe(value) }));
  return (value) => sheetOf(value).style;
}

export const inkOf = styleFor((color) => ({ color }));
