import { expect, it } from 'vitest';
import { bandTurning, LARGEST, randomBand, seeded } from '../../../testing/bands';
import { randomEdit } from '../../../testing/randomEdits';
import { stitchRows } from '../../../testing/stitchRows';
import { parseBand } from '../input/parseBand';
import { addCardAfter, moveCard, removeCard, swapBAndD } from './cardEdits';
import { attempt, Refusal } from './limits';
import { addPack, assignCard, deletePack, renamePack } from './packEdits';
import { putColour, removeColour } from './paletteEdits';
import { addPick, deletePick, insertPick, movePick } from './pickEdits';
import { clothOf } from './stitches';

const { design } = bandTurning('FFB', 'BFF');
const packsOfCards = ({ cards }) => cards.map((card) => card.packId);
const turnsOf = ({ packs }) => packs.map((pack) => pack.turns);

it('a new pack takes the card and its turning, so the picture stays', () => {
  const after = addPack(design, 3, 'new');
  expect(packsOfCards(after)).toEqual(['pack0', 'pack0', 'pack1', 'new']);
  expect(after.packs[2].name).toBe('Pack 3');
  expect(stitchRows(clothOf(after), 9)).toEqual(stitchRows(clothOf(design), 9));
});

it('deleting the first pack moves its cards to the next', () => {
  expect(new Set(packsOfCards(deletePack(design, 'pack0')))).toEqual(new Set(['pack1']));
});

it('a pack goes with its last card', () => {
  expect(turnsOf(assignCard(removeCard(design, 0), 0, 'pack1'))).toEqual(['BFF']);
});

it('adds, inserts, deletes and moves whole picks', () => {
  expect(turnsOf(addPick(design))).toEqual(['FFBB', 'BFFF']);
  expect(turnsOf(insertPick(design, 0))).toEqual(['FFFB', 'BBFF']);
  expect(turnsOf(deletePick(design, 1))).toEqual(['FB', 'BF']);
  expect(turnsOf(movePick(design, 2, 0))).toEqual(['BFF', 'FBF']);
});

it('moves a card, and swaps holes B and D', () => {
  expect(packsOfCards(moveCard(design, 0, 2))).toEqual(['pack0', 'pack1', 'pack0', 'pack1']);
  expect(swapBAndD(design).cards[0].holes).toEqual(['colour0', 'colour3', 'colour2', 'colour1']);
});

const largest = randomBand(1, LARGEST).design;
const smallest = bandTurning('F').design;

it.each([
  ['at most 80 cards', () => addCardAfter(largest, 0, 'new')],
  ['at most 30 packs', () => addPack(largest, 0, 'new')],
  ['at most 400 picks', () => addPick(largest)],
  ['at most 12 colours', () => putColour(largest, { id: 'new', hex: '#000000', label: '' })],
  ['at least 2 cards', () => removeCard(smallest, 0)],
  ['only pack', () => deletePack(smallest, 'pack0')],
  ['only pick', () => deletePick(smallest, 0)],
  ['in use in 2 holes', () => removeColour(smallest, 'colour0')],
  ['Another pack has this name', () => renamePack(design, 'pack0', 'pack 2')],
])('refuses with a reason: %s', (reason, edit) => {
  expect(edit).toThrow(Refusal);
  expect(edit).toThrow(reason);
});

it('leaves a band that storage accepts after any run of edits', () => {
  for (let seed = 1; seed <= 100; seed++) {
    const random = seeded(seed);
    let band = randomBand(seed, { cards: 5, packs: 3, picks: 6 });
    for (let step = 0; step < 40; step++) {
      const edited = attempt(() => randomEdit(band.design, random));
      if (!(edited instanceof Refusal)) band = { ...band, design: edited };
      expect(parseBand(band)).toEqual(band);
      expect(new Set(turnsOf(band.design).map((turns) => turns.length)).size).toBe(1);
    }
  }
});
