import { useFonts } from 'expo-font';
import { fontFiles } from './fontFiles';

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  icons: 'Ionicons',
};

/** Whether text can be drawn. A phone does not redraw text when its font arrives, so it waits. */
export function useBundledFonts() {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error != null;
}
