import * as fontkit from '@cantoo/fontkit';
import { PDFDocument } from '@cantoo/pdf-lib';
import { picksPerRepeat } from '../weaving/turns';
import type { Band } from '../weaving/types';
import { counted } from '../words/counts';
import { printPacks } from './packPages';
import { Paper } from './Paper';
import { printRepeat } from './repeatPages';
import { printCardSetUp } from './setUpPage';
import { printColourKey, printThreading } from './threadingPages';
import { printTurning } from './turningPages';

/** A pattern sheet to weave from, in base64. The font is a TrueType file, as bytes or base64. */
export async function makePdf(
  band: Band,
  limit: number,
  font: Uint8Array | string,
): Promise<string> {
  const { name, design } = band;
  const file = await PDFDocument.create();
  file.registerFontkit(fontkit);
  file.setTitle(name);
  file.setCreator('Quarter Turn');
  // Without ligatures, so that text copied out of the file is the text that was typed.
  const paper = new Paper(
    file,
    await file.embedFont(font, { subset: true, features: { liga: false } }),
  );

  paper.paragraph(name, 20);
  const packs = counted(design.packs.length, 'pack');
  paper.paragraph(
    `${design.cards.length} cards · ${packs} · ${counted(picksPerRepeat(design), 'pick')} a repeat`,
  );
  printThreading(paper, design);
  printColourKey(paper, design);
  printCardSetUp(paper);
  printPacks(paper, band, limit);
  printTurning(paper, band);
  printRepeat(paper, design);
  paper.finish(name);
  return file.saveAsBase64();
}
