import { LIMITS, Refusal } from './limits';
import { inserted, moved, removed } from './lists';
import { withoutEmptyPacks } from './packEdits';
import { isInRun, runBetween, type Run } from './runs';
import { HOLES, otherSlant, rotation } from './stitches';
import type { Card, Design } from './types';

function changeCards(design: Design, run: Run, change: (card: Card) => Partial<Card>): Design {
  const cards = design.cards.map((card, at) =>
    isInRun(at, run) ? { ...card, ...change(card) } : card,
  );
  return { ...design, cards };
}

export function paintHoles(design: Design, cards: Run, holes: Run, colourId: string): Design {
  return changeCards(design, cards, (card) => ({
    holes: card.holes.map((old, at) => (isInRun(at, holes) ? colourId : old)),
  }));
}

export function paintHole(
  design: Design,
  cardIndex: number,
  holeIndex: number,
  colourId: string,
): Design {
  return paintHoles(
    design,
    runBetween(cardIndex, cardIndex),
    runBetween(holeIndex, holeIndex),
    colourId,
  );
}

export function fillCard(design: Design, cardIndex: number, colourId: string): Design {
  return paintHoles(
    design,
    runBetween(cardIndex, cardIndex),
    runBetween(0, HOLES.length - 1),
    colourId,
  );
}

/** The cards as far as `toIndex` take the same new slant. */
export function flipSlant(design: Design, cardIndex: number, toIndex = cardIndex): Design {
  const slant = otherSlant(design.cards[cardIndex].slant);
  return changeCards(design, runBetween(cardIndex, toIndex), () => ({ slant }));
}

/** Card 1 keeps its slant. */
export function alternateSlants(design: Design): Design {
  const { slant } = design.cards[0];
  const cards = design.cards.map((card, at) => ({
    ...card,
    slant: at % 2 === 0 ? slant : otherSlant(slant),
  }));
  return { ...design, cards };
}

/** A middle card stays as it is. The cards on the right keep their ids, and so their past in a weave. */
export function mirrorCards(design: Design): Design {
  const cards = design.cards.map((card, at) => {
    const twinIndex = design.cards.length - 1 - at;
    if (twinIndex >= at) return card;
    const twin = design.cards[twinIndex];
    return { ...twin, id: card.id, slant: otherSlant(twin.slant) };
  });
  return withoutEmptyPacks({ ...design, cards });
}

export function swapBAndD(design: Design): Design {
  const cards = design.cards.map((card) => {
    const [a, b, c, d] = card.holes;
    return { ...card, holes: [a, d, c, b] };
  });
  return { ...design, cards };
}

/** How far a new card's colours move from its neighbour's: 1 takes hole A's colour to hole B. */
export type HoleStep = -1 | 0 | 1;

export function addCardAfter(
  design: Design,
  cardIndex: number,
  id: string,
  step: HoleStep = 0,
): Design {
  if (design.cards.length >= LIMITS.cards.max) {
    throw new Refusal(`A band holds at most ${LIMITS.cards.max} cards.`);
  }
  const neighbour = design.cards[cardIndex];
  const holes = HOLES.map((_, at) => neighbour.holes[rotation(at - step)]);
  return { ...design, cards: inserted(design.cards, cardIndex + 1, { ...neighbour, id, holes }) };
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
