import { cachedBy, modulo } from './lists';
import type { Design, Pack, Turn } from './types';

/** What each letter means. A new one does not compile until it is listed here. */
const TURNS: Record<Turn, { quarters: number; opposite: Turn }> = {
  F: { quarters: 1, opposite: 'B' },
  B: { quarters: -1, opposite: 'F' },
};

/** Forward minus back turns, in quarter turns, once a pick is woven. Pick 0 is the start. */
export type TurnCounter = (pick: number) => number;

export interface RunningTurns {
  picks: number;
  net: number;
  lowest: number;
  highest: number;
  /** Also counts back, into the repeats "before" pick 1. */
  countAt: TurnCounter;
}

/** One pass over the repeat, after which any pick of any repeat is a single look-up. */
export const runningTurns = cachedBy(({ turns }: { turns: string }): RunningTurns => {
  const picks = turns.length;
  const counts = new Int16Array(picks + 1);
  let net = 0;
  let lowest = 0;
  let highest = 0;
  for (let index = 0; index < picks; index++) {
    net += TURNS[turns[index] as Turn].quarters;
    counts[index + 1] = net;
    if (net < lowest) lowest = net;
    if (net > highest) highest = net;
  }
  const countAt: TurnCounter = (pick) => {
    const repeats = Math.floor(pick / picks);
    return repeats * net + counts[pick - repeats * picks];
  };
  return { picks, net, lowest, highest, countAt };
});

/** The same chart from its last row to its first, with each turn opposite. */
export const runningBackwards = cachedBy(
  ({ picks, net, lowest, highest, countAt }: RunningTurns): RunningTurns => ({
    picks,
    net: -net,
    lowest: lowest - net,
    highest: highest - net,
    countAt: (pick) => countAt(-pick),
  }),
);

export function turnAt(countAt: TurnCounter, pick: number): Turn {
  return countAt(pick) - countAt(pick - 1) === TURNS.F.quarters ? 'F' : 'B';
}

export function opposite(turn: string): Turn {
  return TURNS[turn as Turn].opposite;
}

/** The same picks backwards, each turn opposite. */
export function mirrorImage(turns: string): string {
  return [...turns].reverse().map(opposite).join('');
}

export function picksPerRepeat(design: Design): number {
  return design.packs[0].turns.length;
}

/** The row of the chart, from 1, that a pick of the plain weave is on. */
export function rowOfPick(pick: number, rows: number): number {
  return modulo(pick - 1, rows) + 1;
}

export function packById(design: Design, packId: string): Pack {
  return design.packs.find((pack) => pack.id === packId)!;
}

export function cardNumbersWhere<T>(byCard: T[], test: (item: T) => boolean): number[] {
  const numbers: number[] = [];
  byCard.forEach((item, index) => test(item) && numbers.push(index + 1));
  return numbers;
}

export function cardNumbersOf(design: Design, packId: string): number[] {
  return cardNumbersWhere(design.cards, (card) => card.packId === packId);
}
