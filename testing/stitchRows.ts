import { range } from '../src/shared/weaving/lists';
import { stitchAngle, visibleHole } from '../src/shared/weaving/stitches';

/** The rows of a cloth as the drafts write them: palette indexes and angles, card 1 first. */
export function stitchRows({ palette, cards, counters }, picks) {
  return range(1, picks).map((pick) => {
    const stitches = cards.map(({ holes, slant }, index) => {
      const [before, after] = [counters[index](pick - 1), counters[index](pick)];
      const colour = palette.findIndex(({ id }) => id === holes[visibleHole(before, after)]);
      return [colour, stitchAngle(slant, after > before)];
    });
    return {
      colours: stitches.map(([colour]) => colour).join(''),
      angles: stitches.map(([, angle]) => angle).join(''),
    };
  });
}
