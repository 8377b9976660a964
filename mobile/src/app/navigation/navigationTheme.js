import { useMemo } from 'react';
import { fonts, useTheme } from '../../shared/theme';

// Each family is one weight already; asking for a bolder one would thicken it twice.
const face = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

const FACES = {
  regular: face(fonts.regular),
  medium: face(fonts.semibold),
  bold: face(fonts.semibold),
  heavy: face(fonts.bold),
};

export function useNavigationTheme() {
  const { dark, colors, tones } = useTheme();
  return useMemo(
    () => ({
      dark,
      fonts: FACES,
      colors: {
        primary: tones.brand.text,
        background: colors.page,
        card: colors.page,
        text: colors.text,
        border: colors.border,
        notification: tones.danger.solid,
      },
    }),
    [dark, colors, tones],
  );
}
