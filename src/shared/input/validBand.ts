import { countGraphemes } from 'unicode-segmenter/grapheme';
import { isWithin, LIMITS, Refusal, type Range } from '../weaving/limits';
import { cachedBy } from '../weaving/lists';
import { EMPTY_HOLE, HOLES } from '../weaving/stitches';
import type { Band, Card, Colour, Design, Pack } from '../weaving/types';
import { counted } from '../words/counts';
import { warpFields } from './warpFields';

const HEX = /^#[0-9A-F]{6}$/i;

/** Storage joins ids with commas, and a weave uses them as keys, where "toString" is taken. */
export const isUsableId = (id: string): boolean =>
  /^[\w-]+$/.test(id) && !(id in Object.prototype) && id !== 'prototype';

function refuse(cause: string): never {
  throw new Refusal(cause);
}

export function checkCount(count: number, noun: string, range: Range): void {
  if (isWithin(count, range)) return;
  refuse(`A band holds ${range.min} to ${range.max} ${noun}s, and this one has ${count}.`);
}

function checkList(items: { id: string }[], noun: string, range: Range): Set<string> {
  checkCount(items.length, noun, range);
  const ids = new Set(items.map(({ id }) => id));
  if (ids.size < items.length) refuse(`Two ${noun}s have the same id.`);
  if (!items.every(({ id }) => isUsableId(id))) refuse(`A ${noun} has an id that cannot be used.`);
  return ids;
}

/** Kinder than `readName`: a stored name may show nothing, and its band must still open. */
function checkName(name: string, what: string, { min, max }: Range): void {
  if (name.length < min) refuse(`${what} is empty.`);
  if (name.length > max && countGraphemes(name) > max) {
    refuse(`${what} is longer than ${max} characters.`);
  }
  if (/\p{Cc}/u.test(name)) refuse(`${what} holds a line break or a control character.`);
}

const checkedColourIds = cachedBy((palette: Colour[]) => {
  palette.forEach(({ hex, label }, index) => {
    if (!HEX.test(hex)) refuse(`Colour ${index + 1} is not six hex digits, such as #2F4F7F.`);
    checkName(label, `The label of colour ${index + 1}`, LIMITS.colourLabel);
  });
  return checkList(palette, 'colour', LIMITS.colours);
});

const checkPack = cachedBy(({ name, displayHex, turns }: Pack) => {
  checkName(name, 'A pack’s name', LIMITS.packName);
  if (!HEX.test(displayHex)) refuse(`The colour of ${name} is not six hex digits.`);
  if (/[^FB]/.test(turns)) refuse(`${name} has a turn that is neither F nor B.`);
});

const checkedPackIds = cachedBy((packs: Pack[]) => {
  const ids = checkList(packs, 'pack', LIMITS.packs);
  const [first] = packs;
  for (const pack of packs) {
    checkPack(pack);
    if (pack.turns.length === first.turns.length) continue;
    refuse(
      `${first.name} has ${counted(first.turns.length, 'pick')}, ` +
        `but ${pack.name} has ${pack.turns.length}.`,
    );
  }
  checkCount(first.turns.length, 'pick', LIMITS.picks);
  return ids;
});

/** The colours and packs that the cards use, each with the number of a card that does. */
const checkedUses = cachedBy((cards: Card[]) => {
  checkList(cards, 'card', LIMITS.cards);
  const colours = new Map<string, number>();
  const packs = new Map<string, number>();
  cards.forEach(({ holes, packId }, cardIndex) => {
    const cardNumber = cardIndex + 1;
    if (holes.length !== HOLES.length) {
      refuse(`Card ${cardNumber} has ${counted(holes.length, 'hole')}, not ${HOLES.length}.`);
    }
    const threads = holes.filter((colourId) => colourId !== EMPTY_HOLE);
    if (threads.length === 0) refuse(`Card ${cardNumber} needs at least one thread.`);
    for (const colourId of threads) colours.set(colourId, cardNumber);
    packs.set(packId, cardNumber);
  });
  return { colours, packs };
});

/** Gives the design back, or refuses with the cause. Parts that it has seen are not read again. */
export function validDesign(design: Design): Design {
  const colourIds = checkedColourIds(design.palette);
  const packIds = checkedPackIds(design.packs);
  const uses = checkedUses(design.cards);
  for (const [id, cardNumber] of uses.colours) {
    if (!colourIds.has(id)) refuse(`Card ${cardNumber} uses a colour that is not in the palette.`);
  }
  for (const [id, cardNumber] of uses.packs) {
    if (!packIds.has(id)) refuse(`Card ${cardNumber} is in a pack that does not exist.`);
  }
  const empty = design.packs.find(({ id }) => !uses.packs.has(id));
  if (empty) refuse(`${empty.name} has no cards.`);
  return design;
}

const WARP_FIELDS = warpFields('cm');

/** The limits and invariants of a band. Data of unknown shape goes through `parseBand`. */
export function validBand(band: Band): Band {
  checkName(band.name, 'The band’s name', LIMITS.bandName);
  validDesign(band.design);
  for (const { key, label, unit } of WARP_FIELDS) {
    const value = band.warp[key];
    if (value === null || isWithin(value, LIMITS[key])) continue;
    const range = `${LIMITS[key].min} to ${LIMITS[key].max} ${unit}`.trim();
    refuse(`${label} is ${value}, and must be from ${range}.`);
  }
  return band;
}
