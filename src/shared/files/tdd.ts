import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { readName } from '../input/names';
import { checkCount, validBand } from '../input/validBand';
import { packsFor } from '../weaving/cardTurns';
import { presetName } from '../weaving/colours';
import { attempt, LIMITS, Refusal } from '../weaving/limits';
import { EMPTY_HOLE, HOLES, stitchAngle } from '../weaving/stitches';
import { cardNumbersWhere } from '../weaving/turns';
import type { Band, Colour, Design, Slant } from '../weaving/types';
import { cardsPhrase, counted } from '../words/counts';
import type { Contents } from './contents';
import { tddParts, type TddParts } from './tddLines';

/** What a draft leaves to the app: ids, dates and the warp slip. */
export interface NewBand extends Omit<Band, 'id' | 'name' | 'design'> {
  newId: () => string;
}

const DEFAULT_HEXES: Record<string, string> = {
  0: '#FFFFFF',
  1: '#000000',
  2: '#FF0000',
  3: '#009900',
  4: '#0000FF',
  5: '#DDDDDD',
  6: '#999999',
  7: '#FFFF00',
  8: '#00FFFF',
  9: '#990099',
  A: '#FF8800',
  B: '#FF8888',
};

// The tool letters its holes the other way round the card.
const LINE_OF_HOLE = [0, 3, 2, 1];

function checkWeavable({ turning, holes, slants, idling }: TddParts): void {
  checkCount(slants.length, 'card', LIMITS.cards);
  checkCount(turning.length, 'pick', LIMITS.picks);
  if (holes.length !== HOLES.length) {
    const has = counted(holes.length, 'hole');
    throw new Refusal(`This draft’s cards have ${has}. Quarter Turn weaves cards with four.`);
  }
  const idle = cardNumbersWhere([...idling.slice(0, slants.length)], (entry) => entry !== 'T');
  if (idle.length === 0) return;
  throw new Refusal(
    `${cardsPhrase(idle)} ${idle.length === 1 ? 'idles' : 'idle'} on every other pick. ` +
      'Quarter Turn cannot weave idling cards yet.',
  );
}

function nameFrom(written: string, cautions: string[]): string {
  const whole = attempt(() => readName(written, { min: 1, max: Infinity }));
  if (whole instanceof Refusal) return 'Untitled draft';
  const { max } = LIMITS.bandName;
  const name = [...splitGraphemes(whole)].slice(0, max).join('').trimEnd();
  if (name !== whole) cautions.push(`The name is shortened to ${max} characters.`);
  return name;
}

function coloursInUse(
  parts: TddParts,
  newId: () => string,
  cautions: string[],
): Map<string, Colour> {
  const threads = parts.holes.join('');
  const keys = Object.keys(DEFAULT_HEXES).filter((key) => threads.includes(key));
  // The format allows it, but so would a file that is cut between two of its last lines.
  const missing = keys.filter((key) => !parts.hexByKey.has(key)).length;
  if (missing > 0) {
    cautions.push(`The draft gives no shade for ${counted(missing, 'colour')}. Check the palette.`);
  }
  return new Map(
    keys.map((key) => {
      const hex = parts.hexByKey.get(key) ?? DEFAULT_HEXES[key];
      return [key, { id: newId(), hex, label: presetName(hex) }];
    }),
  );
}

function designFrom(parts: TddParts, newId: () => string, cautions: string[]): Design {
  const colours = coloursInUse(parts, newId, cautions);
  const slants = [...parts.slants] as Slant[];
  const picks = [...parts.turning].reverse();
  const turnings = slants.map((slant, cardIndex) => {
    const forward = stitchAngle(slant, true);
    const turns = picks.map((angles) => (angles[cardIndex] === forward ? 'F' : 'B')).join('');
    return { turns, onSwivels: false };
  });
  const { packs, packIds } = packsFor(turnings, newId);
  const cards = slants.map((slant, cardIndex) => ({
    id: newId(),
    holes: LINE_OF_HOLE.map((line) => colours.get(parts.holes[line][cardIndex])?.id ?? EMPTY_HOLE),
    slant,
    packId: packIds[cardIndex],
  }));
  return { palette: [...colours.values()], cards, packs, reverseForMe: 'off' };
}

/** A draft from Tablet Weaving Draft Designer. */
export function readTdd(text: string, { newId, ...rest }: NewBand): Contents {
  const parts = tddParts(text);
  checkWeavable(parts);
  const cautions: string[] = [];
  const name = nameFrom(parts.name, cautions);
  const band = validBand({
    ...rest,
    id: newId(),
    name,
    design: designFrom(parts, newId, cautions),
  });
  return { kind: 'draft', entries: [{ band }], cautions };
}
