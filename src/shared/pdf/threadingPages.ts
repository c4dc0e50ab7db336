import { inkOn } from '../drawing/shades';
import { colours } from '../theme/tokens';
import { threadsOfColour } from '../weaving/paletteEdits';
import { EMPTY_HOLE, HOLES } from '../weaving/stitches';
import type { Design } from '../weaving/types';
import { colourName, counted } from '../words/counts';
import { packLabels } from '../words/packLabels';
import { yarnInHole } from '../words/yarns';
import { LEFT, WIDTH, type Paper } from './Paper';

const CELL = 17;
const LABEL_WIDTH = 30;
const CARDS_A_BLOCK = Math.floor((WIDTH - LABEL_WIDTH) / CELL);
const ROWS = ['Card', ...HOLES, 'Slant', 'Pack'];

/** Holes carry their colour's number, so that the grid can be read in black and white. */
export function printThreading(paper: Paper, { cards, palette, packs }: Design): void {
  for (let first = 0; first < cards.length; first += CARDS_A_BLOCK) {
    const block = cards.slice(first, first + CARDS_A_BLOCK);
    paper.heading(`Threading, cards ${first + 1}–${first + block.length}`, ROWS.length * CELL);
    const baseline = (row: number): number => paper.y + row * CELL + 11.5;
    ROWS.forEach((label, row) => paper.text(label, LEFT, baseline(row)));
    block.forEach((card, column) => {
      const { holes, slant, packId } = card;
      const x = LEFT + LABEL_WIDTH + column * CELL;
      const put = (row: number, words: string, fill?: string): void => {
        if (fill) paper.box(x, paper.y + row * CELL, CELL, CELL, fill);
        const colour = inkOn(fill ?? colours.white);
        paper.text(words, x + CELL / 2, baseline(row), { centred: true, colour, within: CELL - 2 });
      };
      put(0, `${first + column + 1}`);
      holes.forEach((_, holeIndex) => {
        const { mark, hex } = yarnInHole(palette, card, holeIndex);
        put(1 + holeIndex, mark, hex);
      });
      put(5, slant, slant === 'S' ? colours.white : colours.sunken);
      put(6, packLabels(packs)[packs.findIndex(({ id }) => id === packId)], colours.white);
    });
    paper.y += ROWS.length * CELL;
  }
}

export function printColourKey(paper: Paper, design: Design): void {
  paper.heading('Colour key', design.palette.length * CELL);
  design.palette.forEach((colour, index) => {
    const threads = counted(threadsOfColour(design, colour.id), 'thread');
    const words = `${colourName(colour, index + 1)} · ${colour.hex} · ${threads}`;
    paper.box(LEFT, paper.y, 24, CELL - 4, colour.hex);
    paper.text(words, LEFT + LABEL_WIDTH, paper.y + 10, { size: 9, within: WIDTH - LABEL_WIDTH });
    paper.y += CELL;
  });
  if (threadsOfColour(design, EMPTY_HOLE) > 0)
    paper.paragraph('× is an empty hole: leave it unthreaded.');
}
