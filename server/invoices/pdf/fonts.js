import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import * as fontkit from 'fontkit';
import { LRUCache } from 'lru-cache';
import { withRememberedShapes } from './shaping.js';

const require = createRequire(import.meta.url);

const openInter = (style) =>
  withRememberedShapes(
    fontkit.openSync(require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`)),
    `Inter-${style}`,
  );

const INTER = { regular: openInter('400Regular'), bold: openInter('600SemiBold') };

/** Noto comes in slices of a few hundred characters, so only those that a name uses are opened. */
const slicesOf = new LRUCache({
  max: 10,
  memoMethod: (script) => {
    const family = `@fontsource-variable/noto-sans-${script}`;
    return Object.entries(require(`${family}/unicode.json`)).map(([slice, ranges]) => ({
      file: `${family}/files/noto-sans-${script}-${slice.replace(/[[\]]/g, '')}-wght-normal.woff2`,
      ranges: ranges.split(',').map((range) => {
        const [first, last = first] = range.slice(2).split('-');
        return [parseInt(first, 16), parseInt(last, 16)];
      }),
    }));
  },
});

const openSlices = new LRUCache({
  max: 64,
  async fetchMethod(file) {
    // fontkit cannot set the weight of a variable font while it is still WOFF2.
    const { default: decompress } = await import('woff2-encoder/decompress');
    const font = fontkit.create(
      Buffer.from(await decompress(await readFile(require.resolve(file)))),
    );
    const name = file.split('/').at(-1).replace('-wght-normal.woff2', '');
    const atWeight = (wght) => withRememberedShapes(font.getVariation({ wght }), `${name}-${wght}`);
    return { regular: atWeight(400), bold: atWeight(600) };
  },
  ignoreFetchAbort: true,
});

/** Chinese and Japanese share characters but draw them differently; kana tells them apart. */
const scriptsFor = (text) => [
  'arabic',
  'hebrew',
  'thai',
  'devanagari',
  ...(/[\p{sc=Hiragana}\p{sc=Katakana}]/u.test(text) ? ['jp', 'sc'] : ['sc', 'jp']),
  'kr',
];

async function findFallback(codePoint, scripts) {
  for (const script of scripts) {
    for (const { file, ranges } of slicesOf.memo(script)) {
      if (!ranges.some(([first, last]) => first <= codePoint && codePoint <= last)) continue;
      const family = await openSlices.fetch(file);
      if (family.regular.hasGlyphForCodePoint(codePoint)) return family;
    }
  }
  return null;
}

/** Opens what `text` needs. Gives a function from a character to `{regular, bold}`, or to null. */
export async function loadFontsFor(text) {
  const scripts = scriptsFor(text);
  const inInter = (character) => INTER.regular.hasGlyphForCodePoint(character.codePointAt(0));
  const fallbacks = new Map();
  for (const character of new Set(text.normalize())) {
    if (inInter(character)) continue;
    fallbacks.set(character, await findFallback(character.codePointAt(0), scripts));
  }
  return (character) => (inInter(character) ? INTER : (fallbacks.get(character) ?? null));
}
