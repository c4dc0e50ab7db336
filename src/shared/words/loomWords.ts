import { cardsTurning, type PackStep, type TopHoles } from '../weaving/loom';
import type { TwistAlert } from '../weaving/loomTwist';
import type { Design, Mark, Turn } from '../weaving/types';
import { cardsPhrase, counted, runsOf, TURN_WORDS } from './counts';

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
      return 'Unwinding';
  }
}

export function alertAdvice(alert: TwistAlert | null): string {
  switch (alert?.kind) {
    case undefined:
      return 'Nothing to do yet. Follow the arrow.';
    case 'countdown':
      return 'These cards will soon be hard to turn.';
    case 'turnsBack':
    case 'unwinding':
      return 'Follow the arrow: the turns ahead take the twist out.';
    case 'building':
      return 'Each repeat adds more, until the cards will not turn. Reverse the pack or comb the twist out.';
    case 'staying':
      return 'The pattern neither adds to this twist nor takes it out. Comb it out if the cards are stiff.';
  }
}

export function pickByCard(steps: PackStep[]): string {
  return (['F', 'B'] as Turn[])
    .map((turn) => ({ turn, cards: cardsTurning(steps, turn) }))
    .filter(({ cards }) => cards.length > 0)
    .map(({ turn, cards }) => `${TURN_WORDS[turn]} ${runsOf(cards)}`)
    .join(' · ');
}

export function topHolesPhrase(tops: TopHoles[]): string {
  const which = (cards: number[]): string =>
    tops.length > 1 ? ` on ${cardsPhrase(cards).toLowerCase()}` : '';
  return tops.map(({ far, near, cards }) => `${far} far, ${near} near${which(cards)}`).join('; ');
}

export function arrowName({ pack, turn, changed, cards, tops }: PackStep): string {
  return [
    pack.name,
    TURN_WORDS[turn].toLowerCase(),
    ...(changed ? ['changed'] : []),
    cardsPhrase(cards, ' to ').toLowerCase(),
    `on top ${topHolesPhrase(tops)}`,
  ].join(', ');
}

export function markPhrase({ kind, pick, packId, packName }: Mark, { packs }: Design): string {
  const name = packs.find(({ id }) => id === packId)?.name ?? `${packName} (deleted)`;
  return `${name} ${kind === 'reversal' ? 'reversed from' : 'untwisted at'} pick ${pick}`;
}

export function pickOfTotal(pick: number, total: number | null): string {
  return total === null ? `pick ${pick}` : `pick ${Math.min(pick, total)} of ${total}`;
}
