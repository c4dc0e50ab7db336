import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS, Refusal, type Range } from '../weaving/limits';

export function readName(typed: string, { min, max }: Range): string {
  // A pasted line break would split a title, and a NUL would cut the text short in SQLite.
  const name = typed.replace(/\p{Cc}+/gu, ' ').trim();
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

export function copyName(name: string): string {
  const suffix = ' copy';
  const kept = [...splitGraphemes(name)].slice(0, LIMITS.bandName.max - suffix.length);
  return kept.join('') + suffix;
}
