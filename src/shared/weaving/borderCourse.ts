import { countOn, courseOfOne, firstPickOutside, type Course, type Leg } from './legs';
import { indexAtPick, modulo } from './lists';
import type { BorderPlan, Bounds } from './weaveTypes';

/** The pick that would take the count out of its room, or further out. */
function nextReversal(leg: Leg, { low, high }: Bounds): number {
  let pick = leg.from;
  let count = countOn(leg, pick - 1);
  // If a whole repeat heads back with every turn, so do all the later ones.
  for (; (count < low || count > high) && pick < leg.from + leg.turns.picks; pick++) {
    const next = countOn(leg, pick);
    if (next > count === count > high) return pick;
    count = next;
  }
  return firstPickOutside(leg, pick, { low: Math.min(low, count), high: Math.max(high, count) });
}

function withSign(leg: Leg, sign: number, from: number): Leg {
  const offset = countOn(leg, from - 1) - sign * leg.turns.countAt(from - 1 + leg.shift);
  return { ...leg, from, sign, offset };
}

/**
 * A border follows its own turning and reverses whenever it runs out of room. Legs are found as
 * they are asked for. Once one begins on the same row and count as an earlier one, they go round.
 */
export function borderCourse(written: Leg, { sign, room }: BorderPlan, flips: boolean): Course {
  const first = { ...withSign(written, sign, written.from), reversed: sign < 0 };
  if (!room) return courseOfOne(first);

  const ended = (leg: Leg): Leg => ({ ...leg, planned: true, until: nextReversal(leg, room) - 1 });
  const legs = [ended(first)];
  const begunAt = new Map<string, number>();
  let cycle: { from: number; picks: number } | undefined;

  function extendTo(pick: number): void {
    for (let last = legs[legs.length - 1]; !cycle && last.until < pick;) {
      const from = last.until + 1;
      const state = `${modulo(from, last.turns.picks)} ${countOn(last, last.until)}`;
      const earlier = begunAt.get(state);
      if (earlier !== undefined) cycle = { from: earlier, picks: from - earlier };
      else {
        begunAt.set(state, from);
        const change = flips ? { flipped: !last.flipped } : { reversed: !last.reversed };
        legs.push((last = ended({ ...withSign(last, -last.sign, from), ...change })));
      }
    }
  }

  return {
    legAt(pick) {
      extendTo(pick);
      const rounds = cycle ? Math.floor((pick - cycle.from) / cycle.picks) : 0;
      if (!cycle || rounds <= 0) return legs[indexAtPick(legs, pick)];
      const skipped = rounds * cycle.picks;
      const leg = legs[indexAtPick(legs, pick - skipped)];
      const { from, until, shift } = leg;
      return { ...leg, from: from + skipped, until: until + skipped, shift: shift - skipped };
    },
    seenBy(pick) {
      extendTo(Infinity);
      return cycle ? Math.max(pick, cycle.from) + cycle.picks : Infinity;
    },
  };
}
