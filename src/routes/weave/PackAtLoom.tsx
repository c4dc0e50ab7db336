import { useState, type ReactElement } from 'react';
import { LoomPackSheet } from '@/components/loom/LoomPackSheet';
import { ReversalSheet } from '@/components/loom/ReversalSheet';
import { editDesign } from '@/shared/store/editActions';
import { changeWeave, type WeaveChange } from '@/shared/store/weaveActions';
import { loomOf, type Loom, type PackStep } from '@/shared/weaving/loom';
import {
  firstPickOfNextRepeat,
  removeMark,
  reversePack,
  untwistPack,
} from '@/shared/weaving/marks';
import { setOnSwivels } from '@/shared/weaving/packEdits';
import { turnAt } from '@/shared/weaving/turns';
import type { Band, WeaveSession } from '@/shared/weaving/types';
import { markPhrase } from '@/shared/words/loomWords';
import { useAppDispatch } from '../storeHooks';

interface Props {
  band: Band;
  session: WeaveSession;
  loom: Loom;
  step: PackStep;
  onDone: () => void;
}

/** What a weaver can do about one pack's twist without leaving the loom. */
export function PackAtLoom({ band, session, loom, step, onDone }: Props): ReactElement {
  const { design } = band;
  const { pack, cards } = step;
  const dispatch = useAppDispatch();
  const [reverseFrom, setReverseFrom] = useState<number | null>(null);
  const finishWith = (change: WeaveChange): void => {
    dispatch(changeWeave(band.id, change));
    onDone();
  };

  if (reverseFrom !== null) {
    const reverse = (old: WeaveSession): WeaveSession =>
      reversePack(old, design, pack.id, reverseFrom);
    const { cloth } = loomOf(design, reverse(session).history);
    return (
      <ReversalSheet
        packName={pack.name}
        from={reverseFrom}
        turn={turnAt(cloth.counters[cards[0] - 1], reverseFrom)}
        asItIs={loom.cloth}
        reversed={cloth}
        onApply={() => finishWith(reverse)}
        onCancel={() => setReverseFrom(null)}
      />
    );
  }

  const nextRepeat = firstPickOfNextRepeat(design, session.currentPick);
  const bandGoesOn = nextRepeat <= (session.totalPicks ?? Infinity);
  return (
    <LoomPackSheet
      step={step}
      marks={session.history.marks.map((mark) => markPhrase(mark, design))}
      onReverseNow={() => setReverseFrom(session.currentPick)}
      onReverseLater={bandGoesOn ? () => setReverseFrom(nextRepeat) : undefined}
      onUntwist={() => finishWith((old) => untwistPack(old, design, pack.id))}
      onSwivels={(on) => dispatch(editDesign(band.id, (old) => setOnSwivels(old, pack.id, on)))}
      onRemoveMark={(index) => dispatch(changeWeave(band.id, (old) => removeMark(old, index)))}
    />
  );
}
