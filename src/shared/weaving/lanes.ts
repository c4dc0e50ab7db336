import { countOn, type Course, type Leg } from './legs';
import { cachedBy, indexAtPick } from './lists';
import { courseOf } from './plan';
import type { TurnCounter } from './turns';
import type { Mark, Reversal, Stretch, WeaveHistory } from './weaveTypes';

/** A run of picks in which no edit and no mark touches a card. */
interface Span {
  previous: Span | undefined;
  from: number;
  course: Course;
  /** By hand, or by an earlier stretch. The course may reverse or flip the card further. */
  reversed: boolean;
  flipped: boolean;
  offset: number;
}

/** All the turning of the cards that share one past, woven and still to come. */
export interface Lane {
  legAt: (pick: number) => Leg;
  countAt: TurnCounter;
  /** The legs from one pick to another, cut to fit, less those that only repeat earlier ones. */
  legsBetween: (first: number, last: number) => Iterable<Leg>;
}

const signOf = (span: Pick<Span, 'reversed' | 'flipped'>): number =>
  span.reversed === span.flipped ? 1 : -1;

const countIn = (course: Course, pick: number): number => countOn(course.legAt(pick), pick);

function spanAfter(previous: Span | undefined, next: Omit<Span, 'previous' | 'offset'>): Span {
  const { from, course, reversed, flipped } = next;
  const count = previous
    ? previous.offset + signOf(previous) * countIn(previous.course, from - 1)
    : 0;
  const offset = count - signOf(next) * countIn(course, from - 1);
  return { previous, from, course, reversed, flipped, offset };
}

export const coursesOf = cachedBy(
  (stretch: Stretch): Map<string, Course> =>
    new Map(Object.entries(stretch.packs).map(([id, pack]) => [id, courseOf(pack, id, stretch)])),
);

type Spans = Map<string, Span>;

/** Cards that had the same span get the same next one, and so go on sharing a lane. */
function advance(spans: Spans, cardIds: string[], next: (span: Span | undefined) => Span): void {
  const made = new Map<Span | undefined, Span>();
  for (const cardId of cardIds) {
    const span = spans.get(cardId);
    if (!made.has(span)) made.set(span, next(span));
    spans.set(cardId, made.get(span)!);
  }
}

function beginStretch(spans: Spans, stretch: Stretch): void {
  const { from, packs, packIdByCard } = stretch;
  const joining = new Map<string, { cardIds: string[]; reversed: boolean }>();
  for (const packId in packs) {
    const reversed = spans.get(packs[packId].leadCardId)?.reversed ?? false;
    joining.set(packId, { cardIds: [], reversed });
  }
  for (const cardId in packIdByCard) joining.get(packIdByCard[cardId])!.cardIds.push(cardId);
  for (const [packId, { cardIds, reversed }] of joining) {
    const course = coursesOf(stretch).get(packId)!;
    advance(spans, cardIds, (span) => {
      const flipped = span !== undefined && span.flipped !== span.course.legAt(from - 1).flipped;
      return spanAfter(span, { from, course, reversed, flipped });
    });
  }
}

function applyReversal(spans: Spans, { kind, pick, cardIds }: Reversal): void {
  const known = cardIds.filter((id) => spans.has(id));
  advance(spans, known, (span) =>
    spanAfter(span, {
      from: pick,
      course: span!.course,
      reversed: span!.reversed !== (kind === 'reversal'),
      flipped: span!.flipped !== (kind === 'flip'),
    }),
  );
}

const laneEndingIn = cachedBy((last: Span): Lane => {
  const spans: Span[] = [];
  for (let span: Span | undefined = last; span; span = span.previous) spans.push(span);
  spans.reverse();
  const endOf = (index: number): number => (spans[index + 1]?.from ?? Infinity) - 1;

  // Drawing and Next ask for neighbouring picks, which are nearly always on one leg.
  let latest: Leg | undefined;
  function legAt(pick: number): Leg {
    if (latest && pick >= latest.from && pick <= latest.until) return latest;
    const index = indexAtPick(spans, pick);
    const span = spans[index];
    const leg = span.course.legAt(pick);
    return (latest = {
      ...leg,
      from: Math.max(leg.from, span.from),
      until: Math.min(leg.until, endOf(index)),
      sign: signOf(span) * leg.sign,
      offset: span.offset + signOf(span) * leg.offset,
      reversed: span.reversed !== leg.reversed,
      flipped: span.flipped !== leg.flipped,
    });
  }

  function* legsBetween(first: number, last: number): Iterable<Leg> {
    for (let index = indexAtPick(spans, first); spans[index]?.from <= last; index++) {
      const start = Math.max(first, spans[index].from);
      const end = Math.min(last, endOf(index));
      let seen: number | undefined;
      for (let pick = start; pick <= end && pick < Infinity;) {
        const leg = legAt(pick);
        yield { ...leg, from: pick, until: Math.min(leg.until, end) };
        pick = leg.until + 1;
        if (pick <= end && pick > (seen ??= spans[index].course.seenBy(start))) break;
      }
    }
  }

  return { legAt, legsBetween, countAt: (pick) => countOn(legAt(pick), pick) + 0 };
});

/** Each card's lane, by card id, from one pass over the history. */
export const lanesOf = cachedBy(({ stretches, marks }: WeaveHistory): Map<string, Lane> => {
  const reversals = marks.filter((mark) => mark.kind !== 'untwist').sort((a, b) => b.pick - a.pick);
  const spans: Spans = new Map();
  stretches.forEach((stretch, index) => {
    beginStretch(spans, stretch);
    const next = stretches[index + 1]?.from ?? Infinity;
    while (reversals[reversals.length - 1]?.pick < next) applyReversal(spans, reversals.pop()!);
  });
  return new Map([...spans].map(([cardId, span]) => [cardId, laneEndingIn(span)]));
});

/** The count at which each card has no twist: that of its latest untwist, if it has had one. */
export const zerosOf = cachedBy((marks: Mark[]): Record<string, number> => {
  const zeros: Record<string, number> = {};
  for (const mark of marks) if (mark.kind === 'untwist') Object.assign(zeros, mark.zeroByCard);
  return zeros;
});
