import { Refusal } from '../weaving/limits';
import { refuseFile } from './refusals';

interface Line {
  /** From 1, as an editor shows it. */
  number: number;
  text: string;
}

/** A .tdd file's parts. Each line of turning, holes and slants has one character a card. */
export interface TddParts {
  name: string;
  /** Last pick first. */
  turning: string[];
  holes: string[];
  slants: string;
  idling: string;
  hexByKey: Map<string, string>;
}

const NEWEST_VERSION = 1.1;
// Thirty times the largest band.
const MOST_CHARACTERS = 1_000_000;

function refuseLine({ number }: Line, fault: string): never {
  throw new Refusal(`Line ${number} of this draft ${fault}.`);
}

const isGap = (text: string): boolean => /^\s*(#|$)/.test(text);

function checkVersion(header: Line): void {
  const version = header.text.match(/tdd\s+v(\d+\.\d+)\s*$/i)?.[1];
  if (!version) refuseLine(header, 'should give its version, as in “# tdd v1.1”');
  if (Number(version) <= NEWEST_VERSION) return;
  throw new Refusal(
    `This draft is from a newer version of the .tdd format. Quarter Turn reads up to ${NEWEST_VERSION}.`,
  );
}

export function tddParts(file: string): TddParts {
  if (file.length > MOST_CHARACTERS) throw new Refusal('This draft is far larger than any band.');
  const texts = file.trimEnd().split(/\r\n?|\n/);
  const lines = texts.map((text, index) => ({ number: index + 1, text }));
  let at = 0;
  const takeWhile = (belongs: (text: string) => boolean): Line[] => {
    const first = at;
    while (at < lines.length && belongs(lines[at].text)) at++;
    return lines.slice(first, at);
  };
  // What is wrong with the last line is most likely that the rest of it is missing.
  const refuse = (line: Line, fault: string): never =>
    line.number === lines.length ? refuseFile('cutShort') : refuseLine(line, fault);

  const [header, title] = takeWhile(isGap).filter(({ text }) => text.includes('#'));
  if (at === lines.length) refuseFile('cutShort');
  checkVersion(header);
  const turning = takeWhile((text) => !isGap(text));
  const cards = turning[0].text.trimEnd().length;
  const row = (line: Line, allowed: RegExp, expected: string): string => {
    const text = line.text.slice(0, cards) + line.text.slice(cards).trimEnd();
    if (!allowed.test(text)) refuse(line, `should hold only ${expected}`);
    if (text.length !== cards) refuse(line, `has ${text.length} cards, not ${cards}`);
    return text.toUpperCase();
  };
  const turningRows = turning.map((line) => row(line, /^[/\\]*$/, 'the turns / and \\'));

  // A line of as many spaces as there are cards is a hole with no thread.
  takeWhile((text) => isGap(text) && !text.startsWith(' '.repeat(cards)));
  const holes = takeWhile((text) => !/^[SZ]/i.test(text)).map((line) =>
    row(line, /^[\dab ]*$/i, 'the colours 0 to 9, a and b, or spaces'),
  );
  if (at === lines.length) refuseFile('cutShort');
  const slants = row(lines[at++], /^[SZ]*$/i, 'S and Z');
  const idling = /^[TOE]+\s*$/i.test(texts[at] ?? '') ? texts[at++].trim().toUpperCase() : '';

  const hexByKey = new Map<string, string>();
  for (const line of lines.slice(at).filter(({ text }) => !isGap(text))) {
    const [, key, hex] =
      line.text.toUpperCase().match(/^\s*([\dAB])\s*-\s*(#[\dA-F]{6})\s*$/) ??
      refuse(line, 'should give a colour, as in “0 - #5b3a21”');
    hexByKey.set(key, hex);
  }
  const name = title?.text.replace('#', '') ?? '';
  return { name, turning: turningRows, holes, slants, idling, hexByKey };
}
