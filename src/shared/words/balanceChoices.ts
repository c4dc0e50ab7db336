import {
  balanceInFewestPicks,
  balanceKeepingPattern,
  balancePack,
  onlyBordersNeedBalance,
  packsToBalance,
  packsTwistedByBalancing,
  type BalancePlan,
} from '../weaving/balance';
import { weaveAhead, type Project, type WeaveAhead } from '../weaving/forecast';
import { setReverseForMe } from '../weaving/plan';
import { runningTurns } from '../weaving/turns';
import type { Pack } from '../weaving/types';
import { heightOf, tooLong, type Height } from './balanceWords';
import { counted } from './counts';
import { ALREADY_BALANCED } from './editorTwist';
import { planPicturePhrase } from './planWords';

// Each choice is tried on a copy, so what it says beforehand is what will happen.

const MAY_BREAK = 'May break the motif.';

export interface BalanceChoice {
  title: string;
  /** The picks that it adds, and what it does to the picture. */
  detail: string;
  height: Height;
  weave: WeaveAhead;
  /** Absent for Reverse for me. */
  balance?: BalancePlan;
  /** Why it cannot be applied. */
  refusal?: string;
}

export function planChoice(project: Project): BalanceChoice {
  const { design } = project.band;
  const on = design.reverseForMe !== 'off';
  const weave = weaveAhead(project, on ? design : setReverseForMe(design, 'turning'));
  const detail = `${on ? 'It is on.' : 'Adds no picks.'} ${planPicturePhrase(weave.plan)}`;
  return { title: 'Reverse for me', detail, height: heightOf(weave), weave };
}

/** Reverse for me, then the two ways to balance, which take its place if it is on. */
export function balanceChoices(project: Project): BalanceChoice[] {
  const design = setReverseForMe(project.band.design, 'off');
  const replaces = design === project.band.design ? '' : ' Switches Reverse for me off.';
  const needed = packsToBalance(design).length > 0;
  const fewest = balanceInFewestPicks(design);
  const choice = (title: string, balance: BalancePlan, picture: string): BalanceChoice => {
    const weave = weaveAhead(project, needed ? balance.design : design);
    const tried = { title, balance, weave, height: heightOf(weave) };
    if (!needed) {
      const refusal = 'Every pack already ends the repeat at 0, so more picks cannot help.';
      return { ...tried, detail: `${ALREADY_BALANCED}.`, refusal };
    }
    return {
      ...tried,
      detail: `Adds ${counted(balance.added, 'pick')}. ${picture}${replaces}`,
      refusal: balance.fits ? undefined : tooLong(balance, fewest.fits),
    };
  };
  const kept = onlyBordersNeedBalance(design) ? 'Colours unchanged.' : 'Mirrors the motif.';
  return [
    planChoice(project),
    choice('Keep the pattern', balanceKeepingPattern(design), kept),
    choice('Fewest picks', fewest, MAY_BREAK),
  ];
}

/** What Balance on one pack would do, its harm to the others first. */
export function packBalanceWords(
  project: Project,
  pack: Pack,
): { harm?: string; detail: string; height?: Height } {
  const { design } = project.band;
  const { net } = runningTurns(pack);
  if (net === 0) return { detail: ALREADY_BALANCED };
  const balance = balancePack(design, pack.id);
  if (!balance.fits) return { detail: tooLong(balance) };
  const twisted = packsTwistedByBalancing(design, pack);
  return {
    harm: twisted > 0 ? `Balance would twist ${counted(twisted, 'other pack')}.` : undefined,
    detail: `Adds ${counted(balance.added, `${net > 0 ? 'back' : 'forward'} pick`)}. ${MAY_BREAK}`,
    height: heightOf(weaveAhead(project, balance.design)),
  };
}
