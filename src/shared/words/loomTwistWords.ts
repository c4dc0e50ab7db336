import type { PackState } from '../weaving/loom';
import type { TwistAlert } from '../weaving/loomTwist';
import type { MotifEffect } from '../weaving/reversalEffect';
import type { PackOutlook } from '../weaving/twistAhead';
import { cardsPhrase, counted, turnsPhrase } from './counts';

export function alertCaption(alert: TwistAlert): string {
  switch (alert.kind) {
    case 'countdown':
      return `Over the limit in ${counted(alert.picks, 'pick')}`;
    case 'turnsBack':
      return `Turns back at pick ${alert.pick}`;
    case 'building':
      return 'Keeps building';
    case 'staying':
      return 'Stays over the limit';
    case 'unwinding':
      return `Unwinding, under the limit in ${counted(alert.picks, 'pick')}`;
  }
}

export function alertAdvice(alert: TwistAlert | null): string {
  if (!alert) return 'Nothing to do yet. Follow the arrow.';
  const advice = {
    countdown: 'These cards will soon be hard to turn.',
    turnsBack: 'Follow the arrow: the turns ahead take the twist out.',
    unwinding: 'Follow the arrow, and do not reverse again.',
    building: 'Each repeat adds more, until the cards will not turn.',
    staying: 'No turning takes this twist out. Comb it out if the cards are stiff.',
  };
  return `${alertCaption(alert)}. ${advice[alert.kind]}`;
}

/** Who does something, and the verb to go with them: "Border reverses", "3 packs reverse". */
function doing(packs: PackState[], verb: string): string {
  if (packs.length === 1) return `${packs[0].pack.name} ${verb}s`;
  const pattern = packs.every(({ turnRound }) => turnRound?.by === 'pattern');
  return pattern ? `The pattern ${verb}s` : `${packs.length} packs ${verb}`;
}

/** The soonest reversal, which may be on this very pick. */
export function reversalNews(
  packs: PackState[],
  pick: number,
): { now: boolean; text: string } | null {
  const soonest = Math.min(...packs.map(({ turnRound }) => turnRound?.pick ?? Infinity));
  if (soonest === Infinity) return null;
  const due = packs.filter(({ turnRound }) => turnRound?.pick === soonest);
  const flipping = due.filter(({ turnRound }) => turnRound!.by === 'flip');
  const what = flipping.length > 0 ? doing(flipping, 'flip') : doing(due, 'reverse');
  const now = soonest === pick;
  return {
    now,
    text: now ? `${what} on this pick` : `${what} in ${counted(soonest - pick, 'pick')}`,
  };
}

export function standingWord({ reversed, flipped }: PackState): string {
  return [reversed && 'reversed', flipped && 'flipped'].filter(Boolean).join(' and ');
}

/** "Now reversed: Border", with its cards and without. Empty if every pack turns as the chart says. */
export function standingNews(packs: PackState[]): string[] {
  const turned = packs.filter(standingWord);
  if (turned.length === 0) return [];
  const words = new Set(turned.map(standingWord));
  const now = `Now ${words.size > 1 ? 'reversed or flipped' : [...words][0]}`;
  const cardNumbers = turned.flatMap((state) => state.cardNumbers).sort((a, b) => a - b);
  const who = turned.length === 1 ? turned[0].pack.name : counted(turned.length, 'pack');
  return [`${now}: ${who}, ${cardsPhrase(cardNumbers).toLowerCase()}`, `${now}: ${who}`];
}

export const EFFECT_WORDS: Record<MotifEffect, string> = {
  unchanged: 'Colours unchanged.',
  mirrors: 'Mirrors the motif.',
  breaks: 'Breaks the motif.',
};

export function outlookPhrase({ highest, overAt, peakFirst, stuck }: PackOutlook): string {
  const height = highest === Infinity ? 'keeps building' : `reaches ${turnsPhrase(highest)}`;
  if (stuck) return `Twist stays over the limit, and ${height}.`;
  if (overAt === null) return `Twist goes no higher than ${turnsPhrase(highest)}.`;
  const first = peakFirst === null ? '' : ` unwinds from ${turnsPhrase(peakFirst)},`;
  return `Twist${first} passes the limit ${first ? 'again ' : ''}at pick ${overAt}, and ${height}.`;
}
