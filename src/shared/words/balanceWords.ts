import type { BalancePlan, TwistChange } from '../weaving/balance';
import type { WeaveAhead } from '../weaving/forecast';
import { LIMITS } from '../weaving/limits';
import { isOverLimit } from '../weaving/twist';
import { highestOnLoom } from '../weaving/twistAhead';
import { counted, fullTurns, turnsPhrase } from './counts';
import { planHeightPhrase, planPicturePhrase } from './planWords';

/** How high a choice lets the twist go. */
export interface Height {
  text: string;
  over: boolean;
}

export function heightOf({ loom, plan, ahead }: WeaveAhead): Height {
  // Counting from before pick 1 takes the first repeat in one step.
  const highest = highestOnLoom(loom, ahead.pick === 1 ? 0 : ahead.pick, Infinity);
  const over = highest !== null && isOverLimit(highest.quarters, ahead.limitTurns);
  if (plan || !highest) return { text: planHeightPhrase(loom, ahead, highest), over };
  const { pack, quarters } = highest;
  if (quarters === Infinity) return { text: `${pack.name} keeps building.`, over };
  const turns = turnsPhrase(quarters);
  return {
    text: over ? `${pack.name} reaches ${turns}, over the limit.` : `No pack goes past ${turns}.`,
    over,
  };
}

/** Empty unless the band is on the loom. It ends in a space, as it goes before other words. */
export function startPhrase({ ahead }: WeaveAhead): string {
  return ahead.pick > 1 ? `Starts from pick ${ahead.pick}, where you are on the loom. ` : '';
}

export function tooLong({ needs }: BalancePlan, fewestFits = false): string {
  const instead = fewestFits ? 'Fewest picks does fit.' : 'Reverse for me adds no picks.';
  return `Needs ${needs} picks; a repeat holds ${LIMITS.picks.max}. ${instead}`;
}

/** A pack that passes the limit on the way has not simply come "back". */
export function balancedHeadline(added: number, who: string, over: boolean): string {
  return `Added ${counted(added, 'pick')}. ${who} ${over ? 'ends the repeat' : 'is back'} at 0.`;
}

export function sideEffects(others: TwistChange[]): string {
  if (others.length === 0) return '';
  const worse = others.filter((change) => change.worse);
  const verb = worse.length === 1 ? 'is' : 'are';
  const degree = worse.every(({ before }) => before === 0) ? 'twisted' : 'more twisted';
  const lead =
    worse.length > 0
      ? `${counted(worse.length, 'other pack')} ${verb} now ${degree}.`
      : 'Also changed:';
  const changes = others.map(
    ({ pack, before, after }) => `${pack.name} from ${fullTurns(before)} to ${fullTurns(after)}`,
  );
  return `${lead} ${changes.join(', ')}.`;
}

/** Where Reverse for me starts, what it does to the picture and how high the twist goes. */
export function planSummary(weave: WeaveAhead): string {
  return `${startPhrase(weave)}${planPicturePhrase(weave.plan)} ${heightOf(weave).text}`;
}
