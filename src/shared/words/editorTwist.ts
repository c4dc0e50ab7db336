import { isRed, laneOfPack, steadyGap, type Forecast, type WeaveAhead } from '../weaving/forecast';
import { reversalsOf } from '../weaving/twistAhead';
import type { Pack } from '../weaving/types';
import { counted, turnsPhrase } from './counts';

export type Tone = 'danger' | 'caution' | 'planned' | 'quiet';

export const ALREADY_BALANCED = 'Already balanced';

const REVERSALS_NAMED = 3;

export function twistName(packName: string, quarters: number): string {
  return `${packName} twist, ${turnsPhrase(quarters)}`;
}

function reversalsPhrase(planned: WeaveAhead, packIndex: number): string {
  const lane = laneOfPack(planned, packIndex);
  const { lastPick } = planned.ahead;
  const coming = reversalsOf(lane, planned.ahead, REVERSALS_NAMED + 1);
  const inBand = coming.filter((pick) => pick <= lastPick);
  const ends = inBand.length < coming.length ? `the band ends at pick ${lastPick}` : '';
  if (inBand.length === 0) return ends ? `No reversal before ${ends}` : 'Needs no reversal';
  const gap = steadyGap(lane, coming[0]);
  if (gap) return `Reverses at pick ${coming[0]}, then every ${counted(gap, 'pick')}`;
  const picks = inBand.slice(0, REVERSALS_NAMED).join(', ');
  const more = inBand.length > REVERSALS_NAMED ? ' and so on' : ends && `; ${ends}`;
  return `Reverses at ${inBand.length === 1 ? 'pick' : 'picks'} ${picks}${more}`;
}

export function twistStatus(forecast: Forecast, packIndex: number): { tone: Tone; text: string } {
  const { state, net, peak, peakPick, overAt } = forecast.packs[packIndex];
  const gains = `Gains ${turnsPhrase(Math.abs(net))} each repeat`;
  const peaks = `peaks at ${turnsPhrase(peak)} on pick ${peakPick}`;
  switch (state) {
    case 'reverse':
      return { tone: 'danger', text: `Over the limit at pick ${overAt}` };
    case 'peaks':
      return {
        tone: 'caution',
        text: `Over the limit from pick ${overAt}; ${peaks}, then unwinds`,
      };
    case 'motif':
      return {
        tone: 'caution',
        text: `Over the limit from pick ${overAt}; the motif itself ${peaks}`,
      };
    case 'builds':
      return overAt === null
        ? {
            tone: 'quiet',
            text: `${gains}: the band ends at pick ${forecast.totalPicks}, before the limit`,
          }
        : { tone: 'caution', text: `${gains}: over the limit at pick ${overAt}` };
    case 'planned':
      return { tone: 'planned', text: reversalsPhrase(forecast.planned!, packIndex) };
    case 'swivels':
      return { tone: 'quiet', text: 'On swivels: its twist runs off' };
    case 'balanced':
      return { tone: 'quiet', text: ALREADY_BALANCED };
  }
}

/** In plain words, what the weaver will meet at the loom. */
export function loomForecast(forecast: Forecast, packIndex: number): string {
  const { limitTurns, totalPicks, planned } = forecast;
  const { state, net, peak, peakPick, overAt } = forecast.packs[packIndex];
  const gain = `${turnsPhrase(Math.abs(net))} ${net > 0 ? 'forward' : 'back'}`;
  const passes = `At pick ${overAt} the warp behind these cards passes your limit of ${limitTurns} turns`;
  const reaches = `${passes}, and on pick ${peakPick} it reaches ${turnsPhrase(peak)}.`;
  switch (state) {
    case 'swivels':
      return 'The swivels let the twist run off as you weave, so these cards keep turning freely.';
    case 'balanced':
      return `The twist never passes ${turnsPhrase(peak)} and is gone at the end of each repeat, so these cards keep turning freely.`;
    case 'planned':
      return `${reversalsPhrase(planned!, packIndex)}. At the loom, just follow the arrows.`;
    case 'peaks':
    case 'motif':
      return planned
        ? `${reaches} The motif itself is the cause: reversing sooner would break it. The twist never builds past that, and a longer warp takes it more easily.`
        : `${reaches} It unwinds only if the cards still turn that far.`;
    default:
      return overAt === null
        ? `Each repeat adds ${gain}, but the band ends at pick ${totalPicks}, before the twist passes your limit.`
        : `${passes}, and each repeat adds ${gain}, until they will not turn.`;
  }
}

export function footerHeading({ packs, passing, planned }: Forecast): { tone: Tone; text: string } {
  if (passing.length > 0) {
    const among = packs.length > 1 ? ` of ${packs.length}` : '';
    const verb = passing.length === 1 ? 'passes' : 'pass';
    const text = `${counted(passing.length, 'pack')}${among} ${verb} the limit`;
    return { tone: passing.some(isRed) ? 'danger' : 'caution', text };
  }
  return planned
    ? { tone: 'planned', text: 'Reverse for me is on' }
    : { tone: 'quiet', text: 'Twist after one repeat' };
}

/** With Reverse for me on, what is left over the limit is the motif's own peak. */
export function warpingWarning({ passing, planned }: Forecast): string {
  if (!planned) return `${flagSummary(passing.map(({ pack }) => pack))}. See why before you warp.`;
  const peak = turnsPhrase(Math.max(...passing.map((pack) => pack.peak)));
  return `Reverse for me is on. The motif itself peaks at ${peak}, then unwinds.`;
}

export function flagSummary(flagged: Pack[]): string {
  const who = flagged.length === 1 ? `${flagged[0].name} twists` : `${flagged.length} packs twist`;
  return `${who} past the limit`;
}
