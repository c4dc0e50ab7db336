import { QUARTERS_PER_TURN } from '../weaving/twist';
import type { Colour, Turn } from '../weaving/types';

export const TURN_WORDS: Record<Turn, string> = { F: 'Forward', B: 'Back' };

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Quarter turns as full turns: 5, 1.25, −0.5. */
export function fullTurns(quarters: number): string {
  return `${quarters < 0 ? '−' : ''}${Math.abs(quarters) / QUARTERS_PER_TURN}`;
}

export function turnsPhrase(quarters: number): string {
  return `${fullTurns(quarters)} ${Math.abs(quarters) === QUARTERS_PER_TURN ? 'turn' : 'turns'}`;
}

/** Ascending numbers as runs: 1–2, 6–7, 13. */
export function runsOf(numbers: number[], dash = '–'): string {
  const runs: string[] = [];
  let first = 0;
  numbers.forEach((number, index) => {
    if (numbers[index + 1] === number + 1) return;
    runs.push(index === first ? `${number}` : `${numbers[first]}${dash}${number}`);
    first = index + 1;
  });
  return runs.join(', ');
}

export function cardsPhrase(numbers: number[], dash?: string): string {
  return `${numbers.length === 1 ? 'Card' : 'Cards'} ${runsOf(numbers, dash)}`;
}

export function colourName({ label }: Colour, number: number): string {
  return label ? `Colour ${number}, ${label}` : `Colour ${number}`;
}
