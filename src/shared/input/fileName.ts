import { splitGraphemes } from 'unicode-segmenter/grapheme';

// File systems take 255 bytes, and a UTF-16 unit is at most three of them.
const MOST_UNITS = 80;

/** A band's name as one file name, with only what file systems forbid replaced. */
export function fileNameOf(bandName: string, extension: string): string {
  let name = '';
  for (const character of splitGraphemes(bandName.replace(/[/\\:*?"<>|]/g, '_'))) {
    if (name.length + character.length > MOST_UNITS) break;
    name += character;
  }
  // A leading dot would hide the file.
  return `${name.replace(/^\./, '_') || 'Band'}.${extension}`;
}
