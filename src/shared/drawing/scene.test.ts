import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyDesign } from '../../../testing/arbitraries';
import { bandTurning } from '../../../testing/bands';
import { stitchRows } from '../../../testing/stitchRows';
import { clothOf } from '../weaving/stitches';
import { bandScene, CELL, FLOAT_SIZE } from './scene';

/** The colours of every float that covers a point. */
function coloursAt({ layers }, x, y) {
  return layers.flatMap(({ hex, floats }) => {
    const found = [];
    for (let at = 0; at < floats.length; at += FLOAT_SIZE) {
      const [left, topLeft, topRight, bottomRight, bottomLeft] = floats.slice(at, at + FLOAT_SIZE);
      const across = (x - left) / CELL.width;
      const top = topLeft + (topRight - topLeft) * across;
      const bottom = bottomLeft + (bottomRight - bottomLeft) * across;
      if (across > 0 && across < 1 && y > top && y < bottom) found.push(hex);
    }
    return found;
  });
}

const POINTS = [0.1, 0.9].flatMap((across) => [0.03, 0.53, 0.97].map((up) => [across, up]));

it('covers every cell exactly once, with its own colour at the centre, in any strip', () => {
  const strips = fc.tuple(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 0, max: 8 }));
  fc.assert(
    fc.property(anyDesign({ maxPacks: 2, maxPicks: 12 }), strips, (design, [first, more]) => {
      const [cloth, last] = [clothOf(design), first + more];
      const rows = stitchRows(cloth, last);
      const strip = bandScene(cloth, first, last, last + 3);
      const whole = bandScene(cloth, 1, last + 3);
      for (let pick = first; pick <= last; pick++) {
        design.cards.forEach((_, card) => {
          const look = (scene, top, across, up) =>
            coloursAt(scene, (card + across) * CELL.width, (top - pick + 1 - up) * CELL.height);
          const { hex } = design.palette[rows[pick - 1].colours[card]];
          expect(look(strip, last, 0.5, 0.5)).toEqual([hex]);
          for (const point of POINTS) {
            expect(look(strip, last, ...point)).toHaveLength(1);
            expect(look(strip, last, ...point)).toEqual(look(whole, last + 3, ...point));
          }
        });
      }
    }),
    { numRuns: 300 },
  );
});

it('leans an S card forward as / and a Z card as \\', () => {
  const { design } = bandTurning('FFF');
  const scene = bandScene(clothOf(design), 1, 3);
  const pick2 = [design.palette[2].hex];
  // Just inside pick 3's cell: only the high end of pick 2's stitch reaches there.
  const reaches = [1, 9, 11, 19].map((x) => coloursAt(scene, x, 10)[0] === pick2[0]);
  expect(reaches).toEqual([false, true, true, false]);
});
