import fc from 'fast-check';
import { expect, it } from 'vitest';
import '../../../testing/arbitraries';
import { warpFields } from '../input/warpFields';
import { overrunNote } from '../words/warpWords';
import { newDesign } from './newDesign';
import { lengthOfPicks, newWarp, picksForLength, warpSlip } from './warp';

const plain = (cards) => newDesign(cards, ['#000000', '#FFFFFF'], () => crypto.randomUUID());
const ceilDiv = (a, b) => Number((a + b - 1n) / b);

it('gives 30.0 m where floating point gives 30.1', () => {
  const warp = { ...newWarp(10), lengthCm: 200, fringeCm: 0, wasteCm: 30 };
  expect(warpSlip(plain(3), warp, 'cm')).toMatchObject({
    threadLength: 250,
    colours: [{ threads: 12, total: 30 }],
  });
});

const typedWarp = (units, entries) =>
  Object.fromEntries(warpFields(units).map(({ key, read }, at) => [key, read(entries[at])]));

it.each([
  [['36', '6 1/16', '23 7/8', '0', '12'], 72, 432],
  [['36', '1/64', '35 31/32', '0', '12 1/4'], 72, 441],
  [['30', '2/3', '30 2/3', '33 1/3', '6 2/3'], 72, 200],
])('adds the fractions of an inch in %j exactly', (entries, threadLength, picks) => {
  const warp = typedWarp('in', entries);
  expect(warpSlip(plain(2), warp, 'in')).toMatchObject({ threadLength, colours: [{ total: 16 }] });
  expect(picksForLength(warp)).toBe(picks);
});

it('says when whole repeats outrun the warp', () => {
  const warp = { ...newWarp(10), lengthCm: 60 };
  expect(overrunNote(warp, 432, 'cm')).toMatch(/432 picks make a band of 86.4 cm.*after pick 300/);
  expect(overrunNote(warp, 432, 'in')).toMatch('34.01 in');
  expect(overrunNote(warp, 300, 'cm')).toBeNull();
});

it('gives a length for some picks that asks for just those picks', () => {
  const density = fc.integer({ min: 254, max: 3000 }).map((hundredths) => `${hundredths / 100}`);
  const picks = fc.integer({ min: 31, max: 9000 });
  fc.assert(
    fc.property(fc.constantFrom('cm', 'in'), density, picks, (units, typed, count) => {
      const warpOf = (length) => typedWarp(units, [length, '0', '0', '0', typed]);
      expect(picksForLength(warpOf(`${lengthOfPicks(count, warpOf(''), units)}`))).toBe(count);
    }),
  );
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
      const warp = typedWarp(
        units,
        typed.map((hundredths) => (hundredths / 100).toFixed(2)),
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
