import { cachedBy } from './lists';
import { runningTurns, type RunningTurns, type TurnCounter } from './turns';
import type { Mark, Stretch, WeaveHistory } from './types';

/** A run of picks over which a card follows one sequence, as written or reversed. */
export interface Span {
  from: number;
  turns: RunningTurns;
  sign: number;
  /** The card's count at a pick of this span is offset + sign × turns.countAt(pick). */
  offset: number;
}

/** All the turning of the cards that have always shared a pack, woven and still to come. */
export interface Lane {
  spans: Span[];
  spanIndexAt: (pick: number) => number;
  countAt: TurnCounter;
}

const countIn = (span: Span, pick: number): number =>
  span.offset + span.sign * span.turns.countAt(pick);

function reversalPicksByPack(marks: Mark[]): Map<string, number[]> {
  const picks = new Map<string, number[]>();
  for (const { kind, packId, pick } of [...marks].sort((a, b) => a.pick - b.pick)) {
    if (kind !== 'reversal') continue;
    if (!picks.has(packId)) picks.set(packId, []);
    picks.get(packId)!.push(pick);
  }
  return picks;
}

function spansOf(stretches: Stretch[], packIds: string[], reversals: Map<string, number[]>) {
  const spans: Span[] = [];
  const begin = (from: number, turns: RunningTurns, sign: number): void => {
    const count = spans.length > 0 ? countIn(spans[spans.length - 1], from - 1) : 0;
    spans.push({ from, turns, sign, offset: count - sign * turns.countAt(from - 1) });
  };
  stretches.forEach(({ from, packs }, index) => {
    const until = stretches[index + 1]?.from ?? Infinity;
    const turns = runningTurns(packs.find(({ id }) => id === packIds[index])!);
    const picks = reversals.get(packIds[index]) ?? [];
    let sign = picks.filter((pick) => pick <= from).length % 2 === 0 ? 1 : -1;
    begin(from, turns, sign);
    for (const pick of picks) {
      if (pick > from && pick < until) begin(pick, turns, (sign = -sign));
    }
  });
  return spans;
}

function laneOver(spans: Span[]): Lane {
  const spanIndexAt = (pick: number): number => {
    let low = 0;
    let high = spans.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (spans[middle].from <= pick) low = middle;
      else high = middle - 1;
    }
    return low;
  };
  return { spans, spanIndexAt, countAt: (pick) => countIn(spans[spanIndexAt(pick)], pick) };
}

/** Each card's lane, by card id. */
export const lanesOf = cachedBy(({ stretches, marks }: WeaveHistory): Map<string, Lane> => {
  const reversals = reversalPicksByPack(marks);
  const shared = new Map<string, Lane>();
  const lanes = new Map<string, Lane>();
  for (const cardId of Object.keys(stretches[stretches.length - 1].packIdByCard)) {
    const packIds = stretches.map((stretch) => stretch.packIdByCard[cardId]);
    const key = packIds.join();
    if (!shared.has(key)) shared.set(key, laneOver(spansOf(stretches, packIds, reversals)));
    lanes.set(cardId, shared.get(key)!);
  }
  return lanes;
});

/** The count at which each card has no twist: that of its latest untwist, if it has had one. */
export const zerosOf = cachedBy((marks: Mark[]): Record<string, number> =>
  Object.assign({}, ...marks.map((mark) => (mark.kind === 'untwist' ? mark.zeroByCard : {}))),
);
