import type { RunningTurns } from './turns';
import type { Bounds } from './weaveTypes';

/** A run of picks that goes through one chart in one direction. */
export interface Leg {
  from: number;
  /** Its last pick, or Infinity. */
  until: number;
  turns: RunningTurns;
  /** The count after a pick is offset + sign × turns.countAt(pick + shift). */
  shift: number;
  sign: number;
  offset: number;
  /** Each arrow is the opposite of the chart's. */
  reversed: boolean;
  flipped: boolean;
  /** The pattern is going down the chart. */
  backwards: boolean;
  /** Reverse for me will end it in time. */
  planned: boolean;
}

/** How a pack turns from some pick on, counting from 0 there. */
export interface Course {
  /** Before its first pick, the leg that it sets off on, which may hold no picks. */
  legAt: (pick: number) => Leg;
  /** From `pick`, the course has shown all that it ever does by the pick that this gives. */
  seenBy: (pick: number) => number;
}

export function countOn({ turns, shift, sign, offset }: Leg, pick: number): number {
  return offset + sign * turns.countAt(pick + shift);
}

/** The chart as written, on and on, from a position. */
export function plainLeg(turns: RunningTurns, from: number, position: number): Leg {
  return {
    from,
    until: Infinity,
    turns,
    shift: position - from + 1,
    sign: 1,
    offset: -turns.countAt(position),
    reversed: false,
    flipped: false,
    backwards: false,
    planned: false,
  };
}

export function courseOfOne(leg: Leg): Course {
  return { legAt: () => leg, seenBy: () => Infinity };
}

function countsOverRepeat(leg: Leg, pickBefore: number): Bounds {
  const start = countOn(leg, pickBefore);
  const { lowest, highest } = leg.turns;
  return leg.sign > 0
    ? { low: start + lowest, high: start + highest }
    : { low: start - highest, high: start - lowest };
}

const endsRepeat = ({ turns, shift }: Leg, pick: number): boolean =>
  (pick + shift) % turns.picks === 0;

/** The first pick from `first` whose count is outside the bounds, if the leg went on for ever. */
export function firstPickOutside(leg: Leg, first: number, { low, high }: Bounds): number {
  const gain = leg.sign * leg.turns.net;
  for (let pick = first; ; pick++) {
    const count = countOn(leg, pick);
    if (count < low || count > high) return pick;
    if (!endsRepeat(leg, pick)) continue;
    const next = countsOverRepeat(leg, pick);
    if (next.low < low || next.high > high) continue;
    const room = gain > 0 ? high - next.high : next.low - low;
    if (gain === 0 || room === Infinity) return Infinity;
    pick += (Math.floor(room / Math.abs(gain)) + 1) * leg.turns.picks - 1;
  }
}

/** The lowest and highest count from one pick to another, which may be Infinity. */
export function countsBetween(leg: Leg, first: number, last: number): Bounds {
  const { picks, net } = leg.turns;
  let low = Infinity;
  let high = -Infinity;
  for (let pick = first; pick <= last; pick++) {
    const count = countOn(leg, pick);
    if (count < low) low = count;
    if (count > high) high = count;
    if (last - pick < picks || !endsRepeat(leg, pick)) continue;
    const repeats = Math.floor((last - pick) / picks);
    const next = countsOverRepeat(leg, pick);
    const drift = net === 0 ? 0 : (repeats - 1) * leg.sign * net;
    low = Math.min(low, next.low + Math.min(0, drift));
    high = Math.max(high, next.high + Math.max(0, drift));
    if (last === Infinity) break;
    pick += repeats * picks;
  }
  return { low, high };
}
