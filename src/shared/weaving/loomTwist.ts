import type { Lane, Span } from './lanes';
import { isOverLimit, QUARTERS_PER_TURN } from './twist';

const COUNTDOWN_PICKS = 4;

/** Cards with one past, and so one twist. */
export interface Strand {
  lane: Lane;
  zero: number;
}

export type TwistAlert =
  | { kind: 'countdown'; picks: number }
  | { kind: 'turnsBack'; pick: number }
  | { kind: 'building' | 'staying' | 'unwinding' };

export function isFlagged(alert: TwistAlert | null): boolean {
  return alert !== null && alert.kind !== 'countdown';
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

/** Where twist on one side of zero is heading, if the span went on for ever. */
function outlook(span: Span, zero: number, side: number, limit: number) {
  const { turns, sign, offset } = span;
  const gain = side * sign * turns.net;
  if (gain !== 0) return gain > 0 ? 'building' : 'returning';
  const slackest = side * sign > 0 ? turns.lowest : turns.highest;
  const least = side * (offset + sign * slackest - zero);
  return least > limit * QUARTERS_PER_TURN ? 'staying' : 'returning';
}

function alertOverLimit(strand: Strand, pick: number, limit: number, total: number): TwistAlert {
  const { lane, zero } = strand;
  const side = Math.sign(twistOf(strand, pick));
  const unwinds = (at: number): boolean => side * (lane.countAt(at) - lane.countAt(at - 1)) < 0;

  // Spans after the current one are reversals that are set for picks still to come.
  let kind: 'building' | 'staying' = 'staying';
  for (let index = lane.spanIndexAt(pick); lane.spans[index]?.from <= total; index++) {
    const span = lane.spans[index];
    const heading = outlook(span, zero, side, limit);
    if (heading !== 'returning') {
      kind = heading;
      continue;
    }
    const last = Math.min(total, (lane.spans[index + 1]?.from ?? Infinity) - 1);
    for (let at = Math.max(pick, span.from); at <= last; at++) {
      if (unwinds(at)) return at === pick ? { kind: 'unwinding' } : { kind: 'turnsBack', pick: at };
    }
  }
  return { kind };
}

export function twistAlert(
  strands: Strand[],
  pick: number,
  limit: number,
  total: number,
): TwistAlert | null {
  if (isOverLimit(twistOfMost(strands, pick), limit)) {
    return alertOverLimit(mostTwisted(strands, pick), pick, limit, total);
  }
  for (let picks = 1; picks <= COUNTDOWN_PICKS && pick + picks <= total; picks++) {
    if (isOverLimit(twistOfMost(strands, pick + picks), limit)) return { kind: 'countdown', picks };
  }
  return null;
}
