import { colours } from '../theme/tokens';
import { EMPTY_HOLE, stitchAngle, visibleHole, type Cloth } from '../weaving/stitches';
import type { TurnCounter } from '../weaving/turns';

/** One card by one pick, in scene units. Even numbers keep every coordinate whole. */
export const CELL = { width: 10, height: 12 };
export const CREASE_WIDTH = 0.6;

/**
 * Pieces of thread, five numbers each: the x of the left side, then the y of the top left, top
 * right, bottom right and bottom left corners. Both sides are upright and one cell apart.
 */
export type Floats = number[];
export const FLOAT_SIZE = 5;

/** Plain shapes, y down, that the screen, the picture and the PDF all draw, clipped to the size. */
export interface Scene {
  width: number;
  height: number;
  /** The weft shows where an empty hole is on top. It is flat, as there is no stitch to outline. */
  layers: { hex: string; floats: Floats; weft: boolean }[];
}

const HALF = CELL.height / 2;

function countsOver(countAt: TurnCounter, first: number, last: number): number[] {
  const counts = [];
  for (let pick = first; pick <= last; pick++) counts.push(countAt(pick));
  return counts;
}

/**
 * Draws picks `first` to `last`, going up, with card 1 on the left.
 *
 * A stitch is a parallelogram that climbs one pick across its card, so it meets its neighbours in
 * clean diagonals. Where a card reverses, one thread lies over both picks and is drawn as one
 * float, which leaves no hole. The picks just outside are drawn too, as their ends reach in;
 * before pick 1 and after `end`, the card is taken to turn on the same way.
 */
export function bandScene(cloth: Cloth, first: number, last: number, end = last): Scene {
  const yarns = [{ id: EMPTY_HOLE, hex: colours.weft }, ...cloth.palette];
  const floatsByColour = new Map<string, Floats>(yarns.map(({ id }) => [id, []]));
  const rows = last - first + 1;
  const height = rows * CELL.height;
  const countsByCounter = new Map<TurnCounter, number[]>();

  cloth.cards.forEach(({ holes, slant }, index) => {
    const countAt = cloth.counters[index];
    if (!countsByCounter.has(countAt)) {
      const continued: TurnCounter = (pick) => {
        if (pick < 0) return 2 * countAt(0) - countAt(1);
        return pick > end ? 2 * countAt(end) - countAt(end - 1) : countAt(pick);
      };
      countsByCounter.set(countAt, countsOver(continued, first - 2, last + 1));
    }
    // Row 0 is the pick before `first`; a row's turn goes from counts[row] to counts[row + 1].
    const counts = countsByCounter.get(countAt)!;
    const layers = holes.map((colourId) => floatsByColour.get(colourId)!);
    const forwardRise = stitchAngle(slant, true) === '/' ? HALF : -HALF;
    const x = index * CELL.width;

    for (let row = 0; row <= rows + 1; row++) {
      const bottom = height - (row - 1) * CELL.height;
      const bottomRise = (counts[row + 1] - counts[row]) * forwardRise;
      while (row <= rows && counts[row + 2] === counts[row]) row++;
      const top = height - row * CELL.height;
      const topRise = (counts[row + 1] - counts[row]) * forwardRise;
      const floats = layers[visibleHole(counts[row], counts[row + 1])];
      floats.push(x, top + topRise, top - topRise, bottom - bottomRise, bottom + bottomRise);
    }
  });

  const layers = yarns
    .map(({ id, hex }) => ({ hex, floats: floatsByColour.get(id)!, weft: id === EMPTY_HOLE }))
    .filter(({ floats }) => floats.length > 0);
  return { width: cloth.cards.length * CELL.width, height, layers };
}
