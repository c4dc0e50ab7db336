import type { ReactElement } from 'react';
import { EntrySheet } from '@/components/ui/EntrySheet';
import { readNumber } from '@/shared/input/numbers';
import { LIMITS } from '@/shared/weaving/limits';
import { firstPickOfCurrentTurning } from '@/shared/weaving/stretches';
import type { WeaveSession } from '@/shared/weaving/types';

interface Props {
  session: WeaveSession;
  onJump: (pick: number) => void;
}

export function JumpSheet({ session, onJump }: Props): ReactElement {
  const max = session.totalPicks ?? LIMITS.openEndedPick.max;
  const editedAt = firstPickOfCurrentTurning(session.history);
  const oldTurns =
    editedAt > 1
      ? ` The turning was edited at pick ${editedAt}: going back before that forgets the old turns from there on.`
      : '';
  return (
    <EntrySheet
      title="Jump to pick"
      label="Pick number"
      hint={`You are on pick ${session.currentPick}.${oldTurns}`}
      inputMode="numeric"
      initial=""
      read={(typed) => readNumber(typed, { min: 1, max, whole: true })}
      confirm="Go"
      onConfirm={onJump}
    />
  );
}
