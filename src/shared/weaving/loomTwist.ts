import type { Lane } from './lanes';
import { countsBetween, firstPickOutside, type Leg } from './legs';
import { isOverLimit, QUARTERS_PER_TURN } from './twist';
import type { Bounds } from './weaveTypes';

const COUNTDOWN_PICKS = 4;

/** Cards with one past and one zero, and so one twist. */
export interface Strand {
  lane: Lane;
  zero: number;
}

/** The picks to look over: from the current one to the band's last, which may be Infinity. */
export interface Ahead {
  pick: number;
  lastPick: number;
  limitTurns: number;
}

export type TwistAlert =
  | { kind: 'countdown' | 'unwinding'; picks: number }
  | { kind: 'turnsBack'; pick: number }
  | { kind: 'building' | 'staying' };

export function isFlagged(alert: TwistAlert | null): boolean {
  return alert !== null && alert.kind !== 'countdown' && alert.kind !== 'unwinding';
}

const twistOf = ({ lane, zero }: Strand, pick: number): number => lane.countAt(pick) - zero;

function mostTwisted(strands: Strand[], pick: number): Strand {
  return strands.reduce((most, strand) =>
    Math.abs(twistOf(strand, pick)) > Math.abs(twistOf(most, pick)) ? strand : most,
  );
}

export function twistOfMost(strands: Strand[], pick: number): number {
  return twistOf(mostTwisted(strands, pick), pick);
}

function firstOutside(legs: Iterable<Leg>, counts: Bounds): number {
  for (const leg of legs) {
    const pick = firstPickOutside(leg, leg.from, counts);
    if (pick <= leg.until) return pick;
  }
  return Infinity;
}

const within = (zero: number, quarters: number): Bounds => ({
  low: zero - quarters,
  high: zero + quarters,
});

/** The size of the most twist from one pick to another. Infinity if it builds without end. */
export function highestTwist(strands: Strand[], first: number, last: number): number {
  let highest = 0;
  for (const { lane, zero } of strands) {
    for (const leg of lane.legsBetween(first, last)) {
      // From the pick before, which often ends a repeat, so that whole repeats are not walked.
      const { low, high } = countsBetween(leg, Math.max(first, leg.from - 1), leg.until);
      highest = Math.max(highest, high - zero, zero - low);
    }
  }
  return highest;
}

function firstPickPast(strands: Strand[], first: number, last: number, quarters: number): number {
  return Math.min(
    ...strands.map(({ lane, zero }) =>
      firstOutside(lane.legsBetween(first, last), within(zero, quarters)),
    ),
  );
}

/** Infinity if there is none. */
export function firstPickOver(strands: Strand[], { pick, lastPick, limitTurns }: Ahead): number {
  return firstPickPast(strands, pick, lastPick, limitTurns * QUARTERS_PER_TURN);
}

type WayBack = number | 'building' | 'staying';

/** When twist that is over the limit comes back under it, other than in a dip on its way up. */
function strandWayBack(strand: Strand, pick: number, limitTurns: number): WayBack {
  const { lane, zero } = strand;
  const side = Math.sign(twistOf(strand, pick));
  const edge = zero + side * (limitTurns * QUARTERS_PER_TURN + 1);
  const over = side > 0 ? { low: edge, high: Infinity } : { low: -Infinity, high: edge };
  let building = false;
  for (const leg of lane.legsBetween(pick, Infinity)) {
    building = !leg.planned && side * leg.sign * leg.turns.net > 0;
    let under = building ? Infinity : firstOutside([leg], over);
    if (under === Infinity) continue;
    // The leg before may have ended in a dip.
    while (!isOverLimit(twistOf(strand, under - 1), limitTurns)) under--;
    return under;
  }
  return building ? 'building' : 'staying';
}

/**
 * When all of a pack's cards are within the limit. If each has come back and another is over by
 * then, they are too far apart in twist ever to be within it together.
 */
export function wayBack(strands: Strand[], { pick, limitTurns }: Ahead): WayBack {
  let at: WayBack = pick;
  for (let tries = 0; tries <= strands.length && typeof at === 'number'; tries++) {
    if (!isOverLimit(twistOfMost(strands, at), limitTurns)) return at;
    at = strandWayBack(mostTwisted(strands, at), at, limitTurns);
  }
  if (strands.length === 1) return at;
  return highestTwist(strands, pick, Infinity) === Infinity ? 'building' : 'staying';
}

/** Whether it has been higher than it is going to be, in the last repeat of this spell over the limit. */
function isPastPeak(strands: Strand[], { pick, limitTurns }: Ahead, peak: number): boolean {
  const earliest = Math.max(0, pick - strands[0].lane.legAt(pick).turns.picks);
  for (let at = pick - 1; at >= earliest; at--) {
    const twist = twistOfMost(strands, at);
    if (!isOverLimit(twist, limitTurns)) return false;
    if (Math.abs(twist) > peak) return true;
  }
  return false;
}

function alertOverLimit(strands: Strand[], ahead: Ahead): TwistAlert {
  const { pick, lastPick } = ahead;
  const under = wayBack(strands, ahead);
  if (typeof under === 'string') return { kind: under };
  const peak = highestTwist(strands, pick, under);
  if (isPastPeak(strands, ahead, peak)) return { kind: 'unwinding', picks: under - pick };
  const turnsBack = firstPickPast(strands, pick, under, peak - 1) + 1;
  return turnsBack <= lastPick ? { kind: 'turnsBack', pick: turnsBack } : { kind: 'building' };
}

export function twistAlert(strands: Strand[], ahead: Ahead): TwistAlert | null {
  const { pick, lastPick, limitTurns } = ahead;
  const twist = twistOfMost(strands, pick);
  if (isOverLimit(twist, limitTurns)) return alertOverLimit(strands, ahead);
  if (!isOverLimit(Math.abs(twist) + COUNTDOWN_PICKS, limitTurns)) return null;
  for (let picks = 1; picks <= COUNTDOWN_PICKS && pick + picks <= lastPick; picks++) {
    if (isOverLimit(twistOfMost(strands, pick + picks), limitTurns)) {
      return { kind: 'countdown', picks };
    }
  }
  return null;
}
