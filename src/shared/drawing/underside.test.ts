import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyDesign } from '../../../testing/arbitraries';
import { SimpleLoom } from '../../../testing/simpleLoom';
import { stitchRows } from '../../../testing/stitchRows';
import { clothOf } from '../weaving/stitches';
import { undersideOf } from './underside';

const PICKS = 30;

it('shows the thread that passed under each card, last card first, at the same angle', () => {
  fc.assert(
    fc.property(anyDesign({ maxPacks: 3, maxPicks: 12 }), (drafted) => {
      const design = { ...drafted, reverseForMe: 'off' };
      const fromBehind = design.cards.toReversed();
      const colourIn = ({ holes }, hole) =>
        design.palette.findIndex(({ id }) => id === holes['ABCD'.indexOf(hole)]);
      const woven = new SimpleLoom(design).weave(PICKS).picks.map(({ byCard }) => ({
        colours: fromBehind.map((card) => colourIn(card, byCard[card.id].under)).join(''),
        angles: fromBehind.map(({ id }) => byCard[id].angle).join(''),
      }));
      expect(stitchRows(undersideOf(clothOf(design)), PICKS)).toEqual(woven);
    }),
  );
});
