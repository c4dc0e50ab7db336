import fc from 'fast-check';
import { expect, it } from 'vitest';
import { previewZoom } from './previewZoom';

const anyFilling = fc.record({
  width: fc.double({ min: 3.5, max: 200, noNaN: true }),
  height: fc.double({ min: 0.1, max: 600, noNaN: true }),
});

it('starts with every card in view', () => {
  fc.assert(fc.property(anyFilling, (filling) => previewZoom(filling, 0).cell <= filling.width));
});

it('changes the size at every step that it offers, whatever zoom another band left', () => {
  fc.assert(
    fc.property(anyFilling, fc.integer({ min: -5, max: 6 }), (filling, zoom) => {
      const { cell, closer, further } = previewZoom(filling, zoom);
      if (closer === undefined) expect(cell).toBeGreaterThanOrEqual(32);
      else expect(previewZoom(filling, closer).cell).toBeGreaterThan(cell);
      if (further === undefined) expect(cell).toBeLessThan(5.5);
      else expect(previewZoom(filling, further).cell).toBeLessThan(cell);
    }),
  );
});
