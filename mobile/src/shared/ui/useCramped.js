import { useWindowDimensions } from 'react-native';

/** True on a small phone or with large text, where a row must stack what it would set side by side. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 350;
}
