import { PDFName, type PDFDocument } from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';
import { colours } from '../theme/tokens';
import { widthOf, type Lettering, type Piece } from './Lettering';
import { rgb, rounded } from './operands';

// A4, with margins that also keep everything on a US Letter sheet.
const PAGE = { width: 595, height: 842 };
export const LEFT = 44;
export const WIDTH = PAGE.width - 2 * LEFT;
export const BOTTOM = 752;
const TOP = 44;
const TEXT_SIZE = 8;

interface TextStyle {
  size?: number;
  colour?: string;
  centred?: boolean;
  /** Set smaller where it would be wider than this. */
  within?: number;
}

/** Slow drawing is given as a function, which runs when its page is written. */
type Operators = string | (() => string);

/**
 * Pages to draw on from the top down. It writes raw operators, because pdf-lib's drawing calls
 * take several seconds over the 32,000 stitches of the largest band.
 */
export class Paper {
  /** The top of the unused part of the current page. */
  y = TOP;
  private readonly pages: Operators[][] = [[]];

  constructor(
    private readonly file: PDFDocument,
    private readonly lettering: Lettering,
  ) {}

  draw(operators: Operators): void {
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

  textWidth(words: string): number {
    return widthOf(this.lettering.piecesOf(words)) * TEXT_SIZE;
  }

  text(words: string, x: number, baseline: number, style: TextStyle = {}): void {
    this.draw(this.lineOperators(this.lettering.piecesOf(words), x, baseline, style));
  }

  /** One letter in the middle of each cell of a row. */
  letters(letters: string[], left: number, baseline: number, cell: number): void {
    const row = this.lettering.cellOperators(letters, left, baseline, TEXT_SIZE, cell);
    this.draw(`${rgb(colours.black)} rg ${row}`);
  }

  heading(words: string, roomBelow: number): void {
    this.need(30 + roomBelow);
    this.text(words, LEFT, this.y + 22, { size: 12 });
    this.y += 30;
  }

  paragraph(words: string, size = 9): void {
    let rest = this.lettering.piecesOf(words);
    while (rest.length > 0) {
      const fits = fitting(rest, WIDTH / size);
      const space = fits < rest.length ? rest.map(({ text }) => text).lastIndexOf(' ', fits) : -1;
      const length = space > 0 ? space : fits;
      this.need(size * 1.4);
      const style = { size, within: WIDTH };
      this.draw(this.lineOperators(rest.slice(0, length), LEFT, this.y + size, style));
      this.y += size * 1.4;
      rest = rest.slice(space > 0 ? length + 1 : length);
    }
  }

  /** Puts the pages in the file, each with the title and its number at the foot. */
  async finish(title: string, pause: () => Promise<void>): Promise<void> {
    const { context } = this.file;
    const resources = context.register(this.lettering.resources(context));
    const foot = (words: string, x: number, within?: number): string =>
      this.lineOperators(this.lettering.piecesOf(words), x, BOTTOM + 18, {
        colour: colours.quiet,
        within,
      });

    for (const [pageIndex, operators] of this.pages.entries()) {
      await pause();
      const content = [
        `1 0 0 -1 0 ${PAGE.height} cm 0.4 w ${rgb(colours.outline)} RG`,
        ...operators.map((some) => (typeof some === 'string' ? some : some())),
        foot(title, LEFT, WIDTH - 80),
        foot(`Page ${pageIndex + 1} of ${this.pages.length}`, LEFT + WIDTH - 54),
      ];
      // pdf-lib's own level takes nearly four times as long, to save one part in a hundred.
      const packed = zlibSync(strToU8(content.join('\n')), { level: 1 });
      const { node } = this.file.addPage([PAGE.width, PAGE.height]);
      node.set(PDFName.Resources, resources);
      node.set(
        PDFName.Contents,
        context.register(context.stream(packed, { Filter: 'FlateDecode' })),
      );
    }
  }

  private lineOperators(pieces: Piece[], x: number, baseline: number, style: TextStyle): string {
    const { size: wanted = TEXT_SIZE, colour = colours.black, centred, within = Infinity } = style;
    const ems = widthOf(pieces);
    const size = Math.min(wanted, within / ems);
    const left = centred ? x - (ems * size) / 2 : x;
    return `${rgb(colour)} rg ${this.lettering.operators(pieces, left, baseline, size)}`;
  }
}

/** How many of these pieces fit a width; always at least one. */
function fitting(pieces: Piece[], ems: number): number {
  let used = 0;
  const over = pieces.findIndex(({ width }) => (used += width) > ems);
  return over < 0 ? pieces.length : Math.max(1, over);
}
