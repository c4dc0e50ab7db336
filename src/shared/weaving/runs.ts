/** Indexes, both included. */
export interface Run {
  first: number;
  last: number;
}

export interface Block {
  cards: Run;
  picks: Run;
}

export function runBetween(one: number, other: number): Run {
  return { first: Math.min(one, other), last: Math.max(one, other) };
}

export const isInRun = (index: number, { first, last }: Run): boolean =>
  index >= first && index <= last;
