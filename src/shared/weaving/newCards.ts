import type { Card } from './types';
import type { WeaveHistory } from './weaveTypes';

/** The nearest card with a known past, from the same pack if there is one. */
function twinOf(cards: Card[], cardIndex: number, known: Record<string, string>): string {
  const nearestFirst = cards
    .map((card, at) => ({ card, distance: Math.abs(at - cardIndex) }))
    .filter(({ card }) => card.id in known)
    .sort((a, b) => a.distance - b.distance)
    .map(({ card }) => card);
  const twin = nearestFirst.find(({ packId }) => packId === cards[cardIndex].packId);
  return (twin ?? nearestFirst[0])?.id ?? Object.keys(known)[0];
}

type Twins = [cardId: string, twinId: string][];

export function withTwins<T>(byCard: Record<string, T>, twins: Twins): Record<string, T> {
  const copies = twins.filter(([, twin]) => twin in byCard).map(([id, twin]) => [id, byCard[twin]]);
  return { ...byCard, ...Object.fromEntries(copies) };
}

/** A card added during a weave is a copy of its neighbour, and so takes that card's past too. */
export function twinsOfNewCards(cards: Card[], known: Record<string, string>): Twins {
  return cards.flatMap(({ id }, index): Twins =>
    id in known ? [] : [[id, twinOf(cards, index, known)]],
  );
}

export function withPastForNewCards(past: WeaveHistory, cards: Card[]): WeaveHistory {
  // The first stretch knows every card that the weave has had, so one put back keeps its own past.
  const twins = twinsOfNewCards(cards, past.stretches[0].packIdByCard);
  if (twins.length === 0) return past;
  return {
    ...past,
    stretches: past.stretches.map((stretch) => ({
      ...stretch,
      packIdByCard: withTwins(stretch.packIdByCard, twins),
    })),
    marks: past.marks.map((mark) => {
      if (mark.kind === 'untwist')
        return { ...mark, zeroByCard: withTwins(mark.zeroByCard, twins) };
      const copies = twins.filter(([, twin]) => mark.cardIds.includes(twin)).map(([id]) => id);
      return { ...mark, cardIds: [...mark.cardIds, ...copies] };
    }),
  };
}
