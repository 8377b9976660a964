import { StyleSheet } from 'react-native';

/**
 * Keeps the style for each value of a small set, such as the theme's colours. In a browser it is
 * then a class, where a plain object would be compiled again for every element that has it.
 */
export function styleFor(describe) {
  const made = new Map();
  return (value) => {
    if (!made.has(value)) made.set(value, StyleSheet.create({ style: describe(value) }).style);
    return made.get(value);
  };
}

export const inkOf = styleFor((color) => ({ color }));
