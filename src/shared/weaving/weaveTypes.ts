import type { Design, ReverseForMe, WarpInput } from './types';

// A pick is a number from 1. A position counts the rows of the chart that lie behind the cards,
// whole repeats included: 0 at the start, and negative in the repeats "before" row 1.

export type Sign = 1 | -1;

/** Quarter turns, or positions, from one bound to the other. */
export interface Bounds {
  low: number;
  high: number;
}

/** The pattern goes from `start` to `firstTurn`, then to and fro between two positions. */
export interface Swing extends Bounds {
  start: number;
  direction: Sign;
  firstTurn: number;
}

export interface BorderPlan {
  /** Whether it sets off as written or opposite. */
  sign: Sign;
  /** The quarter turns that it may gain each way. Null on swivels. */
  room: Bounds | null;
}

/** What Reverse for me decided when a stretch began. Its size does not depend on the length. */
export interface Plan {
  limitTurns: number;
  way: Exclude<ReverseForMe, 'off'>;
  swivelPackIds: string[];
  /** By pack id. Every other pack is part of the pattern. */
  borders: Record<string, BorderPlan>;
  /** Null if the pattern weaves on as written. */
  swing: Swing | null;
}

export interface StretchPack {
  turns: string;
  /** The whole pack begins the stretch reversed if this card ended the last one so. */
  leadCardId: string;
}

/** The turning that holds from one pick until the next stretch begins. */
export interface Stretch {
  from: number;
  /** The position before its first pick. */
  position: number;
  packs: Record<string, StretchPack>;
  packIdByCard: Record<string, string>;
  plan: Plan | null;
}

/** From its pick on, these cards twist the other way. */
export interface Reversal {
  kind: 'reversal' | 'flip';
  pick: number;
  cardIds: string[];
}

export interface Untwist {
  kind: 'untwist';
  pick: number;
  /** Each card's count when its threads were combed out. */
  zeroByCard: Record<string, number>;
}

export type Mark = Reversal | Untwist;

export interface WeaveHistory {
  /** In pick order. One that is followed by another from the same pick was never woven. */
  stretches: Stretch[];
  /** In the order that they were made, which is not pick order after going back. */
  marks: Mark[];
  /** The band has at least so many picks, until it is made shorter than this length. */
  extension: { picks: number; lengthCm: number } | null;
}

export type LoomView = 'card' | 'pack';

export interface LastWoven extends Pick<WarpInput, 'lengthCm' | 'picksPerCm'> {
  design: Design;
  /** The weave before an edit that the weaver has gone back from, but not yet woven to. */
  beforeEdit?: { pick: number; history: WeaveHistory };
}

export interface WeaveSession {
  bandId: string;
  /** May lie past the end of a band that has been shortened; see `placeOf`. */
  currentPick: number;
  totalPicks: number | null;
  unweaving: boolean;
  /** Null until the weaver chooses. */
  view: LoomView | null;
  history: WeaveHistory;
  /** Null in a weave from format 1 whose band had been edited, which kept no copy. */
  lastWoven: LastWoven | null;
  updatedAt: string;
}
