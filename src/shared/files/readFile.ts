import type { Contents } from './contents';
import { readLibraryFile } from './libraryFile';
import { MOST_BYTES, refuseFile } from './refusals';
import { readTdd, type NewBand } from './tdd';

export function checkSize(bytes: number): void {
  if (bytes > MOST_BYTES) refuseFile('tooLarge');
}

function textOf(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file cut inside a letter is found to be cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    return refuseFile('notText');
  }
}

/** Goes by what the file holds, whatever its name. Refuses with a sentence that names the cause. */
export function readFile(bytes: Uint8Array, newBand: NewBand): Contents {
  checkSize(bytes.length);
  const text = textOf(bytes);
  const start = text.trimStart().slice(0, 1000);
  if (start === '') refuseFile('empty');
  if (start.startsWith('{')) return readLibraryFile(text);
  if (/^#\s*tdd\b/i.test(start)) return readTdd(text, newBand);
  return refuseFile(start.includes('<TWData') ? 'gtt' : 'unknown');
}
