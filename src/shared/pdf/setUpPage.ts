import { CARD_SET_UP, CARD_SET_UP_NOTES } from '../drawing/cardSetUp';
import { rgb } from './operands';
import { LEFT, type Paper } from './Paper';

const OPERATORS: Record<string, string> = { M: 'm', L: 'l', C: 'c', Z: 'h' };

export function printCardSetUp(paper: Paper): void {
  paper.heading('Card set-up', CARD_SET_UP.height + 64);
  paper.draw(`q 1 0 0 1 ${LEFT} ${paper.y} cm 1 J`);
  for (const { path, stroke, strokeWidth, fill } of CARD_SET_UP.shapes) {
    const steps = path.replace(/([MLCZ])([^A-Z]*)/g, (_, step, at) => `${at} ${OPERATORS[step]} `);
    paper.draw(
      `${rgb(stroke)} RG ${strokeWidth} w ${fill ? `${rgb(fill)} rg ${steps}B` : `${steps}S`}`,
    );
  }
  for (const { text, x, y, size } of CARD_SET_UP.labels)
    paper.text(text, x, y, { size, centred: true });
  paper.draw('Q');
  paper.y += CARD_SET_UP.height + 8;
  for (const note of CARD_SET_UP_NOTES) paper.paragraph(note);
}
