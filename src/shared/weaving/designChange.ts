import { range } from './lists';
import { packById, picksPerRepeat } from './turns';
import type { Card, Design } from './types';

/** Where a design differs from the one before it, in the newer one's terms. */
export interface DesignChange {
  colourId?: string;
  /** A card that was threaded, moved, added or given to another pack; or a removed one's neighbour. */
  cardIndex?: number;
  pickIndex?: number;
  packIndex?: number;
  /** The first card that turns otherwise on that pick, where nothing was threaded anew. */
  turnedCardIndex?: number;
}

const sameKeys = (a: string[], b: string[]): boolean => a.join() === b.join();

/** The item that was moved, or else the first that differs. */
function changedIndex(before: string[], after: string[]): number | undefined {
  const differing = range(0, Math.max(before.length, after.length) - 1).filter(
    (index) => before[index] !== after[index],
  );
  if (differing.length === 0) return undefined;
  const [first, last] = [differing[0], differing[differing.length - 1]];
  const movedLater =
    before.length === after.length &&
    sameKeys([...before.slice(first + 1, last + 1), before[first]], after.slice(first, last + 1));
  return Math.min(movedLater ? last : first, after.length - 1);
}

const keysOf = (items: object[]): string[] => items.map((item) => JSON.stringify(item));

const turnsOf = (design: Design, card: Card): string => packById(design, card.packId).turns;

/** Each pick as a key, in both designs. Cards that turn alike before and after count once. */
function picksOf(before: Design, after: Design): [string[], string[]] {
  const byPacks = new Map(
    before.cards.map((card, at) => [`${card.packId},${after.cards[at].packId}`, at]),
  );
  const keysIn = (design: Design): string[] => {
    const columns = [...byPacks.values()].map((at) => turnsOf(design, design.cards[at]));
    return range(0, picksPerRepeat(design) - 1).map((pickIndex) =>
      columns.map((turns) => turns[pickIndex]).join(''),
    );
  };
  return [keysIn(before), keysIn(after)];
}

function turnedCardOn(pickIndex: number, before: Design, after: Design): number | undefined {
  const threadingOf = ({ cards }: Design): string[] =>
    cards.map(({ holes, slant }) => slant + holes.join());
  if (!sameKeys(threadingOf(before), threadingOf(after))) return undefined;
  return after.cards.findIndex(
    (card, at) => turnsOf(after, card)[pickIndex] !== turnsOf(before, before.cards[at])[pickIndex],
  );
}

/** Compares the two, so that it holds for any edit. */
export function designChange(before: Design, after: Design): DesignChange {
  const idsOf = ({ cards }: Design): string[] => cards.map(({ id }) => id);
  const colourIndex = changedIndex(keysOf(before.palette), keysOf(after.palette));
  const change = {
    colourId: colourIndex === undefined ? undefined : after.palette[colourIndex].id,
    cardIndex: changedIndex(keysOf(before.cards), keysOf(after.cards)),
  };
  if (!sameKeys(idsOf(before), idsOf(after))) return change;

  const pickIndex = changedIndex(...picksOf(before, after));
  // A change in the repeat's length touches every pack, and so singles out none.
  if (picksPerRepeat(before) !== picksPerRepeat(after)) return { ...change, pickIndex };
  const packIndex =
    change.cardIndex === undefined
      ? changedIndex(keysOf(before.packs), keysOf(after.packs))
      : after.packs.indexOf(packById(after, after.cards[change.cardIndex].packId));
  const turnedCardIndex =
    pickIndex === undefined ? undefined : turnedCardOn(pickIndex, before, after);
  return { ...change, pickIndex, packIndex, turnedCardIndex };
}
