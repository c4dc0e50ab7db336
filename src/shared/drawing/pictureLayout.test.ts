import fc from 'fast-check';
import { expect, it } from 'vitest';
import { range } from '../weaving/lists';
import { pictureLayout } from './pictureLayout';

it('holds every pick once, left to right, within the size that phones can draw', () => {
  const sizes = [fc.integer({ min: 2, max: 80 }), fc.integer({ min: 1, max: 400 })];
  fc.assert(
    fc.property(...sizes, (cards, picks) => {
      const { width, height, columns } = pictureLayout(cards, picks);
      expect(width).toBeLessThanOrEqual(2400);
      expect(height).toBeLessThanOrEqual(4000);
      expect(columns.flatMap(({ first, last }) => range(first, last))).toEqual(range(1, picks));
      columns.forEach(({ box }, index) => {
        expect(box.width / cards).toBeGreaterThan(13);
        expect(box.x + box.width).toBeLessThanOrEqual(columns[index + 1]?.box.x ?? width);
        expect(box.y).toBeGreaterThanOrEqual(0);
        expect(box.y + box.height).toBeLessThanOrEqual(height);
      });
    }),
    { numRuns: 300 },
  );
});

it('leaves a repeat that fits as the stitches alone', () => {
  expect(pictureLayout(19, 72)).toMatchObject({ width: 880, height: 4000, labels: [] });
});

it('names each column of a very long repeat', () => {
  const { columns, labels } = pictureLayout(8, 395);
  expect(columns[0].box.width).toBeGreaterThan(300);
  expect(labels.map(({ text }) => text).filter((text) => text.startsWith('Pick'))).toEqual(
    ['1–80', '81–160', '161–240', '241–320', '321–395'].map((picks) => `Picks ${picks}`),
  );
});
