import type { Card, Design, Stretch, WeaveHistory } from './types';

export function stretchOf(design: Design, from: number): Stretch {
  return {
    from,
    packs: design.packs.map(({ id, turns }) => ({ id, turns })),
    packIdByCard: Object.fromEntries(design.cards.map((card) => [card.id, card.packId])),
  };
}

function latestStretch({ stretches }: WeaveHistory): Stretch {
  return stretches[stretches.length - 1];
}

export function turnsLike(history: WeaveHistory, design: Design): boolean {
  const { packs, packIdByCard } = latestStretch(history);
  return (
    packs.length === design.packs.length &&
    design.packs.every(({ id, turns }, at) => packs[at].id === id && packs[at].turns === turns) &&
    design.cards.every((card) => packIdByCard[card.id] === card.packId)
  );
}

/** The first pick that follows today's turning. Rows before it were woven to an older one. */
export function firstPickOfCurrentTurning(history: WeaveHistory): number {
  return latestStretch(history).from;
}

function endingWith(history: WeaveHistory, stretch: Stretch): WeaveHistory {
  const woven = history.stretches.filter(({ from }) => from < stretch.from);
  return { ...history, stretches: [...woven, stretch] };
}

/** Going back before an edit is unweaving, so the old turns from there on are gone. */
export function forgetOldTurnsFrom(history: WeaveHistory, pick: number): WeaveHistory {
  const latest = latestStretch(history);
  return latest.from > pick ? endingWith(history, { ...latest, from: pick }) : history;
}

/** The nearest card with a known past, from the same pack if there is one. */
function standIn(cards: Card[], index: number, known: Record<string, string>): Card | undefined {
  const nearestFirst = cards
    .map((card, at) => ({ card, distance: Math.abs(at - index) }))
    .filter(({ card }) => card.id in known)
    .sort((a, b) => a.distance - b.distance)
    .map(({ card }) => card);
  return nearestFirst.find((card) => card.packId === cards[index].packId) ?? nearestFirst[0];
}

/** A card added during a weave is a copy of its neighbour, and so takes that card's past too. */
function withPastForNewCards(history: WeaveHistory, cards: Card[]): WeaveHistory {
  let { marks } = history;
  const stretches = history.stretches.map((stretch, order) => {
    const packIdByCard = { ...stretch.packIdByCard };
    cards.forEach(({ id }, index) => {
      if (id in packIdByCard) return;
      const twin = standIn(cards, index, stretch.packIdByCard);
      packIdByCard[id] = twin ? stretch.packIdByCard[twin.id] : stretch.packs[0].id;
      if (!twin || order < history.stretches.length - 1) return;
      marks = marks.map((mark) =>
        mark.kind === 'untwist' && twin.id in mark.zeroByCard
          ? { ...mark, zeroByCard: { ...mark.zeroByCard, [id]: mark.zeroByCard[twin.id] } }
          : mark,
      );
    });
    return { ...stretch, packIdByCard };
  });
  return { ...history, stretches, marks };
}

/** Woven picks are cloth: a changed turning applies from this pick on and leaves the rest alone. */
export function followDesignFrom(
  history: WeaveHistory,
  design: Design,
  pick: number,
): WeaveHistory {
  if (turnsLike(history, design)) return forgetOldTurnsFrom(history, pick);
  return endingWith(withPastForNewCards(history, design.cards), stretchOf(design, pick));
}
