import { cachedBy } from '../weaving/lists';
import type { Cloth } from '../weaving/stitches';

/** The back of a band, as the cloth whose front it would be: opposite holes, last card first. */
export const undersideOf = cachedBy(({ palette, cards, counters }: Cloth): Cloth => ({
  palette,
  cards: cards
    .map(({ holes: [a, b, c, d], ...card }) => ({ ...card, holes: [c, d, a, b] }))
    .reverse(),
  counters: [...counters].reverse(),
}));
