import { firstPickOutside, plainLeg } from './legs';
import { cachedBy } from './lists';
import { runningTurns } from './turns';
import type { Pack } from './types';

export const QUARTERS_PER_TURN = 4;

type TwistState = 'reverse' | 'peaks' | 'builds' | 'balanced' | 'swivels';

/** A pack's twist over one repeat, in quarter turns, with forward positive. */
export interface PackTwist {
  state: TwistState;
  net: number;
  peak: number;
  peakPick: number;
  /** Counted on through later repeats. Null if the pack never passes the limit. */
  firstPickOver: number | null;
}

export function isOverLimit(quarters: number, limitTurns: number): boolean {
  return Math.abs(quarters) > limitTurns * QUARTERS_PER_TURN;
}

function firstPickOfSize(pack: Pack, size: number): number {
  return firstPickOutside(plainLeg(runningTurns(pack), 1, 0), 0, { low: 1 - size, high: size - 1 });
}

function stateOf(pack: Pack, net: number, over: boolean): TwistState {
  if (pack.onSwivels) return 'swivels';
  if (net === 0) return over ? 'peaks' : 'balanced';
  return over ? 'reverse' : 'builds';
}

const twistByLimit = cachedBy<Pack, PackTwist[]>(() => []);

export function packTwist(pack: Pack, limitTurns: number): PackTwist {
  return (twistByLimit(pack)[limitTurns] ??= measureTwist(pack, limitTurns));
}

function measureTwist(pack: Pack, limitTurns: number): PackTwist {
  const { net, lowest, highest } = runningTurns(pack);
  const peak = Math.max(highest, -lowest);
  const firstPickOver = firstPickOfSize(pack, limitTurns * QUARTERS_PER_TURN + 1);
  return {
    state: stateOf(pack, net, isOverLimit(peak, limitTurns)),
    net,
    peak,
    peakPick: firstPickOfSize(pack, peak),
    firstPickOver: firstPickOver === Infinity ? null : firstPickOver,
  };
}
