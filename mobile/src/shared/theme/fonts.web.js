import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';
import { fontFiles } from './fontFiles';

const FALLBACK = 'system-ui, sans-serif';

export const fonts = {
  regular: `Inter_400Regular, ${FALLBACK}`,
  semibold: `Inter_600SemiBold, ${FALLBACK}`,
  bold: `Inter_700Bold, ${FALLBACK}`,
  icons: 'Ionicons',
};

const LATIN = { Inter_400Regular: latin400, Inter_600SemiBold: latin600, Inter_700Bold: latin700 };

function addFace(family, url, descriptors) {
  const face = new FontFace(family, `url("${url}")`, { display: 'swap', ...descriptors });
  document.fonts.add(face);
  return face;
}

// The last face added is tried first, so a whole font is fetched only for a letter outside Latin.
function addText([family, latin]) {
  addFace(family, fontFiles[family]);
  return addFace(family, latin, { unicodeRange: ranges.latin });
}

// No other font has the icons, so they stay blank until theirs arrives.
const icons = addFace(fonts.icons, fontFiles.Ionicons, { display: 'block' });

// Fetching starts now, not at first use. Text stays readable if it fails.
for (const face of [icons, ...Object.entries(LATIN).map(addText)]) face.load().catch(() => {});

/** A browser swaps each font in when it arrives, so nothing waits for one. */
export const useBundledFonts = () => true;
