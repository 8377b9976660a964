import bidiFactory from 'bidi-js';
import { PLAIN } from './shaping.js';

export const UNPRINTABLE_MARK = '□';

const bidi = bidiFactory();
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const JOINS_PREVIOUS = /\p{M}|\p{Join_Control}/u;
const FINER_BREAKS = ['word', 'grapheme'].map(
  (granularity) => new Intl.Segmenter('en', { granularity }),
);

/** Direction overrides are dropped, so that a name cannot reverse the text around it. */
const tidy = (text) =>
  text
    .normalize()
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/[\p{Cc}\p{Zl}\p{Zp} ]+/gu, ' ')
    .trim();

/** Brackets face the other way in right-to-left text. */
const facing = (character, level) =>
  (level % 2 === 1 && bidi.getMirroredCharacter(character)) || character;

/** Rule L2 of the Unicode bidirectional algorithm, on whole runs. */
function inVisualOrder(runs, level = 0) {
  const groups = [];
  for (const run of runs) {
    const deeper = run.level > level;
    if (deeper && groups.at(-1)?.deeper) groups.at(-1).runs.push(run);
    else groups.push({ deeper, runs: [run] });
  }
  if (level % 2 === 1) groups.reverse();
  return groups.flatMap((group) =>
    group.deeper ? inVisualOrder(group.runs, level + 1) : group.runs,
  );
}

/**
 * Measures, wraps and orders text that may mix scripts and directions, which pdfkit does not.
 * A style is `{size, bold, figures}`; `familyOf` comes from `loadFontsFor`.
 */
export class Typesetter {
  #familyOf;
  /** Whether some character had no font and was replaced by the mark. */
  metUnprintable = false;

  constructor(familyOf) {
    this.#familyOf = familyOf;
  }

  #split(line) {
    if (PLAIN.test(line)) return [{ text: line, family: this.#familyOf(' '), level: 0 }];
    const { levels } = bidi.getEmbeddingLevels(line);
    const runs = [];
    let index = 0;
    for (const character of line) {
      const level = levels[index];
      index += character.length;
      const last = runs.at(-1);
      const joins =
        JOINS_PREVIOUS.test(character) &&
        last?.family.regular.hasGlyphForCodePoint(character.codePointAt(0));
      if (joins) {
        last.text += character;
      } else if (!INVISIBLE.test(character)) {
        const printable = this.#familyOf(character) !== null;
        this.metUnprintable ||= !printable;
        const family = this.#familyOf(printable ? character : UNPRINTABLE_MARK);
        const text = printable ? facing(character, level) : UNPRINTABLE_MARK;
        if (last?.family === family && last.level === level) last.text += text;
        else runs.push({ text, family, level });
      }
    }
    return inVisualOrder(runs);
  }

  /** One line as `{width, runs}`, the runs from left to right, each in a single font. */
  set(line, { size, bold, figures }) {
    const runs = this.#split(line).map(({ text, family, level }) => {
      const font = bold ? family.bold : family.regular;
      const features = { figures, rightToLeft: level % 2 === 1 };
      const width = (font.shaped(text, features).advanceWidth * size) / font.unitsPerEm;
      return { text, font, features, width };
    });
    return { runs, width: runs.reduce((sum, run) => sum + run.width, 0) };
  }

  /** Words, or smaller parts of a word that is too wide: Chinese and Thai have no spaces. */
  #pieces(text, style, width, depth = 0) {
    const parts =
      depth === 0
        ? text.split(/(?<= )/)
        : Array.from(FINER_BREAKS[depth - 1].segment(text), (part) => part.segment);
    return parts.flatMap((part) => {
      const partWidth = this.set(part, style).width;
      return partWidth > width && depth < FINER_BREAKS.length
        ? this.#pieces(part, style, width, depth + 1)
        : [{ text: part, width: partWidth }];
    });
  }

  #breakParagraph(paragraph, style, width) {
    if (this.set(paragraph, style).width <= width) return [paragraph];
    const lines = [];
    let used = Infinity;
    for (const piece of this.#pieces(paragraph, style, width)) {
      if (used + piece.width > width) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece.text;
      used += piece.width;
    }
    return lines.map((line) => line.trim());
  }

  /** The set lines of `text` within `width`. Its own line breaks are kept, and empty lines dropped. */
  wrap(text, style, width) {
    return text
      .split(/[\r\n]+/)
      .map(tidy)
      .filter(Boolean)
      .flatMap((paragraph) => this.#breakParagraph(paragraph, style, width))
      .map((line) => this.set(line, style));
  }
}
