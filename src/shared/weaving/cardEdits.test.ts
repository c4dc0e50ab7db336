import { expect, it } from 'vitest';
import { bandTurning, randomBand } from '../../../testing/bands';
import { stitchRows } from '../../../testing/stitchRows';
import { validDesign } from '../input/validBand';
import {
  addCardAfter,
  alternateSlants,
  fillCard,
  flipSlant,
  mirrorCards,
  paintHoles,
} from './cardEdits';
import { range } from './lists';
import { assignCard, takeCardOut } from './packEdits';
import { runBetween } from './runs';
import { clothOf } from './stitches';

const { design } = bandTurning('FFFF', 'BBFF');
const holesOf = ({ cards }) => cards.map(({ holes }) => holes.map((id) => id.at(-1)).join(''));
const slantsOf = ({ cards }) => cards.map(({ slant }) => slant).join('');

it('paints a block of holes, and fills a card', () => {
  const painted = paintHoles(design, runBetween(2, 1), runBetween(1, 2), 'colour3');
  expect(holesOf(painted)).toEqual(['0123', '0333', '0333', '0123']);
  expect(holesOf(fillCard(design, 3, 'colour1'))).toEqual(['0123', '0123', '0123', '1111']);
});

it('gives a run of cards one slant, and alternates from card 1', () => {
  expect(slantsOf(flipSlant(design, 2, 0))).toBe('ZZZZ');
  expect(slantsOf(alternateSlants(flipSlant(design, 2, 0)))).toBe('ZSZS');
});

it.each([
  [1, '3012'],
  [-1, '1230'],
])('a card stepped by %d shows its neighbour’s colours one pick apart', (step, holes) => {
  const stepped = addCardAfter(design, 0, 'new', step);
  expect(holesOf(stepped)[1]).toBe(holes);
  const rows = stitchRows(clothOf(stepped), 8);
  for (const pickIndex of range(1, 6)) {
    expect(rows[pickIndex + step].colours[1]).toBe(rows[pickIndex].colours[0]);
  }
});

it.each(range(2, 13))('Mirror makes a band of %d cards its own reflection', (cards) => {
  const before = randomBand(cards, { cards, packs: Math.min(cards, 5), picks: 9 }).design;
  const after = validDesign(mirrorCards(before));
  const kept = Math.ceil(cards / 2);
  expect(after.cards.slice(0, kept)).toEqual(before.cards.slice(0, kept));
  expect(after.cards.map(({ id }) => id)).toEqual(before.cards.map(({ id }) => id));
  for (const { colours, angles } of stitchRows(clothOf(after), 27)) {
    for (const cardIndex of range(kept, cards - 1)) {
      expect(colours[cardIndex]).toBe(colours[cards - 1 - cardIndex]);
      expect(angles[cardIndex]).not.toBe(angles[cards - 1 - cardIndex]);
    }
  }
});

it('a card taken out returns to its pack, even if that went with it', () => {
  const former = { pack: design.packs[0], packIndex: 0 };
  const one = assignCard(design, 0, 'pack1');
  const both = assignCard(one, 1, 'pack1');
  expect(takeCardOut(one, 0, former)).toEqual(design);
  expect(takeCardOut(both, 1, former)).toEqual(one);
  expect(takeCardOut(design, 0).cards[0].packId).toBe('pack1');
  expect(() => takeCardOut(both, 0)).toThrow('Card 1 has no other pack to go to.');
});
