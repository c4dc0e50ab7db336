import { useState, type ReactElement } from 'react';
import { LoomPackSheet, type Remedy } from '@/components/loom/LoomPackSheet';
import type { Marks } from '@/components/loom/MarkList';
import { PlanSheet } from '@/components/loom/PlanSheet';
import { ReversalSheet } from '@/components/loom/ReversalSheet';
import { changeWeave, changeWeaveUndoably, switchAtLoom } from '@/shared/store/weaveActions';
import { cardStepsAt, type PackState } from '@/shared/weaving/loom';
import { reversalAt, reverseCards, untwistCards } from '@/shared/weaving/marks';
import { setOnSwivels } from '@/shared/weaving/packEdits';
import { borderPackIds, setReverseForMe } from '@/shared/weaving/plan';
import { firstPickOfNextRepeat } from '@/shared/weaving/rows';
import type { ReverseForMe } from '@/shared/weaving/types';
import type { Reversal } from '@/shared/weaving/weaveTypes';
import { counted } from '@/shared/words/counts';
import { EFFECT_WORDS } from '@/shared/words/loomTwistWords';
import { markPhrase } from '@/shared/words/loomWords';
import { useAppDispatch } from '../storeHooks';
import { tryPlan, tryReversal, tryUntwist } from './remedies';
import type { AtLoom } from './useLoom';

interface Props {
  atLoom: AtLoom;
  state: PackState;
  marks: Marks;
  onDone: () => void;
}

/** What a weaver can do about one pack's twist without leaving the loom. */
export function PackAtLoom({ atLoom, state, marks, onDone }: Props): ReactElement {
  const { band, session, ahead } = atLoom;
  const { pack, cardIds, cardNumbers } = state;
  const { reverseForMe } = band.design;
  const dispatch = useAppDispatch();
  const [trying, setTrying] = useState<Reversal | ReverseForMe | null>(null);
  const cancel = (): void => setTrying(null);

  if (typeof trying === 'string') {
    const { loom, reversals, effect, twist, replaces } = tryPlan(atLoom, state, trying);
    const replacing =
      replaces > 0 ? ` It replaces ${counted(replaces, 'reversal')} set by hand.` : '';
    return (
      <PlanSheet
        was={reverseForMe}
        chosen={trying}
        hasBorders={borderPackIds(band.design).size > 0}
        summary={`From pick ${ahead.pick}. ${effect} ${twist}${replacing}`}
        cloth={loom.cloth}
        pick={ahead.pick}
        reversals={reversals}
        onChoose={setTrying}
        onApply={() => {
          onDone();
          dispatch(switchAtLoom(band.id, (old) => setReverseForMe(old, trying)));
        }}
        onCancel={cancel}
      />
    );
  }

  if (trying) {
    const { loom, effect, twist } = tryReversal(atLoom, state, trying);
    return (
      <ReversalSheet
        packName={pack.name}
        reversal={trying}
        turn={cardStepsAt(loom, trying.pick)[cardNumbers[0] - 1].turn}
        effect={effect}
        twist={twist}
        asItIs={atLoom.loom.cloth}
        reversed={loom.cloth}
        onApply={() => {
          onDone();
          dispatch(changeWeave(band.id, (old) => reverseCards(old, trying)));
        }}
        onCancel={cancel}
      />
    );
  }

  const byHand = (title: string, kind: Reversal['kind'], pick: number): Remedy => {
    const done = reversalAt(session.history, cardIds, pick);
    if (done) return { title, effect: 'Already set:', twist: `${markPhrase(done, band.design)}.` };
    const reversal = { kind, pick, cardIds };
    const { effect, twist } = tryReversal(atLoom, state, reversal);
    return {
      title,
      effect: `${pick > ahead.pick ? `At pick ${pick}. ` : ''}${EFFECT_WORDS[effect]}`,
      twist,
      look: effect === 'breaks' ? 'caution' : undefined,
      onPress: () => setTrying(reversal),
    };
  };

  const planned = reverseForMe !== 'off';
  const way = planned ? reverseForMe : 'turning';
  const plan = tryPlan(atLoom, state, way);
  const nextRepeat = firstPickOfNextRepeat(session.history, ahead.pick);
  const remedies: (Remedy | false)[] = [
    {
      title: 'Reverse for me',
      effect: planned ? `It is on; tap to change it. ${plan.effect}` : plan.effect,
      twist: plan.twist,
      look: planned ? undefined : 'first',
      onPress: () => setTrying(way),
    },
    !planned && byHand('Reverse now', 'reversal', ahead.pick),
    !planned &&
      nextRepeat <= ahead.lastPick &&
      byHand('Reverse at next repeat', 'reversal', nextRepeat),
    !planned && byHand('Flip the cards', 'flip', ahead.pick),
    {
      title: 'I untwisted it',
      effect: 'Counts from 0, with the cards where they are.',
      twist: tryUntwist(atLoom, state),
      onPress() {
        onDone();
        dispatch(
          changeWeaveUndoably(
            band.id,
            (old, latest, limitTurns) => untwistCards(old, latest, limitTurns, cardIds),
            `${pack.name} counts from 0.`,
          ),
        );
      },
    },
  ];
  return (
    <LoomPackSheet
      state={state}
      remedies={remedies.filter((remedy) => remedy !== false)}
      onSwivels={(on) => dispatch(switchAtLoom(band.id, (old) => setOnSwivels(old, pack.id, on)))}
      {...marks}
    />
  );
}
