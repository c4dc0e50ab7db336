import { runningTurns } from '../weaving/turns';
import { QUARTERS_PER_TURN, type PackTwist } from '../weaving/twist';
import type { Pack } from '../weaving/types';

const LEAST_REPEATS = 3;

export interface TwistPlot {
  repeats: number;
  lastPick: number;
  x: (pick: number) => number;
  y: (quarters: number) => number;
  /** SVG path data for the first repeat, and for the later ones. */
  first: string;
  later: string;
}

/** Twist against pick, going on until the pack has passed the limit, if it ever does. */
export function twistPlot(
  pack: Pack,
  twist: PackTwist,
  limit: number,
  { width, height }: { width: number; height: number },
): TwistPlot {
  const { picks, net, lowest, highest, countAt } = runningTurns(pack);
  const repeats = Math.max(LEAST_REPEATS, Math.ceil(((twist.firstPickOver ?? 0) * 1.25) / picks));
  const lastPick = repeats * picks;
  const drift = (repeats - 1) * net;
  const edge = limit * QUARTERS_PER_TURN;
  const top = Math.max(edge * 1.3, highest + Math.max(0, drift) + 1);
  const bottom = Math.min(-edge * 1.3, lowest + Math.min(0, drift) - 1);
  const x = (pick: number): number => (pick / lastPick) * width;
  const y = (quarters: number): number => ((top - quarters) / (top - bottom)) * height;

  // Many picks can share a point's width; the two furthest of them keep every peak in the line.
  const step = Math.ceil(lastPick / width);
  const line = (from: number, to: number): string => {
    let path = `M${x(from)} ${y(countAt(from))}`;
    for (let start = from + 1; start <= to; start += step) {
      const end = Math.min(to, start + step - 1);
      let [low, high] = [Infinity, -Infinity];
      for (let pick = start; pick <= end; pick++) {
        low = Math.min(low, countAt(pick));
        high = Math.max(high, countAt(pick));
      }
      const [near, far] = countAt(end) > countAt(start) ? [low, high] : [high, low];
      path += `L${x(start)} ${y(near)}L${x(end)} ${y(far)}`;
    }
    return path;
  };
  return { repeats, lastPick, x, y, first: line(0, picks), later: line(picks, lastPick) };
}
