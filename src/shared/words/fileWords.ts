import type { Entry, Gap } from '../files/contents';
import type { Settings } from '../weaving/types';
import { counted } from './counts';

const MOST_CAUTIONS = 10;

export const FILE_NOT_MADE = 'Could not create file, try again';

export function gapSentence({ name, part }: Gap): string {
  const what = part === 'band' ? `“${name}”` : `The weave of “${name}”`;
  return `${what} could not be read, so it is not in the backup.`;
}

export function cautionsText(cautions: string[]): string {
  const more = cautions.length - MOST_CAUTIONS;
  const rest = more > 0 ? [`The same goes for ${more} more.`] : [];
  return [...cautions.slice(0, MOST_CAUTIONS), ...rest].join(' ');
}

export function bandsAndWeaves(entries: Entry[]): string {
  const bands = counted(entries.length, 'band');
  const weaves = entries.filter(({ weave }) => weave).length;
  return weaves > 0 ? `${bands} and ${counted(weaves, 'weave')}` : bands;
}

export function addedHeadline(added: Entry[], skipped: number): string {
  if (added.length > 0) return `Added ${bandsAndWeaves(added)}.`;
  return skipped > 0 ? 'Nothing new to add.' : 'No band was added.';
}

export function skippedSentence(count: number): string {
  return `${counted(count, 'band')} ${count === 1 ? 'is' : 'are'} already here, unchanged.`;
}

export function copiesSentence(names: string[]): string {
  return names.length === 1
    ? `“${names[0]}” is a copy, since your band of that name has another design or weave.`
    : `${names.length} are copies, since your bands of those names have other designs or weaves.`;
}

export function settingsPhrase({ twistLimit, units, defaultTakeUp }: Settings): string {
  const unit = units === 'cm' ? 'centimetres' : 'inches';
  return `twist limit ${twistLimit} turns, ${unit}, take-up ${defaultTakeUp}%`;
}

/** With the weaver's own date, written so that backups sort by it. */
export function backupName(now: Date): string {
  const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()];
  return `Quarter Turn backup ${day.map((part) => `${part}`.padStart(2, '0')).join('-')}`;
}
