import type { LoomNote } from '@/components/loom/LoomNotes';
import {
  changeWeave,
  changeWeaveUndoably,
  keepChangeSinceWoven,
  undoChangeSinceWoven,
} from '@/shared/store/weaveActions';
import { patternChangeOf } from '@/shared/weaving/patternChange';
import { turnAfresh, weaveAnotherRepeat } from '@/shared/weaving/session';
import { olderPicksFrom } from '@/shared/weaving/stretches';
import { changePhrase, olderPicksPhrase } from '@/shared/words/changeWords';
import { useAppDispatch } from '../storeHooks';
import type { AtLoom } from './useLoom';

export function useLoomNotes(
  { band, stored, session, ahead }: AtLoom,
  onFinish: () => void,
): LoomNote[] {
  const dispatch = useAppDispatch();
  const { pick, lastPick } = ahead;
  const notes: LoomNote[] = [];
  const change = patternChangeOf(stored, band);
  const clamped = session.currentPick > pick ? `You were on pick ${session.currentPick}. ` : '';

  if (change) {
    const undo = {
      title: 'Undo the change',
      onPress: () => dispatch(undoChangeSinceWoven(band.id)),
    };
    const keep = {
      title: 'Keep it',
      onPress: () => dispatch(keepChangeSinceWoven(band.id)),
    };
    notes.push({
      headline: 'Pattern changed since last session',
      detail: clamped + (change === 'unknown' ? '' : changePhrase(change)),
      caution: true,
      actions: change === 'unknown' ? [keep] : [undo, keep],
    });
  }
  const older = olderPicksFrom(session.history, pick);
  if (older) {
    const done = `The new turning applies from pick ${pick}.`;
    notes.push({
      headline: olderPicksPhrase(older, pick),
      actions: [
        {
          title: 'Use the new turning from here',
          onPress: () => dispatch(changeWeaveUndoably(band.id, turnAfresh, done)),
        },
      ],
    });
  }
  if (pick === lastPick) {
    notes.push({
      headline: 'This is the last pick',
      detail: change ? '' : clamped,
      actions: [
        {
          title: 'Weave another repeat',
          onPress: () => dispatch(changeWeave(band.id, weaveAnotherRepeat)),
        },
        { title: 'Finish', onPress: onFinish },
      ],
    });
  }
  return notes;
}
