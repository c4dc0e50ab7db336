import type { Forecast } from '../weaving/forecast';
import { range } from '../weaving/lists';
import { twistOfMost } from '../weaving/loomTwist';
import { runningTurns } from '../weaving/turns';
import { QUARTERS_PER_TURN } from '../weaving/twist';
import { reversalsOf } from '../weaving/twistAhead';

const LEAST_REPEATS = 3;
const MOST_REPEAT_RULES = 24;
const REVERSALS_SHOWN = 3;
const RUN_ON = 1.25;

/** A pack's twist, in quarter turns, once each pick from `from` to `to` is woven. */
export interface TwistCurve {
  kind: 'written' | 'planned' | 'swivels';
  from: number;
  thickTo: number;
  to: number;
  twistAt: (pick: number) => number;
  /** Picks to rule a line after: the ends of repeats, or of a plan's runs. */
  rules: number[];
  overAt: number | null;
}

/** Goes on until the pack has passed the limit, or has swung to and fro, or the band ends. */
export function twistCurve(forecast: Forecast, packIndex: number): TwistCurve {
  const { pack, overAt, firstPickOver } = forecast.packs[packIndex];
  const { picks, countAt } = runningTurns(pack);
  const end = forecast.totalPicks ?? Infinity;
  const least = LEAST_REPEATS * picks;
  if (pack.onSwivels) {
    const to = Math.min(end, least);
    return { kind: 'swivels', from: 0, thickTo: to, to, twistAt: () => 0, rules: [], overAt };
  }
  if (forecast.planned) {
    const { loom, ahead } = forecast.planned;
    const { strands } = loom.packs[packIndex];
    const from = ahead.pick - 1;
    const rules = reversalsOf(strands[0].lane, ahead, REVERSALS_SHOWN).map((pick) => pick - 1);
    const swung = rules.length === REVERSALS_SHOWN ? 0 : least;
    const span = Math.ceil((Math.max(from, ...rules) - from) * RUN_ON) + swung;
    const to = Math.min(end, from + span);
    const twistAt = (pick: number): number => twistOfMost(strands, pick);
    const dot = from === 0 && overAt !== null && overAt <= to ? overAt : null;
    return { kind: 'planned', from, thickTo: to, to, twistAt, rules, overAt: dot };
  }
  const wanted = Math.ceil(((firstPickOver ?? 0) * RUN_ON) / picks) * picks;
  const to = Math.min(end, Math.max(least, wanted));
  const repeats = to / picks;
  const rules = range(1, repeats <= MOST_REPEAT_RULES ? repeats - 1 : 1).map((at) => at * picks);
  return { kind: 'written', from: 0, thickTo: picks, to, twistAt: countAt, rules, overAt };
}

export interface TwistPlot {
  x: (pick: number) => number;
  y: (quarters: number) => number;
  /** SVG path data. */
  thick: string;
  thin: string;
}

export function twistPlot(
  { from, thickTo, to, twistAt }: TwistCurve,
  limitTurns: number,
  { width, height }: { width: number; height: number },
): TwistPlot {
  // Many picks can share a point's width; the two furthest of them keep every peak in the line.
  const step = Math.ceil((to - from) / width);
  const pointsOf = (first: number, last: number): [number, number][] => {
    const points: [number, number][] = [[first, twistAt(first)]];
    for (let start = first + 1; start <= last; start += step) {
      const end = Math.min(last, start + step - 1);
      const twists = range(start, end).map(twistAt);
      const [low, high] = [Math.min(...twists), Math.max(...twists)];
      const rising = twists[end - start] > twists[0];
      points.push([start, rising ? low : high], [end, rising ? high : low]);
    }
    return points;
  };
  const [thick, thin] = [pointsOf(from, thickTo), pointsOf(thickTo, to)];
  const twists = [...thick, ...thin].map(([, twist]) => twist);
  const margin = limitTurns * QUARTERS_PER_TURN * 1.3;
  const top = Math.max(margin, Math.max(...twists) + 2);
  const bottom = Math.min(-margin, Math.min(...twists) - 2);
  const x = (pick: number): number => ((pick - from) / (to - from)) * width;
  const y = (quarters: number): number => ((top - quarters) / (top - bottom)) * height;
  const path = (points: [number, number][]): string =>
    `M${points.map(([pick, twist]) => `${x(pick)} ${y(twist)}`).join('L')}`;
  return { x, y, thick: path(thick), thin: path(thin) };
}
