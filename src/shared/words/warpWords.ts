import type { Units, WarpInput } from '../weaving/types';
import { lengthOfPicks, picksForLength } from '../weaving/warp';

/** Null unless the weave, which runs to whole repeats, is longer than the warp is cut for. */
export function overrunNote(warp: WarpInput, totalPicks: number, units: Units): string | null {
  const lastPick = picksForLength(warp);
  if (lastPick === null || totalPicks <= lastPick) return null;
  const length = `${lengthOfPicks(totalPicks, warp, units)} ${units}`;
  return (
    `Whole repeats outrun this warp: ${totalPicks} picks make a band of ${length}. ` +
    `Stop after pick ${lastPick}, or warp for ${length}.`
  );
}
