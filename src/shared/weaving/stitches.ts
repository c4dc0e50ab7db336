import { cachedBy, modulo } from './lists';
import { packById, runningTurns, type TurnCounter } from './turns';
import type { Card, Colour, Design, Slant } from './types';

export const HOLES = ['A', 'B', 'C', 'D'];

/** In a card's holes, in place of a colour's id. No colour can have it as its own. */
export const EMPTY_HOLE = '(empty)';

export type Angle = '/' | '\\';

/** A threaded warp and how each of its cards turns: all that is needed to draw a band. */
export interface Cloth {
  palette: Colour[];
  cards: Card[];
  counters: TurnCounter[];
}

export function rotation(count: number): number {
  return modulo(count, HOLES.length);
}

/**
 * A forward turn shows holes[r] and a back turn holes[r + 1]. Both are the hole at the higher of
 * the counts on either side of the turn, which is why a reversal repeats its colour.
 */
export function visibleHole(countBefore: number, countAfter: number): number {
  return rotation(countAfter > countBefore ? countAfter : countBefore);
}

export function stitchAngle(slant: Slant, forward: boolean): Angle {
  return (slant === 'S') === forward ? '/' : '\\';
}

/** As indexes into a card's holes. Flipping a card changes their places. */
export function topHoles(count: number, flipped: boolean): { far: number; near: number } {
  const [first, second] = [rotation(count), rotation(count + 1)];
  return flipped ? { far: second, near: first } : { far: first, near: second };
}

export function otherSlant(slant: Slant): Slant {
  return slant === 'S' ? 'Z' : 'S';
}

/** Such a card shows the same colour whichever way it turns. */
export function isOneColour({ holes }: Card): boolean {
  return holes.every((hole) => hole === holes[0] && hole !== EMPTY_HOLE);
}

export const clothOf = cachedBy((design: Design): Cloth => ({
  palette: design.palette,
  cards: design.cards,
  counters: design.cards.map((card) => runningTurns(packById(design, card.packId)).countAt),
}));

export function repeatsUntilCardsAreBack(design: Design): 1 | 2 | 4 {
  const rotations = design.packs.map((pack) => rotation(runningTurns(pack).net));
  if (rotations.some((quarters) => quarters % 2 === 1)) return 4;
  return rotations.includes(2) ? 2 : 1;
}
