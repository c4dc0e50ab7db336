import { bandScene, CELL, CREASE_WIDTH, FLOAT_SIZE, type Scene } from '../drawing/scene';
import { creaseOf } from '../drawing/shades';
import { clamp } from '../weaving/lists';
import { clothOf } from '../weaving/stitches';
import { picksPerRepeat } from '../weaving/turns';
import type { Design } from '../weaving/types';
import { rgb } from './operands';
import { BOTTOM, LEFT, WIDTH, type Paper } from './Paper';

const CARD_WIDTHS = { min: 6, max: 9 };
const LABEL_WIDTH = 24;
const GUTTER = 16;
const TALLEST = 660;
const NUMBER_EVERY = 4;

function sceneOperators({ width, height, layers }: Scene): string {
  const painted = layers.map(({ hex, floats, weft }) => {
    let path = `${rgb(hex)} rg ${rgb(weft ? hex : creaseOf(hex))} RG\n`;
    for (let at = 0; at < floats.length; at += FLOAT_SIZE) {
      const left = floats[at];
      const right = left + CELL.width;
      path += `${left} ${floats[at + 1]} m ${right} ${floats[at + 2]} l ${right} ${floats[at + 3]} l ${left} ${floats[at + 4]} l h\n`;
    }
    return `${path}B`;
  });
  return `0 0 ${width} ${height} re W n ${CREASE_WIDTH} w 2 j\n${painted.join('\n')}`;
}

export function printRepeat(paper: Paper, design: Design): void {
  const picks = picksPerRepeat(design);
  const fitsPage = (TALLEST * CELL.width) / (picks * CELL.height);
  const card = Math.min(
    clamp(fitsPage, CARD_WIDTHS.min, CARD_WIDTHS.max),
    (WIDTH - LABEL_WIDTH) / design.cards.length,
  );
  const scale = card / CELL.width;
  const row = CELL.height * scale;
  const stripWidth = LABEL_WIDTH + design.cards.length * card + GUTTER;
  const strips = Math.max(1, Math.floor((WIDTH + GUTTER) / stripWidth));
  const stripOperators = (first: number, last: number, place: string) => (): string =>
    `q ${place} cm ${sceneOperators(bandScene(clothOf(design), first, last, picks))} Q`;

  for (let first = 1; first <= picks;) {
    const wanted = picks - first + 1;
    paper.heading(
      'One repeat: picks going up, card 1 on the left',
      Math.min(TALLEST, wanted * row),
    );
    const rows = clamp(Math.floor((BOTTOM - paper.y) / row + 1e-6), 1, wanted);
    const foot = paper.y + rows * row;
    for (let strip = 0; strip < strips && first <= picks; strip++, first += rows) {
      const last = Math.min(picks, first + rows - 1);
      const left = LEFT + strip * stripWidth;
      const top = foot - (last - first + 1) * row;
      const place = [scale, 0, 0, scale, left + LABEL_WIDTH, top].map((value) => value.toFixed(4));
      paper.draw(stripOperators(first, last, place.join(' ')));
      for (let pick = first; pick <= last; pick += NUMBER_EVERY) {
        paper.text(`${pick}`, left, foot - (pick - first + 0.5) * row + 2.5, { size: 7 });
      }
    }
    paper.y = foot;
  }
}
