import { FontDisplay, useFonts } from 'expo-font';
import { interFiles } from './fontFiles';

const FALLBACK = 'system-ui, sans-serif';

export const fonts = {
  regular: `Inter_400Regular, ${FALLBACK}`,
  semibold: `Inter_600SemiBold, ${FALLBACK}`,
  bold: `Inter_700Bold, ${FALLBACK}`,
};

const swapped = Object.fromEntries(
  Object.entries(interFiles).map(([name, uri]) => [name, { uri, display: FontDisplay.SWAP }]),
);

/** A browser swaps each font in when it arrives, so nothing waits for one. */
export function useBundledFonts() {
  useFonts(swapped);
  return true;
}
