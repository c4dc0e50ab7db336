import { borderCourse } from './borderCourse';
import { courseOfOne, plainLeg, type Course } from './legs';
import { cachedBy } from './lists';
import { isOneColour } from './stitches';
import { planSwing, type StandingPack } from './swing';
import { swingCourse } from './swingCourse';
import { runningTurns } from './turns';
import { QUARTERS_PER_TURN } from './twist';
import type { Design, ReverseForMe } from './types';
import type { BorderPlan, Bounds, Plan, Sign, Stretch, Swing } from './weaveTypes';

export function setReverseForMe(design: Design, reverseForMe: ReverseForMe): Design {
  return design.reverseForMe === reverseForMe ? design : { ...design, reverseForMe };
}

/** The packs whose cards are each of one colour. */
export const borderPackIds = cachedBy((design: Design): Set<string> => {
  const borders = new Set(design.packs.map(({ id }) => id));
  for (const card of design.cards) if (!isOneColour(card)) borders.delete(card.packId);
  return borders;
});

const swivelPackIds = ({ packs }: Design): string[] =>
  packs.filter(({ onSwivels }) => onSwivels).map(({ id }) => id);

/** Cards too far apart in twist to fit the limit together swing a turn about their middle. */
function roomFor(twist: Bounds, edge: number): Bounds {
  const [low, high] = [-edge - twist.low, edge - twist.high];
  if (low < high) return { low, high };
  const middle = Math.floor((low + high) / 2);
  return { low: middle - QUARTERS_PER_TURN, high: middle + QUARTERS_PER_TURN };
}

/** How the loom stands when a plan is made. A pack's sign is the way that it is turning. */
export interface Standing extends Pick<Swing, 'start' | 'direction'> {
  packs: (StandingPack & { sign: Sign })[];
}

export function makePlan(design: Design, limitTurns: number, standing: Standing): Plan | null {
  if (design.reverseForMe === 'off') return null;
  const edge = limitTurns * QUARTERS_PER_TURN;
  const borderIds = borderPackIds(design);
  const borders: Record<string, BorderPlan> = {};
  for (const { pack, twist, sign } of standing.packs) {
    if (!borderIds.has(pack.id)) continue;
    borders[pack.id] = { sign, room: pack.onSwivels ? null : roomFor(twist, edge) };
  }
  const pattern = standing.packs.filter(({ pack }) => !borderIds.has(pack.id));
  return {
    limitTurns,
    way: design.reverseForMe,
    swivelPackIds: swivelPackIds(design),
    borders,
    swing: planSwing(pattern, standing, edge),
  };
}

/** Whether Reverse for me is still set as it was for this plan, or still off. */
export function planIsAsAsked(plan: Plan | null, design: Design, limitTurns: number): boolean {
  if (!plan) return design.reverseForMe === 'off';
  return plan.way === design.reverseForMe && plan.limitTurns === limitTurns;
}

/** Whether the same packs are borders, and the same ones on swivels. */
export function planFitsPacks(plan: Plan, design: Design): boolean {
  const borders = borderPackIds(design);
  return (
    design.packs.every(({ id }) => borders.has(id) === id in plan.borders) &&
    plan.swivelPackIds.join() === swivelPackIds(design).join()
  );
}

/** How a pack turns through a stretch, before any reversal by hand. */
export function courseOf(
  pack: { turns: string },
  packId: string,
  { from, position, plan }: Pick<Stretch, 'from' | 'position' | 'plan'>,
): Course {
  const written = plainLeg(runningTurns(pack), from, position);
  const border = plan?.borders[packId];
  if (border) return borderCourse(written, border, plan.way === 'flipping');
  return plan?.swing ? swingCourse(written, plan.swing) : courseOfOne(written);
}
