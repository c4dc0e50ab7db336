import { weaveAhead } from '@/shared/weaving/forecast';
import { loomOf, type Loom, type PackState } from '@/shared/weaving/loom';
import { reverseCards, untwistCards } from '@/shared/weaving/marks';
import { setReverseForMe } from '@/shared/weaving/plan';
import { motifEffect, type MotifEffect } from '@/shared/weaving/reversalEffect';
import { isPendingReversal } from '@/shared/weaving/stretches';
import { nextTwoReversals, packOutlook } from '@/shared/weaving/twistAhead';
import type { ReverseForMe } from '@/shared/weaving/types';
import type { Reversal } from '@/shared/weaving/weaveTypes';
import { outlookPhrase } from '@/shared/words/loomTwistWords';
import { planHeightPhrase, planPicturePhrase } from '@/shared/words/planWords';
import type { AtLoom } from './useLoom';

// Each remedy is tried on a copy of the weave, so what it says beforehand is what will happen.

function outlookOn(loom: Loom, { pack }: PackState, { ahead }: AtLoom): string {
  const tried = loom.packs.find((each) => each.pack.id === pack.id)!;
  return outlookPhrase(packOutlook(tried, ahead));
}

export function tryReversal(
  atLoom: AtLoom,
  state: PackState,
  reversal: Reversal,
): { loom: Loom; effect: MotifEffect; twist: string } {
  const loom = loomOf(atLoom.band.design, reverseCards(atLoom.session, reversal).history);
  const effect = motifEffect(atLoom.loom, loom, reversal.pick);
  return { loom, effect, twist: outlookOn(loom, state, atLoom) };
}

export function tryUntwist(atLoom: AtLoom, state: PackState): string {
  const { band, session, ahead } = atLoom;
  const { history } = untwistCards(session, band, ahead.limitTurns, state.cardIds);
  return outlookOn(loomOf(band.design, history), state, atLoom);
}

export interface TriedPlan {
  loom: Loom;
  reversals: number[];
  effect: string;
  twist: string;
  /** Reversals by hand that were still to come. */
  replaces: number;
}

export function tryPlan(atLoom: AtLoom, state: PackState, chosen: ReverseForMe): TriedPlan {
  const { band, session, ahead } = atLoom;
  const project = { band, session, limitTurns: ahead.limitTurns };
  const { loom, plan } = weaveAhead(project, setReverseForMe(band.design, chosen));
  const pending = session.history.marks.filter((mark) => isPendingReversal(mark, ahead.pick));
  return {
    loom,
    reversals: plan ? nextTwoReversals(loom, ahead) : [],
    effect: planPicturePhrase(plan),
    twist: plan ? planHeightPhrase(loom, ahead) : outlookOn(loom, state, atLoom),
    replaces: plan ? pending.length : 0,
  };
}
