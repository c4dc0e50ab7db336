import { totalPicksOf } from './session';
import { cardNumbersWhere, picksPerRepeat } from './turns';
import type { Band, Card, Design, ReverseForMe } from './types';
import type { WeaveSession } from './weaveTypes';

/** What differs from the band as it was last woven. Cards are given by today's numbers. */
export interface PatternChange {
  rethreaded: number[];
  slanted: number[];
  /** A slant alone has changed, as a weaver who has flipped a card might write it. */
  looksFlipped: boolean;
  repacked: number[];
  /** Cards that turn otherwise on a row that both repeats have. */
  turned: number[];
  added: number;
  removed: number;
  reordered: boolean;
  rows: { was: number; is: number } | null;
  reverseForMe: ReverseForMe | null;
  total: { was: number | null; is: number | null } | null;
}

const turnsByPack = ({ packs }: Design): Map<string, string> =>
  new Map(packs.map(({ id, turns }) => [id, turns]));

function changeBetween(was: Design, is: Design): Omit<PatternChange, 'total'> {
  const oldCards = new Map(was.cards.map((card) => [card.id, card]));
  const kept = is.cards.filter(({ id }) => oldCards.has(id));
  const keptIds = new Set(kept.map(({ id }) => id));
  const cardsWhere = (differs: (card: Card, old: Card) => boolean): number[] =>
    cardNumbersWhere(
      is.cards,
      (card) => oldCards.has(card.id) && differs(card, oldCards.get(card.id)!),
    );
  const [oldTurns, newTurns] = [turnsByPack(was), turnsByPack(is)];
  const rows = { was: picksPerRepeat(was), is: picksPerRepeat(is) };
  const shared = Math.min(rows.was, rows.is);
  const rethreaded = cardsWhere((card, old) => card.holes.join() !== old.holes.join());
  const slanted = cardsWhere((card, old) => card.slant !== old.slant);
  return {
    rethreaded,
    slanted,
    looksFlipped: slanted.length > 0 && rethreaded.length === 0,
    repacked: cardsWhere((card, old) => card.packId !== old.packId),
    turned: cardsWhere(
      (card, old) =>
        !newTurns.get(card.packId)!.startsWith(oldTurns.get(old.packId)!.slice(0, shared)),
    ),
    added: is.cards.length - kept.length,
    removed: was.cards.length - kept.length,
    reordered: was.cards
      .filter(({ id }) => keptIds.has(id))
      .some(({ id }, at) => id !== kept[at].id),
    rows: rows.was === rows.is ? null : rows,
    reverseForMe: was.reverseForMe === is.reverseForMe ? null : is.reverseForMe,
  };
}

/** Null if the weaver would notice nothing; 'unknown' if no copy was kept to compare with. */
export function patternChangeOf(
  stored: WeaveSession,
  band: Band,
): PatternChange | 'unknown' | null {
  if (!stored.lastWoven) return 'unknown';
  const total = { was: stored.totalPicks, is: totalPicksOf(band, stored) };
  if (stored.lastWoven.design === band.design && total.was === total.is) return null;
  const change = {
    ...changeBetween(stored.lastWoven.design, band.design),
    total: total.was === total.is ? null : total,
  };
  const differs = (part: unknown): boolean =>
    Array.isArray(part) ? part.length > 0 : Boolean(part);
  return Object.values(change).some(differs) ? change : null;
}
