import * as fontkit from '@cantoo/fontkit';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { DrawTexts } from '../drawing/textPicture';
import { picksPerRepeat } from '../weaving/turns';
import type { Band } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';
import { counted } from '../words/counts';
import { Lettering } from './Lettering';
import { namesIn } from './names';
import { printPacks } from './packPages';
import { Paper } from './Paper';
import { printRepeat } from './repeatPages';
import { printCardSetUp } from './setUpPage';
import { printColourKey, printThreading } from './threadingPages';
import { printTurning } from './turningPages';

export interface PdfTools {
  /** A TrueType file, as bytes or base64. */
  font: Uint8Array | string;
  drawTexts: DrawTexts;
  /** Awaited between pages. It stops the work by throwing. */
  pause: () => Promise<void>;
}

/** A pattern sheet to weave from, in base64. */
export async function makePdf(
  band: Band,
  limitTurns: number,
  tools: PdfTools,
  session?: WeaveSession,
): Promise<string> {
  const { name, design } = band;
  const file = await PDFDocument.create();
  file.registerFontkit(fontkit);
  file.setTitle(name);
  file.setCreator('Quarter Turn');
  const paper = new Paper(file, await letteringFor(band, file, tools));

  paper.paragraph(name, 20);
  const packs = counted(design.packs.length, 'pack');
  paper.paragraph(
    `${design.cards.length} cards · ${packs} · ${counted(picksPerRepeat(design), 'pick')} a repeat`,
  );
  printThreading(paper, design);
  printColourKey(paper, design);
  printCardSetUp(paper);
  printPacks(paper, { band, limitTurns, session });
  printTurning(paper, band);
  printRepeat(paper, design);
  await paper.finish(name, tools.pause);
  return file.saveAsBase64();
}

async function letteringFor(band: Band, file: PDFDocument, tools: PdfTools): Promise<Lettering> {
  const lettering = new Lettering(await file.embedFont(tools.font, { subset: true }));
  await tools.pause();
  const lacking = namesIn(band).filter(({ text }) => !lettering.canSet(text));
  for (const [index, jpeg] of (await tools.drawTexts(lacking)).entries()) {
    lettering.addPicture(lacking[index].text, await file.embedJpg(jpeg));
  }
  return lettering;
}
