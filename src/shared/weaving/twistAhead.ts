import { range } from './lists';
import { nextTurnRound, type Loom, type LoomPack } from './loom';
import { firstPickOver, highestTwist, wayBack, type Ahead } from './loomTwist';
import type { Pack } from './types';

// By then every plan has worked off the twist that it began with.
const LONG_AFTER = 1e12;

/** How one pack's twist goes on, if the weaver does nothing more. */
export interface PackOutlook {
  /** In quarter turns. Infinity if it builds and the band has no end. */
  highest: number;
  /** The next pick that takes it over the limit, once it is within it. */
  overAt: number | null;
  /** If it is over the limit now, the highest that it goes before it comes back. */
  peakFirst: number | null;
  /** It is over the limit and does not come back. */
  stuck: boolean;
}

export function packOutlook({ strands }: LoomPack, ahead: Ahead): PackOutlook {
  const highest = highestTwist(strands, ahead.pick, ahead.lastPick);
  const back = wayBack(strands, ahead);
  if (typeof back === 'string') return { highest, overAt: null, peakFirst: null, stuck: true };
  const over = firstPickOver(strands, { ...ahead, pick: back });
  const peakFirst = back > ahead.pick ? highestTwist(strands, ahead.pick, back) : null;
  return { highest, overAt: over < Infinity ? over : null, peakFirst, stuck: false };
}

export interface HighestTwist {
  pack: Pack;
  quarters: number;
}

/** Among the packs that count towards the limit. Null if all are on swivels. */
export function highestOnLoom(loom: Loom, first: number, last: number): HighestTwist | null {
  let most: HighestTwist | null = null;
  for (const { pack, strands } of loom.packs) {
    const quarters = pack.onSwivels ? -1 : highestTwist(strands, first, last);
    if (quarters > (most?.quarters ?? -1)) most = { pack, quarters };
  }
  return most;
}

/** The most twist that a plan leaves in the long run, which only the motif can take over the limit. */
export function highestOnceSettled(loom: Loom): HighestTwist | null {
  return highestOnLoom(loom, LONG_AFTER, Infinity);
}

/** The next picks on which the pattern turns round or, if it never does, any border. */
export function comingReversals(loom: Loom, ahead: Ahead, count: number): number[] {
  const lanes = [...new Set(loom.lanes)];
  const picks: number[] = [];
  for (const index of range(0, count - 1)) {
    const pick = index === 0 ? ahead.pick : picks[index - 1] + 1;
    const rounds = lanes.flatMap((lane) => nextTurnRound(lane, { ...ahead, pick }) ?? []);
    if (rounds.length === 0) break;
    const ofPattern = rounds.find(({ by }) => by === 'pattern');
    picks.push(ofPattern?.pick ?? Math.min(...rounds.map((round) => round.pick)));
  }
  return picks;
}
