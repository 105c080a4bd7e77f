import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import { createStandIns } from './standIns.js';

export const COLOURS = {
  primary: '#085CA7',
  tint: '#E6EFF7',
  mount: '#F1F2F7',
  ink: '#121820',
  muted: '#5A5C5B',
  rule: '#D5D8DC',
  success: '#17663A',
  warning: '#8A5300',
  danger: '#B3261E',
};

export const MARGIN = 48;
export const FACT_SHARES = [0.24, 0.76];
const FOOTER_HEIGHT = 16;
const SUBHEADING_HEIGHT = 24;
const PADDING = 4;
const GUTTER = 10;
// A heading needs this much of the page beneath it, so that it is never left alone at the foot.
const ROOM_UNDER_HEADING = 80;

const fontFile = weight =>
  fileURLToPath(
    new URL(`../../../app/assets/fonts/Roboto-${weight}.ttf`, import.meta.url),
  );

export const FONTS = { regular: fontFile('Regular'), bold: fontFile('Bold') };

// pdfkit takes minutes to wrap one very long word, so such a run is given places to break.
const UNBROKEN_RUN = /(?:(?![\p{L}\p{N}.,;] [\p{L}\p{N}]).){60}/gu;

const ORIGINALS_FILE = 'original-text.txt';

const tidied = text =>
  String(text)
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ');

/** A4 pages of headings and rows that flow from one page to the next. */
export class Sheet {
  #standIns;

  constructor(info) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margins: {
        top: MARGIN,
        left: MARGIN,
        right: MARGIN,
        bottom: MARGIN + FOOTER_HEIGHT,
      },
      font: FONTS.regular,
      lang: 'en-GB',
      bufferPages: true,
      displayTitle: true,
      info,
    });
    this.width = this.pdf.page.width - 2 * MARGIN;
    // pdfkit has no public way to ask what a font covers.
    const { font } = this.pdf._font;
    this.#standIns = createStandIns(code => font.hasGlyphForCodePoint(code));
  }

  #printable(text) {
    return this.#standIns
      .replace(tidied(text))
      .replace(UNBROKEN_RUN, '$&\u200b');
  }

  #styled({ bold = false, size = 9.5, colour = COLOURS.ink }) {
    return this.pdf
      .font(bold ? FONTS.bold : FONTS.regular)
      .fontSize(size)
      .fillColor(colour);
  }

  write({ text, ...style }, x, y, options) {
    this.#styled(style).text(this.#printable(text), x, y, options);
  }

  heightOf({ text, ...style }, width) {
    return this.#styled(style).heightOfString(this.#printable(text), { width });
  }

  /** Turns the page unless `height` fits on this one, and gives the place to draw at. */
  makeRoom(height) {
    if (this.pdf.y + height > this.pdf.page.maxY()) this.pdf.addPage();
    return this.pdf.y;
  }

  heading(text) {
    this.pdf.y += 16;
    const cell = { text, bold: true, size: 12, colour: COLOURS.primary };
    const width = this.width - 2 * GUTTER;
    const height = this.heightOf(cell, width) + 10;
    const top = this.makeRoom(height + ROOM_UNDER_HEADING);
    this.pdf.rect(MARGIN, top, this.width, height).fill(COLOURS.tint);
    this.pdf.rect(MARGIN, top, 3, height).fill(COLOURS.primary);
    this.write(cell, MARGIN + GUTTER, top + 5, { width });
    this.pdf.y = top + height + PADDING;
  }

  subheading(text, roomBeneath) {
    this.pdf.y += 8;
    this.makeRoom(roomBeneath + SUBHEADING_HEIGHT);
    this.row([{ text, bold: true, size: 10.5, colour: COLOURS.primary }]);
  }

  /**
   * Cells side by side, each as wide as its `share` of the page. pdfkit's own tables
   * cut off a cell that is taller than a page, so here the tallest goes last and runs on.
   */
  row(cells, shares = [1]) {
    let x = MARGIN;
    const placed = cells.map((cell, index) => {
      const width = shares[index] * this.width - GUTTER;
      const left = x;
      x += width + GUTTER;
      return { cell, left, width, height: this.heightOf(cell, width) };
    });
    placed.sort((a, b) => a.height - b.height);
    const keptTogether = Math.min(
      placed.at(-1).height,
      this.pdf.page.contentHeight / 3,
    );
    const top = this.makeRoom(keptTogether + 2 * PADDING) + PADDING;
    for (const { cell, left, width } of placed)
      this.write(cell, left, top, { width });
    this.rule();
  }

  /** A label and its value. */
  fact(label, text, style) {
    this.row(
      [
        { text: label, colour: COLOURS.muted },
        { text, ...style },
      ],
      FACT_SHARES,
    );
  }

  columnTitles(titles, shares) {
    this.row(
      titles.map(text => ({
        text,
        bold: true,
        size: 8.5,
        colour: COLOURS.muted,
      })),
      shares,
    );
  }

  rule() {
    const y = this.pdf.y + PADDING;
    this.pdf
      .moveTo(MARGIN, y)
      .lineTo(MARGIN + this.width, y)
      .lineWidth(0.5)
      .stroke(COLOURS.rule);
    this.pdf.y = y;
  }

  #attachOriginals() {
    const lines = [...this.#standIns.originals].map(
      ([original, standIn]) => `${standIn}\t${original}\n`,
    );
    if (lines.length === 0) return;
    this.pdf.file(Buffer.from(lines.join('')), { name: ORIGINALS_FILE });
    this.row([
      {
        text: `Emoji and scripts that this report cannot print are spelt in Latin letters, in square brackets. They are given as typed in ${ORIGINALS_FILE}, which is attached to this PDF.`,
        size: 8.5,
        colour: COLOURS.muted,
      },
    ]);
  }

  /** Numbers the pages and gives the PDF as a stream. */
  finish(footer) {
    this.#attachOriginals();
    const { count } = this.pdf.bufferedPageRange();
    const style = { size: 8, colour: COLOURS.muted };
    for (let index = 0; index < count; index++) {
      this.pdf.switchToPage(index);
      const y = this.pdf.page.height - MARGIN;
      const line = { height: FOOTER_HEIGHT, ellipsis: true };
      this.write({ text: footer, ...style }, MARGIN, y, {
        ...line,
        width: this.width - 70,
      });
      this.write(
        { text: `Page ${index + 1} of ${count}`, ...style },
        MARGIN,
        y,
        {
          ...line,
          width: this.width,
          align: 'right',
        },
      );
    }
    this.pdf.end();
    return this.pdf;
  }
}
