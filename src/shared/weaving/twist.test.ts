import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyDesign } from '../../../testing/arbitraries';
import { bandTurning } from '../../../testing/bands';
import { packTwist } from './twist';

const twistOf = (turns, change = {}) =>
  packTwist({ ...bandTurning(turns).design.packs[0], ...change }, 4);

it.each(['F', 'B'])('flags 17 %s picks and not 16', (turn) => {
  expect(twistOf(turn.repeat(16)).state).toBe('builds');
  expect(twistOf(turn.repeat(17)).state).toBe('reverse');
});

it('never flags a pack on swivels', () => {
  expect(twistOf('F'.repeat(40), { onSwivels: true })).toMatchObject({ state: 'swivels', net: 40 });
});

it('finds the peak and the first pick over the limit as counting pick by pick does', () => {
  fc.assert(
    fc.property(anyDesign({ maxPacks: 1 }), fc.integer({ min: 2, max: 20 }), (design, limit) => {
      const [pack] = design.packs;
      const counted = { peak: 0, peakPick: 0, firstPickOver: null };
      for (let pick = 1, twist = 0; pick <= pack.turns.length * 82; pick++) {
        twist += pack.turns[(pick - 1) % pack.turns.length] === 'F' ? 1 : -1;
        if (Math.abs(twist) > limit * 4) counted.firstPickOver ??= pick;
        if (pick <= pack.turns.length && Math.abs(twist) > counted.peak) {
          Object.assign(counted, { peak: Math.abs(twist), peakPick: pick });
        }
      }
      expect(packTwist(pack, limit)).toMatchObject(counted);
    }),
    { numRuns: 2000 },
  );
});
