import fc from 'fast-check';
import { expect, it } from 'vitest';
import '../../../testing/arbitraries';
import { warpFields } from '../input/warpFields';
import { newDesign } from './newDesign';
import { newWarp, picksForLength, warpSlip } from './warp';

const plain = (cards) => newDesign(cards, ['#000000', '#FFFFFF'], () => crypto.randomUUID());
const ceilDiv = (a, b) => Number((a + b - 1n) / b);

it('gives 30.0 m where floating point gives 30.1', () => {
  const warp = { ...newWarp(10), lengthCm: 200, fringeCm: 0, wasteCm: 30 };
  expect(warpSlip(plain(3), warp, 'cm')).toMatchObject({
    threadLength: 250,
    colours: [{ threads: 12, total: 30 }],
  });
});

// Entries are drawn in hundredths, and the expected sums are done in BigInt in the typed unit.
it.each([
  ['cm', 10n, [100, 1_000_000], 20_000, 30_000, [100, 3000]],
  ['in', 36n, [40, 393_700], 7874, 11_811, [254, 7620]],
])('agrees with exact arithmetic in %s', (units, step, lengths, fringe, waste, densities) => {
  // Round entries too, since they are the ones that land on a rounding edge.
  const entry = (min, max) =>
    fc.oneof(
      fc.integer({ min, max }),
      fc.integer({ min: Math.ceil(min / 100), max: Math.floor(max / 100) }).map((n) => n * 100),
    );
  const entries = fc.tuple(
    entry(...lengths),
    entry(0, fringe),
    entry(0, waste),
    entry(0, 5000),
    entry(...densities),
  );
  fc.assert(
    fc.property(entries, fc.integer({ min: 2, max: 80 }), (typed, cards) => {
      const warp = Object.fromEntries(
        warpFields(units).map(({ key, read }, at) => [key, read((typed[at] / 100).toFixed(2))]),
      );
      const [length, ends, loss, takeUp, density] = typed.map(BigInt);
      const millionths = length * (10_000n + takeUp) + (2n * ends + loss) * 10_000n;
      const perStep = units === 'cm' ? step * 1_000_000n : step * 100_000n;
      const slip = warpSlip(plain(cards), warp, units);
      expect(slip.threadLength).toBe(ceilDiv(millionths, 100_000n) / 10);
      expect(slip.colours[0].total).toBe(ceilDiv(millionths * BigInt(cards * 4), perStep) / 10);
      expect(picksForLength(warp)).toBe(ceilDiv(length * density, 10_000n));
    }),
    { numRuns: 3000 },
  );
});
