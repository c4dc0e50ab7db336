import { range } from '../src/shared/weaving/lists';
import { cardStepsAt, loomOf } from '../src/shared/weaving/loom';
import { totalPicksOf } from '../src/shared/weaving/session';
import { randomBand, seeded } from './bands';
import { weaveAt } from './weaves';

export const withLength = (band, picks) => ({
  ...band,
  warp: { ...band.warp, lengthCm: picks, picksPerCm: 1 },
});

/** Threads each card of these packs in one colour. */
export function withBorders(band, packIndexes) {
  const packIds = packIndexes.map((packIndex) => band.design.packs[packIndex].id);
  const cards = band.design.cards.map((card) =>
    packIds.includes(card.packId) ? { ...card, holes: card.holes.map(() => card.holes[0]) } : card,
  );
  return { ...band, design: { ...band.design, cards } };
}

/** A band with Reverse for me on, in which card N is alone in pack N. */
export function plannedBand(seed, reverseForMe = 'turning') {
  const random = seeded(seed + 7919);
  const packs = 2 + random(3);
  const plain = randomBand(seed, { cards: packs, packs, picks: 2 + random(24) });
  const borders = range(0, packs - 1).filter(() => random(3) === 0);
  const sized = withLength(withBorders(plain, borders), random(2) ? null : 10 + random(200));
  const band = { ...sized, design: { ...sized.design, reverseForMe } };
  return { band, limitTurns: 2 + random(3), totalPicks: totalPicksOf(band) };
}

/** Follows the loom's arrows pick by pick, and adds up what each card does. */
export function countedPlan(design, limitTurns, picks) {
  const band = { id: 'band', design, warp: { lengthCm: null } };
  const loom = loomOf(design, weaveAt(band, 1, limitTurns).history);
  const cards = design.cards.map(() => ({ turns: '', twists: [], reversals: [], flips: [] }));
  for (let pick = 1; pick <= picks; pick++) {
    cardStepsAt(loom, pick).forEach(({ turn, flips }, cardIndex) => {
      const card = cards[cardIndex];
      if (flips) card.flips.push(pick);
      const gain = (turn === 'F') === (card.flips.length % 2 === 0) ? 1 : -1;
      card.turns += turn;
      card.twists.push((card.twists.at(-1) ?? 0) + gain);
      const { reversed, backwards } = loom.lanes[cardIndex].legAt(pick);
      if ((reversed || backwards) !== (card.reversals.length % 2 === 1)) card.reversals.push(pick);
    });
  }
  return cards;
}
