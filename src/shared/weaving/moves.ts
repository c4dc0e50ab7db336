import { patternChangeOf } from './patternChange';
import { placeOf } from './session';
import type { Band } from './types';
import type { WeaveSession } from './weaveTypes';

/**
 * The weave to store after a move. Until the weaver goes past the pick on which the band was edited,
 * nothing has been woven to that edit, so the way back from it is kept.
 */
export function afterMove(
  stored: WeaveSession,
  resumed: WeaveSession,
  moved: WeaveSession,
  band: Band,
): WeaveSession {
  const { lastWoven, totalPicks } = stored;
  if (!lastWoven || !patternChangeOf(stored, band)) return moved;
  const earlier = lastWoven.beforeEdit;
  const pick = earlier && resumed.history === stored.history ? earlier.pick : placeOf(resumed);
  if (moved.currentPick > pick) return moved;
  if (pick === earlier?.pick) return { ...moved, totalPicks, lastWoven };
  const beforeEdit = { pick, history: earlier?.history ?? stored.history };
  return { ...moved, totalPicks, lastWoven: { ...lastWoven, beforeEdit } };
}
