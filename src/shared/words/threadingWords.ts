import { range } from '../weaving/lists';
import { HOLES } from '../weaving/stitches';
import type { Design, Pack, Slant } from '../weaving/types';
import { cardsPhrase } from './counts';
import { yarnInHole } from './yarns';

/** S passes from far left to near right, and a card's letters run clockwise on its left face. */
export const THREADING_SIDES: Record<Slant, { headline: string; detail: string }> = {
  S: {
    headline: 'S: thread from the left',
    detail: 'Bring each yarn from the far end, in at the left face and out towards you.',
  },
  Z: {
    headline: 'Z: thread from the right',
    detail: 'Bring each yarn from the far end, in at the right face and out towards you.',
  },
};

export const SWAP_HINT =
  'Do this once after copying a chart from Tablet Weaving Draft Designer, Twisted Threads or GTT.';

export function spokenCard({ cards, palette }: Design, cardIndex: number): string {
  const card = cards[cardIndex];
  const holes = HOLES.map((letter, holeIndex) => {
    const { label, title } = yarnInHole(palette, card, holeIndex);
    return `${letter}, ${label || title.toLowerCase()}.`;
  });
  const side = THREADING_SIDES[card.slant].headline;
  return `Card ${cardIndex + 1} of ${cards.length}. ${holes.join(' ')} ${side}.`;
}

export function mirroredPhrase(cardCount: number): string {
  const half = Math.floor(cardCount / 2);
  const [left, right] = [range(1, half), range(cardCount - half + 1, cardCount)];
  return `${cardsPhrase(left)} mirrored onto ${cardsPhrase(right).toLowerCase()}.`;
}

export function emptiedPacksPhrase(packs: Pack[]): string {
  if (packs.length === 0) return '';
  return packs.length === 1
    ? `${packs[0].name} had no cards left, so it was removed.`
    : `${packs.length} packs had no cards left, so they were removed.`;
}
