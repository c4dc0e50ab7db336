import { expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { addCardAfter, flipSlant, moveCard, removeCard } from './cardEdits';
import { designChange } from './designChange';
import { assignCard, setOnSwivels } from './packEdits';
import { putColour } from './paletteEdits';
import { addPick, deletePick, flipTurn, movePick } from './pickEdits';

const { design } = bandTurning('FFBB', 'FBFB', 'FFFF');
const blue = { ...design.palette[2], hex: '#0000FF' };
const regrouped = { cardIndex: 4, pickIndex: 2, turnedCardIndex: 4 };

it.each([
  ['a slant', flipSlant(design, 3), { cardIndex: 3, packIndex: 1 }, { cardIndex: 3, packIndex: 1 }],
  ['a moved card', moveCard(design, 1, 4), { cardIndex: 1 }, { cardIndex: 4 }],
  ['an added card', addCardAfter(design, 5, 'new'), { cardIndex: 5 }, { cardIndex: 6 }],
  ['a removed card', removeCard(design, 2), { cardIndex: 2 }, { cardIndex: 2 }],
  [
    'a regrouped card',
    assignCard(design, 4, 'pack0'),
    { ...regrouped, packIndex: 2 },
    { ...regrouped, packIndex: 0 },
  ],
  ['a colour', putColour(design, blue), { colourId: blue.id }, { colourId: blue.id }],
  [
    'a turn',
    flipTurn(design, 2, 1),
    { pickIndex: 2, packIndex: 1, turnedCardIndex: 2 },
    { pickIndex: 2, packIndex: 1, turnedCardIndex: 2 },
  ],
  [
    'a moved pick',
    movePick(design, 3, 0),
    { pickIndex: 3, packIndex: 0, turnedCardIndex: 2 },
    { pickIndex: 0, packIndex: 0, turnedCardIndex: 0 },
  ],
  ['an added pick', addPick(design), { pickIndex: 3 }, { pickIndex: 4 }],
  ['a deleted pick', deletePick(design, 1), { pickIndex: 1 }, { pickIndex: 1 }],
  ['swivels', setOnSwivels(design, 'pack2', true), { packIndex: 2 }, { packIndex: 2 }],
])('finds %s, undone and redone', (_, edited, undone, redone) => {
  expect(designChange(edited, design)).toEqual(undone);
  expect(designChange(design, edited)).toEqual(redone);
});
