import { colours } from '../theme/tokens';
import { picksPerRepeat } from '../weaving/turns';
import type { Band } from '../weaving/types';
import { BOTTOM, LEFT, WIDTH, type Paper } from './Paper';

const CELL = { width: 15.5, height: 13 };
const LABEL_WIDTH = 24;
const GUTTER = 16;
const LEAST_ROWS = 16;

/** All 30 packs fit across a page; a narrow table goes on in columns side by side. */
export function printTurning(paper: Paper, { design }: Band): void {
  const { packs } = design;
  const picks = picksPerRepeat(design);
  const blockWidth = LABEL_WIDTH + packs.length * CELL.width + GUTTER;
  const blocks = Math.floor((WIDTH + GUTTER) / blockWidth);

  const printBlock = (left: number, first: number, last: number): void => {
    const x = (column: number): number => left + LABEL_WIDTH + column * CELL.width;
    const centred = { centred: true };
    paper.text('Pick', left, paper.y + 9.5);
    packs.forEach((_, at) => paper.text(`${at + 1}`, x(at + 0.5), paper.y + 9.5, centred));
    for (let pick = first; pick <= last; pick++) {
      const top = paper.y + (pick - first + 1) * CELL.height;
      paper.text(`${pick}`, left, top + 9.5);
      packs.forEach(({ turns }, at) => {
        const turn = turns[pick - 1];
        paper.box(
          x(at),
          top,
          CELL.width,
          CELL.height,
          turn === 'B' ? colours.backTurn : colours.white,
        );
        paper.text(turn, x(at + 0.5), top + 9.5, centred);
      });
    }
  };

  for (let first = 1; first <= picks;) {
    const left = picks - first + 1;
    const wanted = Math.min(left, Math.max(LEAST_ROWS, Math.ceil(left / blocks)));
    paper.heading(
      'Turning: a column for each pack, F forward and B back',
      (Math.min(wanted, LEAST_ROWS) + 1) * CELL.height,
    );
    const rows = Math.min(wanted, Math.floor((BOTTOM - paper.y) / CELL.height) - 1);
    for (let block = 0; block < blocks && first <= picks; block++, first += rows) {
      printBlock(LEFT + block * blockWidth, first, Math.min(picks, first + rows - 1));
    }
    paper.y += (rows + 1) * CELL.height;
  }
}
