import { LRUCache } from 'lru-cache';

/** Text that runs left to right and that Inter has a glyph for, one for each character. */
export const PLAIN = /^[ -~\u00a0-¬®-ÿ–—•−]*$/;

// Inter's contextual forms would turn "->" in a name into an arrow.
const INTER_FEATURES = { calt: false };
// Plain text has no marks to place, and parsing their tables would slow the first invoice.
const PLAIN_FEATURES = { ...INTER_FEATURES, ccmp: false, mark: false, mkmk: false };

/** In plain text only the next character moves a glyph, and pairs recur where whole runs do not. */
function inPairs(text, shapePair) {
  const run = { glyphs: [], positions: [], advanceWidth: 0 };
  for (let index = 0; index < text.length; index += 1) {
    const { glyphs, positions } = shapePair(text.slice(index, index + 2));
    run.glyphs.push(glyphs[0]);
    run.positions.push(positions[0]);
    run.advanceWidth += positions[0].xAdvance;
  }
  return run;
}

const remembered = (max, shape) => {
  const runs = new LRUCache({ max, memoMethod: (text) => shape(text) });
  return (text) => runs.memo(text);
};

/**
 * Shaping costs more than the rest of an invoice, so a font remembers what it has shaped. pdfkit
 * hands its `features` option to `layout` untouched, which is how `{figures, rightToLeft}` get here.
 */
export function withRememberedShapes(font, name) {
  const layout = font.layout.bind(font);
  const isInter = name.startsWith('Inter');
  const shaperFor = (tnum, direction) => {
    const shape = (features) => (text) =>
      layout(text, { ...features, tnum }, null, null, direction);
    const shapeWhole = shape(isInter ? INTER_FEATURES : {});
    const shapePair = remembered(4000, shape(PLAIN_FEATURES));
    const hasPairs = isInter && direction === 'ltr';
    return remembered(500, (text) =>
      hasPairs && PLAIN.test(text) ? inPairs(text, shapePair) : shapeWhole(text),
    );
  };
  const shapers = [];
  font.shaped = (text, { figures = false, rightToLeft = false }) =>
    (shapers[figures + 2 * rightToLeft] ??= shaperFor(figures, rightToLeft ? 'rtl' : 'ltr'))(text);

  // pdfkit scales the positions in place, so it gets its own.
  font.layout = (text, options) => {
    const { glyphs, positions } = font.shaped(text, options);
    return { glyphs, positions: positions.map((position) => ({ ...position })) };
  };
  // pdfkit takes two fonts of one name for the same font, whatever their weights.
  return Object.defineProperty(font, 'postscriptName', { value: name });
}
