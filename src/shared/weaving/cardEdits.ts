import { LIMITS, Refusal } from './limits';
import { inserted, moved, removed, replaced } from './lists';
import { withoutEmptyPacks } from './packEdits';
import type { Card, Design } from './types';

function changeCard(design: Design, index: number, change: Partial<Card>): Design {
  return { ...design, cards: replaced(design.cards, index, { ...design.cards[index], ...change }) };
}

export function paintHole(
  design: Design,
  cardIndex: number,
  holeIndex: number,
  colourId: string,
): Design {
  const { holes } = design.cards[cardIndex];
  if (holes[holeIndex] === colourId) return design;
  return changeCard(design, cardIndex, { holes: replaced(holes, holeIndex, colourId) });
}

export function flipSlant(design: Design, cardIndex: number): Design {
  return changeCard(design, cardIndex, {
    slant: design.cards[cardIndex].slant === 'S' ? 'Z' : 'S',
  });
}

export function swapBAndD(design: Design): Design {
  const cards = design.cards.map((card) => {
    const [a, b, c, d] = card.holes;
    return { ...card, holes: [a, d, c, b] };
  });
  return { ...design, cards };
}

export function addCardAfter(design: Design, cardIndex: number, id: string): Design {
  if (design.cards.length >= LIMITS.cards.max) {
    throw new Refusal(`A band holds at most ${LIMITS.cards.max} cards.`);
  }
  return {
    ...design,
    cards: inserted(design.cards, cardIndex + 1, { ...design.cards[cardIndex], id }),
  };
}

export function removeCard(design: Design, cardIndex: number): Design {
  if (design.cards.length <= LIMITS.cards.min) {
    throw new Refusal(`A band needs at least ${LIMITS.cards.min} cards.`);
  }
  return withoutEmptyPacks({ ...design, cards: removed(design.cards, cardIndex) });
}

export function moveCard(design: Design, from: number, to: number): Design {
  return from === to ? design : { ...design, cards: moved(design.cards, from, to) };
}
