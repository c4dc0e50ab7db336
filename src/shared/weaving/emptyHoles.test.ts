import { expect, it } from 'vitest';
import { bandTurning } from '../../../testing/bands';
import { bandScene, CELL, FLOAT_SIZE } from '../drawing/scene';
import { undersideOf } from '../drawing/underside';
import { validDesign } from '../input/validBand';
import { fillCard, paintHole } from './cardEdits';
import { borderPackIds } from './plan';
import { clothOf, EMPTY_HOLE } from './stitches';
import { warpSlip } from './warp';

const band = bandTurning('FFFF');
const missed = paintHole(band.design, 0, 3, EMPTY_HOLE);

/** The card and the pick of each place in four picks where the weft shows. */
function weftIn(cloth) {
  const { layers, height } = bandScene(cloth, 1, 4);
  const { floats } = layers.find(({ weft }) => weft);
  const places = [];
  for (let at = 0; at < floats.length; at += FLOAT_SIZE) {
    const top = (floats[at + 1] + floats[at + 2]) / 2;
    places.push({ card: floats[at] / CELL.width + 1, pick: (height - top) / CELL.height });
  }
  return places.filter(({ pick }) => pick >= 1 && pick <= 4);
}

// Four forward picks show B, C, D, A on the front, and so D, A, B, C underneath.
it('shows the weft where the empty hole is, on both faces', () => {
  expect(weftIn(clothOf(missed))).toEqual([{ card: 1, pick: 3 }]);
  expect(weftIn(undersideOf(clothOf(missed)))).toEqual([{ card: 2, pick: 1 }]);
});

it('needs no yarn for it', () => {
  const { colours } = warpSlip(missed, { ...band.warp, lengthCm: 100 }, 'cm');
  expect(colours.map(({ threads }) => threads)).toEqual([2, 2, 2, 1]);
});

it('is no part of a border', () => {
  const border = fillCard(fillCard(band.design, 0, 'colour0'), 1, 'colour1');
  expect([...borderPackIds(border)]).toEqual(['pack0']);
  expect([...borderPackIds(paintHole(border, 0, 3, EMPTY_HOLE))]).toEqual([]);
});

it('leaves a card at least one thread', () => {
  expect(validDesign(missed)).toBe(missed);
  expect(() => validDesign(fillCard(missed, 1, EMPTY_HOLE))).toThrow(
    'Card 2 needs at least one thread.',
  );
});
