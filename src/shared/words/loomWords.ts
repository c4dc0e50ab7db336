import type { CardStanding, CardStep } from '../weaving/loom';
import type { ChartPlace } from '../weaving/rows';
import { HOLES } from '../weaving/stitches';
import { cardNumbersWhere } from '../weaving/turns';
import type { Design, Turn } from '../weaving/types';
import type { Mark } from '../weaving/weaveTypes';
import { cardsPhrase, runsOf, TURN_WORDS } from './counts';

/** "Forward 1–2, 5–6" and "Back 3–4", or the one of them that has cards. */
export function turnsByCard(steps: Pick<CardStep, 'turn'>[]): string[] {
  return (Object.keys(TURN_WORDS) as Turn[]).flatMap((turn) => {
    const cardNumbers = cardNumbersWhere(steps, (step) => step.turn === turn);
    return cardNumbers.length > 0 ? `${TURN_WORDS[turn]} ${runsOf(cardNumbers)}` : [];
  });
}

/** "cards 1–2, 19–20", or null if no card is flipped on this pick. */
export function cardsToFlip(steps: CardStep[]): string | null {
  const cardNumbers = cardNumbersWhere(steps, ({ flips }) => flips);
  return cardNumbers.length > 0 ? cardsPhrase(cardNumbers).toLowerCase() : null;
}

/** Null unless they all stand alike. */
export function topHolesPhrase(cards: CardStanding[]): string | null {
  const [{ far, near }] = cards;
  const alike = cards.every((card) => card.far === far && card.near === near);
  return alike ? `${HOLES[far]} far, ${HOLES[near]} near` : null;
}

export function rowPhrase({ row, rows, backwards }: ChartPlace): string {
  return `Row ${row} of ${rows}${backwards ? ', backwards' : ''}`;
}

const MARK_WORDS: Record<Mark['kind'], string> = {
  reversal: 'reversed from',
  flip: 'flipped from',
  untwist: 'untwisted at',
};

/** A mark belongs to cards. They go by their pack's name while they are still just that pack. */
export function markPhrase(mark: Mark, { cards, packs }: Design): string {
  const ids = new Set(mark.kind === 'untwist' ? Object.keys(mark.zeroByCard) : mark.cardIds);
  const cardNumbers = cardNumbersWhere(cards, ({ id }) => ids.has(id));
  const packId = cards[cardNumbers[0] - 1]?.packId;
  const isPack = cards.every((card) => ids.has(card.id) === (card.packId === packId));
  const who =
    cardNumbers.length === 0
      ? 'Removed cards'
      : isPack
        ? packs.find(({ id }) => id === packId)!.name
        : cardsPhrase(cardNumbers);
  return `${who} ${MARK_WORDS[mark.kind]} pick ${mark.pick}`;
}

export function pickOfTotal(pick: number, total: number | null): string {
  return total === null ? `pick ${pick}` : `pick ${pick} of ${total}`;
}
