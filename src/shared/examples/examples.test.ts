import { describe, expect, it } from 'vitest';
import { SimpleLoom } from '../../../testing/simpleLoom';
import { stitchRows } from '../../../testing/stitchRows';
import { undersideOf } from '../drawing/underside';
import { validDesign } from '../input/validBand';
import { clothOf, repeatsUntilCardsAreBack } from '../weaving/stitches';
import { designOf } from './drafting';
import { EXAMPLES } from './examples';

function example(name) {
  let ids = 0;
  return designOf(
    EXAMPLES.find((draft) => draft.name === name),
    () => `id${ids++}`,
  );
}

const coloursOf = (cloth, picks) => stitchRows(cloth, picks).map(({ colours }) => colours);

describe.each(EXAMPLES.map(({ name }) => name))('%s', (name) => {
  const design = example(name);

  it('is a valid band that uses all its yarns, and whose repeats are alike', () => {
    expect(validDesign(design)).toBe(design);
    expect(new Set(design.cards.flatMap(({ holes }) => holes)).size).toBe(design.palette.length);
    expect(repeatsUntilCardsAreBack(design)).toBe(1);
  });

  it('stays within 4 turns of twist at the loom', () => {
    const { picks } = new SimpleLoom(design, 4).weave(400);
    const quarters = picks.flatMap(({ byCard }) =>
      Object.values(byCard).map(({ twist }) => Math.abs(twist)),
    );
    expect(Math.max(...quarters)).toBeLessThanOrEqual(16);
  });
});

it('curls each horn in on itself', () => {
  const rightHorn = coloursOf(clothOf(example('Horns')), 10).map((row) =>
    row.slice(10, 17).replaceAll('0', '.').replaceAll('1', '#'),
  );
  expect(rightHorn.reverse()).toEqual([
    '...##..',
    '..#..#.',
    '..#...#',
    '...#..#',
    '.....#.',
    '....#..',
    '...#...',
    '..#...#',
    '.#...#.',
    '#....#.',
  ]);
});

it('has the double-face in opposite colours on its two sides', () => {
  const cloth = clothOf(example('Double-face'));
  const [front, back] = [cloth, undersideOf(cloth)].map((side) =>
    coloursOf(side, 20).map((row) => row.slice(2, -2)),
  );
  expect(front[9]).toBe('0111111001111110');
  expect(back).toEqual(front.map((row) => row.replace(/./g, (colour) => 1 - colour)));
});
