import { firstPickOutside, plainLeg } from './legs';
import { range } from './lists';
import { rotation } from './stitches';
import { runningBackwards, runningTurns, type RunningTurns } from './turns';
import type { Pack } from './types';
import type { Bounds, Sign, Swing } from './weaveTypes';

/** A pack with the twist of its cards, in quarter turns, such that a written F adds to it. */
export interface StandingPack {
  pack: Pack;
  twist: Bounds;
}

/** A pack that counts towards the limit. Its cards' twist at a position is these plus the count. */
interface Held extends Bounds {
  turns: RunningTurns;
}

const mostOf = (packs: Held[], size: (pack: Held) => number): number =>
  packs.reduce((most, pack) => Math.max(most, size(pack)), 0);

const twistAt = (packs: Held[], position: number): number =>
  mostOf(packs, ({ turns, low, high }) => {
    const count = turns.countAt(position);
    return Math.max(high + count, -low - count);
  });

/** Repeat 0 runs from position 0. */
const peakIn = (packs: Held[], repeat: number): number =>
  mostOf(packs, ({ turns: { net, lowest, highest }, low, high }) =>
    Math.max(high + repeat * net + highest, -low - repeat * net - lowest),
  );

/** Where a V-shaped cost is least. */
function cheapest(cost: (repeat: number) => number, { low, high }: Bounds): number {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (cost(middle) <= cost(middle + 1)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The furthest positions on each side of one that is within the limit, with no pack over it. */
function runWithin(packs: Held[], position: number, edge: number): Bounds {
  const reach = (direction: Sign): number =>
    Math.min(
      ...packs.map(({ turns, low, high }) => {
        const count = turns.countAt(position);
        const chart = direction > 0 ? turns : runningBackwards(turns);
        const room = { low: -edge - low - count, high: edge - high - count };
        return firstPickOutside(plainLeg(chart, 1, direction * position), 1, room) - 1;
      }),
    );
  return { low: position - reach(-1), high: position + reach(1) };
}

/** Whether a run has the same turns from the same rotations as each row of one repeat. */
function holdsEveryRow(charts: RunningTurns[], run: Bounds, repeatStart: number): boolean {
  const alike = (a: number, b: number): boolean =>
    charts.every(({ countAt }) => {
      const apart = countAt(a) - countAt(b);
      return rotation(apart) === 0 && countAt(a + 1) - countAt(b + 1) === apart;
    });
  const inRun = range(run.low, run.high - 1);
  return range(repeatStart, repeatStart + charts[0].picks - 1).every(
    (row) => (row >= run.low && row < run.high) || inRun.some((other) => alike(row, other)),
  );
}

/** A repeat that is written as one motif twice over can turn round between the two. */
function motifRows(packs: Pack[]): number {
  const rows = packs[0].turns.length;
  const repeatsEvery = (size: number): boolean =>
    rows % size === 0 && packs.every(({ turns }) => turns.startsWith(turns.slice(size)));
  return range(1, rows).find(repeatsEvery)!;
}

/**
 * Where the pattern turns round, or null if it gains no twist. It swings about the repeat with the
 * least twist, which from pick 1 is the first. `edge` is the limit in quarter turns.
 */
export function planSwing(
  pattern: StandingPack[],
  { start, direction }: Pick<Swing, 'start' | 'direction'>,
  edge: number,
): Swing | null {
  const held = pattern
    .filter(({ pack }) => !pack.onSwivels)
    .map(({ pack, twist }): Held => {
      const turns = runningTurns(pack);
      const count = turns.countAt(start);
      return { turns, low: twist.low - count, high: twist.high - count };
    });
  const gaining = held.filter(({ turns }) => turns.net !== 0);
  if (gaining.length === 0) return null;

  const rows = gaining[0].turns.picks;
  const furthest = 2 * peakIn(gaining, 0) + rows;
  const everywhere = { low: -furthest, high: furthest };
  const slackest = cheapest((repeat) => twistAt(gaining, repeat * rows), everywhere);
  const startsUntwisted = twistAt(gaining, slackest * rows) === 0;
  const home = startsUntwisted ? slackest : cheapest((at) => peakIn(gaining, at), everywhere);
  const repeat = { low: home * rows, high: (home + 1) * rows };

  /** A pattern that is past a bound goes on to the end of its motif before it heads back. */
  const between = ({ low, high }: Bounds, motif: number): Swing => {
    const firstTurn =
      direction > 0
        ? Math.max(high, Math.ceil(start / motif) * motif)
        : Math.min(low, Math.floor(start / motif) * motif);
    return { start, direction, firstTurn: firstTurn + 0, low: low + 0, high: high + 0 };
  };
  const motif = motifRows(pattern.map(({ pack }) => pack));

  if (peakIn(held, home) <= edge) {
    const { low, high } = runWithin(held, repeat.low, edge);
    const ends = { low: Math.ceil(low / rows) * rows, high: Math.floor(high / rows) * rows };
    return between(ends, motif);
  }
  const inRepeat = startsUntwisted ? [repeat.low] : range(repeat.low, repeat.high);
  const within = inRepeat.find((position) => twistAt(held, position) <= edge);
  if (within !== undefined) {
    const run = runWithin(held, within, edge);
    const charts = pattern.map(({ pack }) => runningTurns(pack));
    if (holdsEveryRow(charts, run, repeat.low)) return between(run, 1);
  }
  return between(repeat, motif);
}
