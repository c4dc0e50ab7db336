import type { BalancePlan, TwistChange } from '../weaving/balance';
import { LIMITS } from '../weaving/limits';
import type { PackTwist } from '../weaving/twist';
import type { Pack } from '../weaving/types';
import { counted, fullTurns, turnsPhrase } from './counts';

export type Tone = 'danger' | 'caution' | 'quiet';

export const ALREADY_BALANCED = 'Already balanced';

const endsFirst = ({ firstPickOver }: PackTwist, total: number | null): boolean =>
  total !== null && total < firstPickOver!;

export function twistName(packName: string, quarters: number): string {
  return `${packName} twist, ${turnsPhrase(quarters)}`;
}

export function twistStatus(twist: PackTwist, total: number | null): { tone: Tone; text: string } {
  const { state, net, peak, peakPick, firstPickOver } = twist;
  const gains = `Gains ${turnsPhrase(Math.abs(net))} each repeat`;
  switch (state) {
    case 'reverse':
      return { tone: 'danger', text: `Over the limit at pick ${firstPickOver}` };
    case 'peaks':
      return {
        tone: 'caution',
        text: `Peaks at ${turnsPhrase(peak)} on pick ${peakPick}, then unwinds`,
      };
    case 'builds':
      return endsFirst(twist, total)
        ? { tone: 'quiet', text: `${gains}: the band ends before the limit` }
        : { tone: 'caution', text: `${gains}: over the limit at pick ${firstPickOver}` };
    case 'swivels':
      return { tone: 'quiet', text: 'On swivels: its twist runs off' };
    case 'balanced':
      return { tone: 'quiet', text: ALREADY_BALANCED };
  }
}

/** One plain sentence on what the weaver will meet at the loom. */
export function loomForecast(twist: PackTwist, limit: number, total: number | null): string {
  const { state, net, peak, peakPick, firstPickOver } = twist;
  const gain = `${turnsPhrase(Math.abs(net))} ${net > 0 ? 'forward' : 'back'}`;
  switch (state) {
    case 'swivels':
      return 'The swivels let the twist run off as you weave, so these cards keep turning freely.';
    case 'balanced':
      return `The twist never passes ${turnsPhrase(peak)} and is gone at the end of each repeat, so these cards keep turning freely.`;
    case 'peaks':
      return `These cards will feel tight around pick ${peakPick}, at ${turnsPhrase(peak)}, but the pattern unwinds them by the end of each repeat.`;
    default:
      return state === 'builds' && endsFirst(twist, total)
        ? `Each repeat adds ${gain}, but the band ends at pick ${total}, before the twist passes your limit.`
        : `At pick ${firstPickOver} the warp behind these cards passes your limit of ${limit} turns, and each repeat adds ${gain}, until they will not turn.`;
  }
}

export function flagSummary(flagged: Pack[]): string {
  const who = flagged.length === 1 ? `${flagged[0].name} twists` : `${flagged.length} packs twist`;
  return `${who} past the limit`;
}

export function tooLong({ needs }: BalancePlan, otherChoiceFits = false): string {
  const instead = otherChoiceFits
    ? 'Fewest picks does fit.'
    : 'Reverse at the loom instead: tap a pack’s twist while you weave.';
  return `Needs ${needs} picks; a repeat holds ${LIMITS.picks.max}. ${instead}`;
}

export function balancedHeadline(added: number, who: string): string {
  return `Added ${counted(added, 'pick')}. ${who} is back at 0.`;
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
