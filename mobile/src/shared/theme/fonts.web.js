import { fontFiles } from './fontFiles';

const FALLBACK = 'system-ui, sans-serif';

export const fonts = {
  regular: `Inter_400Regular, ${FALLBACK}`,
  semibold: `Inter_600SemiBold, ${FALLBACK}`,
  bold: `Inter_700Bold, ${FALLBACK}`,
  icons: 'Ionicons',
};

for (const [family, url] of Object.entries(fontFiles)) {
  // No other font has the icons, so they stay blank until theirs arrives.
  const display = family === fonts.icons ? 'block' : 'swap';
  const face = new FontFace(family, `url("${url}")`, { display });
  document.fonts.add(face);
  // Fetching starts now, not at first use. Text stays readable if it fails.
  face.load().catch(() => {});
}

/** A browser swaps each font in when it arrives, so nothing waits for one. */
export const useBundledFonts = () => true;
