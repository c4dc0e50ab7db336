import { cachedBy } from './lists';
import type { Design, Pack, Turn } from './types';

/** Forward minus back turns, in quarter turns, once a pick is woven. Pick 0 is the start. */
export type TurnCounter = (pick: number) => number;

export interface RunningTurns {
  picks: number;
  net: number;
  lowest: number;
  highest: number;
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
    net += turns[index] === 'F' ? 1 : -1;
    counts[index + 1] = net;
    if (net < lowest) lowest = net;
    if (net > highest) highest = net;
  }
  const countAt: TurnCounter = (pick) => Math.floor(pick / picks) * net + counts[pick % picks];
  return { picks, net, lowest, highest, countAt };
});

export function turnAt(countAt: TurnCounter, pick: number): Turn {
  return countAt(pick) > countAt(pick - 1) ? 'F' : 'B';
}

export function opposite(turn: string): Turn {
  return turn === 'F' ? 'B' : 'F';
}

export function picksPerRepeat(design: Design): number {
  return design.packs[0].turns.length;
}

export function placeInRepeat(pick: number, picks: number): { repeat: number; position: number } {
  return { repeat: Math.ceil(pick / picks), position: ((pick - 1) % picks) + 1 };
}

export function packById(design: Design, packId: string): Pack {
  return design.packs.find((pack) => pack.id === packId)!;
}

export function cardNumbersOf(design: Design, packId: string): number[] {
  return design.cards.flatMap((card, index) => (card.packId === packId ? [index + 1] : []));
}
