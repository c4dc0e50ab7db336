import type { PDFContext, PDFDict, PDFFont, PDFImage, PDFRef } from '@cantoo/pdf-lib';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { TEXT_PICTURE } from '../drawing/textPicture';
import { rounded } from './operands';

/** What a line cannot be broken inside: one character, or the picture of a whole name. */
export interface Piece {
  text: string;
  /** In ems. */
  width: number;
  /** In hexadecimal. */
  glyphs?: string;
  pictureName?: string;
}

export const widthOf = (pieces: Piece[]): number =>
  pieces.reduce((sum, { width }) => sum + width, 0);

/** Sets text in the embedded font, and as pictures the names that the font cannot set. */
export class Lettering {
  private readonly pictureRefs: Record<string, PDFRef> = {};
  private readonly codePoints: Set<number>;
  private readonly characters = new Map<string, Piece>();
  private readonly pictures: Piece[] = [];

  constructor(private readonly font: PDFFont) {
    this.codePoints = new Set(font.getCharacterSet());
  }

  /** Marks count as lacking, since pdf-lib does not position them on their letters. */
  canSet(text: string): boolean {
    const inFont = (character: string): boolean => this.codePoints.has(character.codePointAt(0)!);
    return [...text].every(inFont) && !/\p{M}/u.test(text);
  }

  /** The picture then stands for this text in any sentence that holds it. */
  addPicture(text: string, { ref, width, height }: PDFImage): void {
    const pictureName = `Name${this.pictures.length}`;
    this.pictureRefs[pictureName] = ref;
    this.pictures.push({ text, pictureName, width: (width / height) * TEXT_PICTURE.height });
    // Longest first, as a pack's label is often the start of its name.
    this.pictures.sort((one, other) => other.text.length - one.text.length);
  }

  /** All that the operators call by name. */
  resources(context: PDFContext): PDFDict {
    return context.obj({
      Font: { Text: this.font.ref },
      XObject: this.pictureRefs,
      // So that a picture's white ground hides no line or letter beside it.
      ExtGState: { OnWhite: { BM: 'Multiply' } },
    });
  }

  piecesOf(words: string): Piece[] {
    const picture = this.pictures.find(({ text }) => words.includes(text));
    if (!picture) return [...splitGraphemes(words)].map((one) => this.character(one));
    return words
      .split(picture.text)
      .flatMap((part, index) => [...(index > 0 ? [picture] : []), ...this.piecesOf(part)]);
  }

  /** Draws pieces from `left` on, on a page whose y runs down. */
  operators(pieces: Piece[], left: number, baseline: number, size: number): string {
    const drawn: string[] = [];
    let x = left;
    let run = { x, glyphs: '' };
    const endRun = (): void => {
      if (run.glyphs) drawn.push(textObject(`<${run.glyphs}>`, run.x, baseline, size));
      run = { x, glyphs: '' };
    };
    for (const { width, glyphs, pictureName } of pieces) {
      const foot = baseline + (TEXT_PICTURE.height - TEXT_PICTURE.baseline) * size;
      const place = [width * size, 0, 0, -TEXT_PICTURE.height * size, x, foot];
      x += width * size;
      if (pictureName) {
        endRun();
        drawn.push(`q /OnWhite gs ${place.map(rounded).join(' ')} cm /${pictureName} Do Q`);
      } else run.glyphs += glyphs;
    }
    endRun();
    return drawn.join(' ');
  }

  /** Single letters, each centred in its own cell, in far fewer bytes than one by one. */
  cellOperators(
    letters: string[],
    left: number,
    baseline: number,
    size: number,
    cell: number,
  ): string {
    let row = '';
    let spare = 0;
    for (const letter of letters) {
      const { glyphs, width } = this.character(letter);
      const margin = Math.round(((cell / size - width) / 2) * 1000);
      row += `${-(spare + margin)}<${glyphs}>`;
      spare = margin;
    }
    return textObject(row, left, baseline, size);
  }

  private character(text: string): Piece {
    if (!this.characters.has(text)) {
      const printed = this.canSet(text) ? text : '?';
      const glyphs = this.font.encodeText(printed).asString();
      this.characters.set(text, { text, glyphs, width: this.font.widthOfTextAtSize(printed, 1) });
    }
    return this.characters.get(text)!;
  }
}

function textObject(shown: string, x: number, baseline: number, size: number): string {
  return `BT /Text ${rounded(size)} Tf 1 0 0 -1 ${rounded(x)} ${rounded(baseline)} Tm [${shown}] TJ ET`;
}
