import type { Loom } from '../weaving/loom';
import type { Ahead } from '../weaving/loomTwist';
import { runningTurns } from '../weaving/turns';
import { isOverLimit } from '../weaving/twist';
import { highestOnceSettled, highestOnLoom } from '../weaving/twistAhead';
import type { Plan } from '../weaving/weaveTypes';
import { turnsPhrase } from './counts';

/** What Reverse for me, or switching it off, does to the picture. */
export function planPicturePhrase(plan: Plan | null): string {
  if (!plan) return 'The chart is woven as written.';
  return plan.swing
    ? 'Mirrors the motif at each reversal, and never breaks it.'
    : 'Colours unchanged.';
}

/** How high it lets twist go from here, and where it leaves it in the long run. */
export function planHeightPhrase(
  loom: Loom,
  { pick, limitTurns }: Ahead,
  soon = highestOnLoom(loom, pick, Infinity),
): string {
  const settled = highestOnceSettled(loom);
  if (!soon || !settled) return 'Every pack is on swivels.';
  const { pack, quarters } = settled;
  const unwinds = soon.quarters > quarters && isOverLimit(soon.quarters, limitTurns);
  const first = unwinds
    ? `${soon.pack.name} unwinds from ${turnsPhrase(soon.quarters)}, and then `
    : '';
  if (!isOverLimit(quarters, limitTurns)) {
    const most = unwinds ? quarters : soon.quarters;
    return `${first ? `${first}no` : 'No'} pack goes past ${turnsPhrase(most)}.`;
  }
  const { lowest, highest } = runningTurns(pack);
  const cause =
    Math.max(highest, -lowest) >= quarters
      ? 'The motif itself is the cause.'
      : 'Only combing it out brings that down.';
  return `${first}${pack.name} peaks at ${turnsPhrase(quarters)}. ${cause}`;
}
