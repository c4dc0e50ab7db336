import type { Tallies, Tally } from '../storage/salvage';
import { counted } from './counts';

const MOST_NAMES = 10;

function namesOf({ lost }: Tally): string {
  const names = lost.filter(Boolean).slice(0, MOST_NAMES);
  if (names.length === 0) return '';
  const others = lost.length - names.length;
  return `: ${names.map((name) => `“${name}”`).join(', ')}${others ? ` and ${others} more` : ''}`;
}

function lossWords(tally: Tally, noun: string): string[] {
  const { lost, allCounted } = tally;
  if (lost.length === 0) return allCounted ? [] : [`Any other ${noun}s could not be read.`];
  const count = `${allCounted ? '' : 'At least '}${counted(lost.length, noun)}`;
  return [`${count} could not be read${namesOf(tally)}.`];
}

const wholeWords = ({ bands, weaves }: Tallies): string =>
  `${counted(bands.whole, 'band')} and ${counted(weaves.whole, 'weave')}`;

/** Before the weaver chooses. */
export function readableWords(tallies: Tallies): string {
  const { whole, lost, allCounted } = tallies.bands;
  if (whole === 0) return 'No band in it can be read.';
  const rest = `${allCounted ? '' : 'at least '}${counted(lost.length, 'band')}`;
  return `${wholeWords(tallies)} can be rescued${lost.length > 0 ? `, and ${rest} cannot` : ''}.`;
}

/** After a rescue, a paragraph a line. */
export function rescuedWords(tallies: Tallies): string {
  const losses = [...lossWords(tallies.bands, 'band'), ...lossWords(tallies.weaves, 'weave')];
  return [
    `${wholeWords(tallies)} came back.`,
    ...(losses.length > 0 ? losses : ['Nothing was lost.']),
  ].join('\n');
}
