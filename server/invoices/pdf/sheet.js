import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { COLOURS, PAGE } from './style.js';

const LINE_HEIGHT = 1.45;
const BASELINE = 1.08;

/** pdfkit measures each text twice, to align it and to move its cursor. The sheet needs neither. */
class PlacedTextDocument extends PDFDocument {
  widthOfString() {
    return 0;
  }
}

export const heightOf = (rows, gap = 0) => rows.reduce((sum, row) => sum + row.height + gap, 0);

/**
 * A4 pages filled from the top down. Text goes in rows of cells; a cell is
 * `{x, width, right?, texts: [[text, style], …]}`, and a text that is null is left out.
 */
export class Sheet {
  y = PAGE.top;
  /** Draws what must be repeated at the top of a further page. */
  onNewPage = null;

  constructor(typesetter, info) {
    this.typesetter = typesetter;
    this.doc = new PlacedTextDocument({
      size: 'A4',
      margin: 0,
      font: null,
      bufferPages: true,
      displayTitle: true,
      pdfVersion: '1.4',
      lang: 'en-GB',
      info,
    });
  }

  layOut(cells) {
    const lines = [];
    let height = 0;
    for (const { x, width, right, texts } of cells) {
      let top = 0;
      for (const [text, style] of texts) {
        for (const line of this.typesetter.wrap(text ?? '', style, width)) {
          const bottom = top + style.size * LINE_HEIGHT;
          lines.push({ ...line, x: right ? x + width - line.width : x, top, bottom, style });
          top = bottom;
        }
      }
      height = Math.max(height, top);
    }
    return { lines: lines.sort((a, b) => a.top - b.top), height };
  }

  #drawLine({ runs, x, top, style }, y) {
    this.doc.fillColor(style.colour ?? COLOURS.text).fontSize(style.size);
    let left = x;
    for (const { text, font, features, width } of runs) {
      const options = { features, baseline: 'alphabetic', lineBreak: false };
      this.doc.font(font).text(text, left, y + top + style.size * BASELINE, options);
      left += width;
    }
  }

  /** Draws a laid-out row at a fixed height on the page, outside the flow. */
  place({ lines }, y) {
    for (const line of lines) this.#drawLine(line, y);
  }

  /** Draws a laid-out row next. It is split between pages only when it is taller than one. */
  flow({ lines, height }) {
    this.keepTogether(height);
    let start = this.y;
    for (const line of lines) {
      if (start + line.bottom > PAGE.bottom) {
        this.#turnPage();
        start = this.y - line.top;
      }
      this.#drawLine(line, start);
    }
    this.y = start + height;
  }

  row(cells) {
    this.flow(this.layOut(cells));
  }

  /** Turns the page unless `height` fits in what is left of it, or would fit on no page. */
  keepTogether(height) {
    if (this.y + height > PAGE.bottom && height < PAGE.bottom - PAGE.top) this.#turnPage();
  }

  #turnPage() {
    this.doc.addPage();
    this.y = PAGE.top;
    this.onNewPage?.();
  }

  skip(height) {
    this.y += height;
  }

  rule({ from = PAGE.left, colour = COLOURS.border } = {}) {
    this.doc.moveTo(from, this.y).lineTo(PAGE.right, this.y).lineWidth(0.6).stroke(colour);
  }

  onEveryPage(draw) {
    const { count } = this.doc.bufferedPageRange();
    for (let index = 0; index < count; index += 1) {
      this.doc.switchToPage(index);
      draw(index + 1, count);
    }
  }

  finish() {
    this.doc.end();
    return buffer(this.doc);
  }
}
