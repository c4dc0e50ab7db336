import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { Refusal, type Range } from '../weaving/limits';

// Spaces, the braille blank, and what fonts are told to draw as nothing.
const SHOWS = /[^\s\u2800\p{Default_Ignorable_Code_Point}]/u;

export function readName(typed: string, { min, max }: Range): string {
  // A pasted line break would split a title, and a NUL would cut the text short in SQLite.
  const characters = [...splitGraphemes(typed.replace(/\p{Cc}+/gu, ' '))];
  const shows = characters.map((character) => SHOWS.test(character));
  const name = characters.slice(shows.indexOf(true), shows.lastIndexOf(true) + 1).join('');
  const length = countGraphemes(name);
  if (length < min) throw new Refusal('Enter a name.');
  if (length > max) throw new Refusal(`Use at most ${max} characters; this has ${length}.`);
  return name;
}

export function readHex(typed: string): string {
  const digits = typed.replace(/\s/g, '').replace(/^#/, '').toUpperCase();
  if (/^[0-9A-F]{3}$/.test(digits)) return `#${digits.replace(/./g, '$&$&')}`;
  if (/^[0-9A-F]{6}$/.test(digits)) return `#${digits}`;
  throw new Refusal('Enter six hex digits, such as #2F4F7F.');
}
