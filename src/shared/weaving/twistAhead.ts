import type { Lane } from './lanes';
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

function reversalsAmong(lanes: Lane[], ahead: Ahead, most: number): number[] {
  const picks: number[] = [];
  for (let { pick } = ahead; picks.length < most; pick = picks[picks.length - 1] + 1) {
    const rounds = lanes.flatMap((lane) => nextTurnRound(lane, { ...ahead, pick }) ?? []);
    if (rounds.length === 0) break;
    const ofPattern = rounds.find(({ by }) => by === 'pattern');
    picks.push(ofPattern?.pick ?? Math.min(...rounds.map((round) => round.pick)));
  }
  return picks;
}

/** The next picks on which these cards reverse, whether or not the band is that long. */
export function reversalsOf(lane: Lane, ahead: Ahead, most: number): number[] {
  return reversalsAmong([lane], { ...ahead, lastPick: Infinity }, most);
}

/** The next picks on which the pattern turns round or, if it never does, any border. */
export function comingReversals(loom: Loom, ahead: Ahead, most: number): number[] {
  return reversalsAmong([...new Set(loom.lanes)], ahead, most);
}

/** A trial of a plan is drawn as far as these, whether or not the band is that long. */
export function nextTwoReversals(loom: Loom, ahead: Ahead): number[] {
  return comingReversals(loom, { ...ahead, lastPick: Infinity }, 2);
}
