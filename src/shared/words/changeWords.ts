import type { PatternChange } from '../weaving/patternChange';
import type { OlderPicks } from '../weaving/stretches';
import { cardsPhrase, counted } from './counts';

const REVERSE_FOR_ME = {
  off: 'Reverse for me is off.',
  turning: 'Reverse for me is on.',
  flipping: 'Reverse for me is on, and flips the borders.',
};

export const FLIP_HINT =
  'If you flipped the cards, take this back, then tap their twist at the loom and choose Flip the cards.';

const ofCards = (what: string, cardNumbers: number[]): string | false =>
  cardNumbers.length > 0 && `${what} of ${cardsPhrase(cardNumbers).toLowerCase()}.`;

function totalPhrase({ was, is }: NonNullable<PatternChange['total']>): string {
  if (is === null) return 'The band no longer has a length.';
  return `The band now ends at pick ${is}${was === null ? '' : `, not ${was}`}.`;
}

export function olderPicksPhrase({ from, planAlone }: OlderPicks, pick: number): string {
  const which = from <= pick ? 'This pick was' : `From pick ${from}, the band was`;
  return `${which} woven ${planAlone ? 'with Reverse for me set differently' : 'to an older turning'}`;
}

/** What changed, in a sentence for each kind of change. */
export function changePhrase(change: PatternChange): string {
  const { rethreaded, slanted, repacked, turned, added, removed, rows, total } = change;
  return [
    total && totalPhrase(total),
    rows && `The repeat has ${counted(rows.is, 'pick')}, not ${rows.was}.`,
    ofCards('The turning', turned),
    ofCards('The pack', repacked),
    ofCards('The threading', rethreaded),
    added > 0 && `${counted(added, 'card')} added.`,
    removed > 0 && `${counted(removed, 'card')} removed.`,
    change.reordered && 'The order of the cards.',
    change.reverseForMe && REVERSE_FOR_ME[change.reverseForMe],
    ofCards('The slant', slanted),
    change.looksFlipped && FLIP_HINT,
  ]
    .filter(Boolean)
    .join(' ');
}
