import type { Run } from '../weaving/runs';
import type { Turn } from '../weaving/types';
import { TURN_WORDS } from './counts';

export function picksPhrase({ first, last }: Run, dash = '–'): string {
  return first === last ? `pick ${first + 1}` : `picks ${first + 1}${dash}${last + 1}`;
}

/** `whose` is a pack's name, or a card. */
export function turnCellName(pickIndex: number, whose: string, turn: Turn, over: boolean): string {
  const word = TURN_WORDS[turn].toLowerCase();
  return `Pick ${pickIndex + 1}, ${whose}, ${word}${over ? ', over the limit' : ''}`;
}
