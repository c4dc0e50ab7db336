import { expect, it } from 'vitest';
import { bandTurning, LARGEST, randomBand, seeded } from '../../../testing/bands';
import { randomEdit } from '../../../testing/randomEdits';
import { attempt, Refusal } from '../weaving/limits';
import { parseBand } from './parseBand';
import { validDesign } from './validBand';

function changed(change) {
  const band = bandTurning('FFB', 'BFF');
  change({ ...band.design, band, warp: band.warp });
  return band;
}

it.each([
  ['Pack 1 has 3 picks, but Pack 2 has 2.', ({ packs }) => (packs[1].turns = 'FF')],
  ['Pack 2 has a turn that is neither F nor B.', ({ packs }) => (packs[1].turns = 'FxF')],
  ['Two cards have the same id.', ({ cards }) => (cards[1].id = cards[0].id)],
  ['Two packs have the same id.', ({ packs }) => (packs[1].id = packs[0].id)],
  ['Two colours have the same id.', ({ palette }) => palette.push(palette[0])],
  ['A colour has an id that cannot be used.', ({ palette }) => (palette[0].id = 'a,b')],
  ['Card 2 has 3 holes, not 4.', ({ cards }) => cards[1].holes.pop()],
  ['Card 3 uses a colour that is not in the palette.', ({ cards }) => (cards[2].holes[1] = 'x')],
  ['Card 1 is in a pack that does not exist.', ({ cards }) => (cards[0].packId = 'x')],
  ['Pack 2 has no cards.', ({ cards }) => cards.splice(2)],
  ['A band holds 2 to 80 cards, and this one has 1.', ({ cards }) => cards.splice(1)],
  ['A band holds 1 to 30 packs, and this one has 0.', ({ packs }) => packs.splice(0)],
  ['Colour 2 is not six hex digits, such as #2F4F7F.', ({ palette }) => (palette[1].hex = 'red')],
  ['The colour of Pack 1 is not six hex digits.', ({ packs }) => (packs[0].displayHex = '#123')],
  ['A pack’s name is empty.', ({ packs }) => (packs[0].name = '')],
  ['The band’s name is longer than 60 characters.', ({ band }) => (band.name = 'x'.repeat(61))],
  [
    'The label of colour 1 holds a line break or a control character.',
    ({ palette }) => (palette[0].label = 'a\0b'),
  ],
  ['Loom waste is 301, and must be from 0 to 300 cm.', ({ warp }) => (warp.wasteCm = 301)],
  ['Picks per cm is 0, and must be from 1 to 30.', ({ warp }) => (warp.picksPerCm = 0)],
  ['Card 4 has no valid “slant”.', ({ cards }) => (cards[3].slant = 'X')],
  ['The band has no valid “takeUpPct”.', ({ warp }) => (warp.takeUpPct = 'abc')],
])('refuses with: %s', (cause, change) => {
  expect(attempt(() => parseBand(changed(change)))).toEqual(new Refusal(cause));
});

it('refuses what is no band at all', () => {
  expect(() => parseBand('text')).toThrow('This is not a band.');
});

it.each(['cards', 'packs', 'picks', 'colours'])('takes the most %s, and not one more', (part) => {
  expect(parseBand(randomBand(1, LARGEST))).toEqual(randomBand(1, LARGEST));
  const more = LARGEST[part] + 1;
  expect(() => parseBand(randomBand(1, { ...LARGEST, [part]: more }))).toThrow(
    `${LARGEST[part]} ${part}, and this one has ${more}.`,
  );
});

it.each([
  ['a name that shows nothing', ({ band, packs }) => (band.name = packs[0].name = '\u200b')],
  ['a name of 60 emoji', ({ band }) => (band.name = '👩‍👩‍👧'.repeat(60))],
  [
    'the least that inches allow',
    ({ warp }) => Object.assign(warp, { lengthCm: 1.016, picksPerCm: 1.00393700787 }),
  ],
  [
    'the most that inches allow',
    ({ warp }) => Object.assign(warp, { lengthCm: 9999.98, fringeCm: 199.9996, wasteCm: 299.9994 }),
  ],
])('takes %s, which format 1 can hold', (_, change) => {
  expect(parseBand(changed(change))).toEqual(changed(change));
});

it('takes whatever the editor makes', () => {
  const random = seeded(5);
  let { design } = bandTurning('FFB', 'BFF');
  for (let step = 0; step < 1000; step++) {
    const edited = attempt(() => randomEdit(design, random));
    if (!(edited instanceof Refusal)) design = edited;
    expect(validDesign(design)).toBe(design);
  }
});
