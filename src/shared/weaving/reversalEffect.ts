import { countOn, type Leg } from './legs';
import type { Loom } from './loom';
import { HOLES, isOneColour, visibleHole } from './stitches';

export type MotifEffect = 'unchanged' | 'mirrors' | 'breaks';

/**
 * What a reversal from a pick does to the picture, found by comparing the stitches after it with
 * those that were coming, and with those before it. Rotations come round within four repeats.
 */
export function motifEffect(asItIs: Loom, reversed: Loom, from: number): MotifEffect {
  const everyStitch = (
    other: (cardIndex: number) => Leg,
    otherPick: (pick: number) => number,
    mirrored: boolean,
  ): boolean =>
    asItIs.cloth.cards.every((card, cardIndex) => {
      if (isOneColour(card)) return true;
      const [leg, otherLeg] = [reversed.lanes[cardIndex].legAt(from), other(cardIndex)];
      for (let pick = from; pick < from + HOLES.length * leg.turns.picks; pick++) {
        const [before, after] = [countOn(leg, pick - 1), countOn(leg, pick)];
        const at = otherPick(pick);
        const [otherBefore, otherAfter] = [countOn(otherLeg, at - 1), countOn(otherLeg, at)];
        const colour = card.holes[visibleHole(before, after)];
        if (colour !== card.holes[visibleHole(otherBefore, otherAfter)]) return false;
        if (mirrored && after - before === otherAfter - otherBefore) return false;
      }
      return true;
    });

  const legAt = (pick: number) => (cardIndex: number) => asItIs.lanes[cardIndex].legAt(pick);
  if (everyStitch(legAt(from), (pick) => pick, false)) return 'unchanged';
  return everyStitch(legAt(from - 1), (pick) => 2 * from - 1 - pick, true) ? 'mirrors' : 'breaks';
}
