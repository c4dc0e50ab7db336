import { range } from '../weaving/lists';
import type { Card } from '../weaving/types';
import { turnsByCard } from '../words/loomWords';
import { emsOf, linesOf } from './lines';

export const LINE_HEIGHT = 1.25;

const wrapped = (lists: string[], ems: number): string[] =>
  lists.flatMap((list) => linesOf(list, ems));

const FONT_SIZES = [28, 24, 20, 17, 15, 13, 11];

/** The largest size at which the lists fit a box, and their lines. */
export function fittedHeadline(
  lists: string[],
  width: number,
  height: number,
): { fontSize: number; lines: string[] } {
  const ems = lists.reduce((sum, list) => sum + emsOf(list), 0);
  for (const fontSize of FONT_SIZES.slice(0, -1)) {
    const most = Math.floor(height / (fontSize * LINE_HEIGHT));
    if (ems * fontSize > most * (width + fontSize)) continue;
    const lines = wrapped(lists, width / fontSize);
    if (lines.length <= most) return { fontSize, lines };
  }
  const fontSize = FONT_SIZES[FONT_SIZES.length - 1];
  return { fontSize, lines: wrapped(lists, width / fontSize) };
}

/** The longest lists that a pick can have: those in which each pack's neighbour turns against it. */
function longestLists(cards: Card[]): string[] {
  let changes = 0;
  return turnsByCard(
    cards.map(({ packId }, index) => {
      if (index > 0 && packId !== cards[index - 1].packId) changes++;
      return { turn: changes % 2 === 0 ? 'F' : 'B' };
    }),
  );
}

export interface DeckLayout {
  perRow: number;
  cardWidth: number;
  rowHeight: number;
  headlineHeight: number;
  height: number;
}

/** The largest size at which two digits fit across. If they wrapped, card 12 would read as 1. */
export function cardFontSize(width: number): number {
  return Math.floor(width / emsOf('80'));
}

const WIDEST_CARD = 40;
// For each font size: the least width of a card, and the height of a row of cards.
const CARD_SIZES = [
  [15, 84],
  [15, 64],
  [15, 52],
  [15, 44],
  [15, 36],
  [13, 30],
  [12, 26],
];

/** Every size that the deck comes in, largest first. None depends on the pick, so nothing jumps. */
export function deckLayouts(cards: Card[], width: number): DeckLayout[] {
  const lists = longestLists(cards);
  return range(0, FONT_SIZES.length - 1).map((size) => {
    const [narrowest, rowHeight] = CARD_SIZES[size];
    const rows = Math.ceil(cards.length / Math.floor(width / narrowest));
    const perRow = Math.ceil(cards.length / rows);
    const fontSize = FONT_SIZES[size];
    const headlineHeight = Math.ceil(
      wrapped(lists, width / fontSize).length * fontSize * LINE_HEIGHT,
    );
    const cardWidth = Math.min(WIDEST_CARD, width / perRow);
    return {
      perRow,
      cardWidth,
      rowHeight,
      headlineHeight,
      height: rows * rowHeight + headlineHeight,
    };
  });
}
