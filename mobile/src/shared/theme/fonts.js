import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { interFiles } from './fontFiles';

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Whether text can be drawn. A phone does not redraw text when its font arrives, so it waits. */
export function useBundledFonts() {
  const [loaded, error] = useFonts({ ...interFiles, ...Ionicons.font });
  return loaded || error != null;
}
