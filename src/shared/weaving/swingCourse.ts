import type { Course, Leg } from './legs';
import { runningBackwards } from './turns';
import type { Sign, Swing } from './weaveTypes';

interface Pass {
  from: number;
  until: number;
  direction: Sign;
  /** The position before its first pick. */
  position: number;
}

/** The pass up or down the chart that a pick is in, for a swing that began on pick `began`. */
export function passAt(swing: Swing, began: number, pick: number): Pass {
  const { start, direction, firstTurn, low, high } = swing;
  const second = began + Math.abs(firstTurn - start);
  if (pick < second) return { from: began, until: second - 1, direction, position: start };

  const back = -direction as Sign;
  const third = second + Math.abs(firstTurn - (direction > 0 ? low : high));
  if (pick < third) return { from: second, until: third - 1, direction: back, position: firstTurn };

  const picks = high - low;
  const passes = Math.floor((pick - third) / picks);
  const from = third + passes * picks;
  const now = passes % 2 === 0 ? direction : back;
  return { from, until: from + picks - 1, direction: now, position: now > 0 ? low : high };
}

/** A pattern pack's count depends on its position alone, so the motif cannot come apart. */
export function swingCourse(written: Leg, swing: Swing): Course {
  const offset = -written.turns.countAt(swing.start);
  const legAt = (pick: number): Leg => {
    const { from, until, direction, position } = passAt(swing, written.from, pick);
    const backwards = direction < 0;
    const turns = backwards ? runningBackwards(written.turns) : written.turns;
    const shift = direction * position - from + 1;
    return { ...written, from, until, turns, shift, offset, backwards, planned: true };
  };
  const afterLeg = (pick: number): number => legAt(pick).until + 1;
  return { legAt, seenBy: (pick) => afterLeg(afterLeg(afterLeg(pick))) };
}
