import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from '../weaving/limits';

/** "Ram copy 2" is "Ram" and " copy 2". A name that is no copy's has an empty ending. */
export function splitCopyName(name: string): [stem: string, ending: string] {
  const at = name.match(/ copy( \d{1,4})?$/)?.index ?? name.length;
  return [name.slice(0, at), name.slice(at)];
}

/** The first of "X copy", "X copy 2" and so on that is free. A long X gives way to its ending. */
export function copyName(name: string, taken: string[]): string {
  const letters = [...splitGraphemes(splitCopyName(name)[0])];
  for (let number = 1; ; number++) {
    const ending = number === 1 ? ' copy' : ` copy ${number}`;
    const stem = letters.slice(0, LIMITS.bandName.max - ending.length).join('');
    const copy = stem.trimEnd() + ending;
    if (!taken.includes(copy)) return copy;
  }
}

const STEM_IN_ANY_COPY = LIMITS.bandName.max - ' copy 9999'.length;

/** What a name shares with all of its copies. */
export function familyOfName(name: string): string {
  return [...splitGraphemes(splitCopyName(name)[0])].slice(0, STEM_IN_ANY_COPY).join('').trimEnd();
}
