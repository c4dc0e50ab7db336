import { PDFName, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { channelsOf } from '../drawing/shades';
import { colours } from '../theme/tokens';

// A4, with margins that also keep everything on a US Letter sheet.
const PAGE = { width: 595, height: 842 };
export const LEFT = 44;
export const WIDTH = PAGE.width - 2 * LEFT;
export const BOTTOM = 752;
const TOP = 44;

interface TextStyle {
  size?: number;
  colour?: string;
  centred?: boolean;
  /** Cut short with an ellipsis beyond this width. */
  within?: number;
}

const rounded = (value: number): number => Math.round(value * 100) / 100;

const operands = new Map<string, string>();

export function rgb(hex: string): string {
  if (!operands.has(hex)) {
    operands.set(
      hex,
      channelsOf(hex)
        .map((channel) => (channel / 255).toFixed(3))
        .join(' '),
    );
  }
  return operands.get(hex)!;
}

/**
 * Pages to draw on from the top down. It writes raw operators, because pdf-lib's drawing calls
 * take several seconds over the 32,000 stitches of the largest band.
 */
export class Paper {
  /** The top of the unused part of the current page. */
  y = TOP;
  private readonly pages: string[][] = [[]];
  private readonly drawable: Set<number>;
  private readonly shaped = new Map<string, { glyphs: string; width: number }>();

  constructor(
    private readonly file: PDFDocument,
    private readonly font: PDFFont,
  ) {
    this.drawable = new Set(font.getCharacterSet());
  }

  draw(operators: string): void {
    this.pages[this.pages.length - 1].push(operators);
  }

  /** Goes on to a new page unless this much fits on the current one. */
  need(height: number): void {
    if (this.y + height <= BOTTOM) return;
    this.pages.push([]);
    this.y = TOP;
  }

  box(x: number, y: number, width: number, height: number, fill: string): void {
    this.draw(`${rgb(fill)} rg ${[x, y, width, height].map(rounded).join(' ')} re B`);
  }

  text(words: string, x: number, baseline: number, style: TextStyle = {}): void {
    this.draw(this.textOperators(words, x, baseline, style));
  }

  heading(words: string, roomBelow: number): void {
    this.need(30 + roomBelow);
    this.text(words, LEFT, this.y + 22, { size: 12 });
    this.y += 30;
  }

  paragraph(words: string, size = 9): void {
    let rest = [...splitGraphemes(words)];
    while (rest.length > 0) {
      const fits = this.fitting(rest, size, WIDTH);
      const space = fits < rest.length ? rest.lastIndexOf(' ', fits) : -1;
      const length = space > 0 ? space : fits;
      this.need(size * 1.4);
      this.text(rest.slice(0, length).join(''), LEFT, this.y + size, { size });
      this.y += size * 1.4;
      rest = rest.slice(space > 0 ? length + 1 : length);
    }
  }

  /** Puts the pages in the file, each with the title and its number at the foot. */
  finish(title: string): void {
    this.pages.forEach((operators, index) => {
      const foot = { size: 8, colour: colours.quiet };
      const number = `Page ${index + 1} of ${this.pages.length}`;
      const content = [
        `1 0 0 -1 0 ${PAGE.height} cm 0.4 w ${rgb(colours.outline)} RG`,
        operators.join('\n'),
        this.textOperators(title, LEFT, BOTTOM + 18, { ...foot, within: WIDTH - 80 }),
        this.textOperators(number, LEFT + WIDTH - 54, BOTTOM + 18, foot),
      ];
      const { node } = this.file.addPage([PAGE.width, PAGE.height]);
      node.setFontDictionary(PDFName.of('Text'), this.font.ref);
      const { context } = this.file;
      node.addContentStream(context.register(context.flateStream(content.join('\n'))));
    });
  }

  private shape(words: string): { glyphs: string; width: number } {
    if (!this.shaped.has(words)) {
      const inFont = (grapheme: string): boolean =>
        [...grapheme].every((character) => this.drawable.has(character.codePointAt(0)!));
      const printed = [...splitGraphemes(words)].map((one) => (inFont(one) ? one : '?')).join('');
      const glyphs = this.font.encodeText(printed).toString();
      this.shaped.set(words, { glyphs, width: this.font.widthOfTextAtSize(printed, 1) });
    }
    return this.shaped.get(words)!;
  }

  /** How many of these characters fit a width; always at least one. */
  private fitting(graphemes: string[], size: number, width: number): number {
    let used = 0;
    const over = graphemes.findIndex((one) => (used += this.shape(one).width * size) > width);
    return over < 0 ? graphemes.length : Math.max(1, over);
  }

  private textOperators(words: string, x: number, baseline: number, style: TextStyle): string {
    const { size = 8, colour = colours.black, centred, within } = style;
    let { glyphs, width } = this.shape(words);
    if (within !== undefined && width * size > within) {
      const graphemes = [...splitGraphemes(words)];
      const kept = graphemes.slice(0, this.fitting(graphemes, size, within - size));
      ({ glyphs, width } = this.shape(`${kept.join('')}…`));
    }
    const left = rounded(centred ? x - (width * size) / 2 : x);
    return `BT ${rgb(colour)} rg /Text ${size} Tf 1 0 0 -1 ${left} ${rounded(baseline)} Tm ${glyphs} Tj ET`;
  }
}
