import { LIMITS } from './limits';
import { rewriteTurns } from './pickEdits';
import { isOneColour } from './stitches';
import { mirrorImage, opposite, packById, picksPerRepeat, runningTurns } from './turns';
import { QUARTERS_PER_TURN } from './twist';
import type { Design, Pack, Turn } from './types';

/** What a balance would do. Each one only appends picks. */
export interface BalancePlan {
  design: Design;
  added: number;
  /** Picks in the repeat afterwards, which may be more than a repeat holds. */
  needs: number;
  fits: boolean;
}

export interface TwistChange {
  pack: Pack;
  before: number;
  after: number;
  worse: boolean;
}

const netOf = (pack: Pack): number => runningTurns(pack).net;
const lastTurn = ({ turns }: Pack): Turn => turns[turns.length - 1] as Turn;
const unwindingTurn = (pack: Pack): Turn => (netOf(pack) > 0 ? 'B' : 'F');
const needsBalance = (pack: Pack): boolean => !pack.onSwivels && netOf(pack) !== 0;
const getsWorse = (pack: Pack, net: number): boolean =>
  !pack.onSwivels && Math.abs(net) > Math.abs(netOf(pack));

function appending(before: Design, more: (pack: Pack) => string): BalancePlan {
  const design = rewriteTurns(before, (pack) => pack.turns + more(pack));
  const needs = picksPerRepeat(design);
  return { design, added: needs - picksPerRepeat(before), needs, fits: needs <= LIMITS.picks.max };
}

export function packsToBalance(design: Design): Pack[] {
  return design.packs.filter(needsBalance);
}

export function balancePack(design: Design, packId: string): BalancePlan {
  const added = Math.abs(netOf(packById(design, packId)));
  return appending(design, (pack) =>
    (pack.id === packId ? unwindingTurn(pack) : lastTurn(pack)).repeat(added),
  );
}

/** How many other packs Balance would leave more twisted, found without writing out its picks. */
export function packsTwistedByBalancing({ packs }: Design, balanced: Pack): number {
  const added = Math.abs(netOf(balanced));
  return packs.filter((pack) => {
    const gain = lastTurn(pack) === 'F' ? added : -added;
    return pack !== balanced && getsWorse(pack, netOf(pack) + gain);
  }).length;
}

/** One-colour cards look the same whichever way they turn, so they can unwind by themselves. */
export function onlyBordersNeedBalance(design: Design): boolean {
  const unbalanced = new Set(packsToBalance(design).map((pack) => pack.id));
  return design.cards.every((card) => !unbalanced.has(card.packId) || isOneColour(card));
}

export function balanceKeepingPattern(design: Design): BalancePlan {
  if (onlyBordersNeedBalance(design)) {
    return appending(design, (pack) =>
      needsBalance(pack) ? [...pack.turns].map(opposite).join('') : pack.turns,
    );
  }
  return appending(design, (pack) => mirrorImage(pack.turns));
}

/** Fills an even number of picks without gaining twist or straying more than one turn. */
function outAndBack(out: Turn, picks: number): string {
  const run = (length: number): string => out.repeat(length) + opposite(out).repeat(length);
  const half = picks / 2;
  const wholeRuns = Math.floor(half / QUARTERS_PER_TURN);
  return run(QUARTERS_PER_TURN).repeat(wholeRuns) + run(half % QUARTERS_PER_TURN);
}

/** Every net has the parity of the pick count, so what is left after unwinding is always even. */
export function balanceInFewestPicks(design: Design): BalancePlan {
  const added = Math.max(0, ...packsToBalance(design).map((pack) => Math.abs(netOf(pack))));
  return appending(design, (pack) => {
    if (pack.onSwivels || added === 0) return pack.turns.slice(0, added);
    const unwinding = Math.abs(netOf(pack));
    const turn = unwinding > 0 ? unwindingTurn(pack) : lastTurn(pack);
    return turn.repeat(unwinding) + outAndBack(turn, added - unwinding);
  });
}

export function twistChanges(before: Design, after: Design): TwistChange[] {
  return after.packs
    .map((pack, index) => {
      const [from, to] = [netOf(before.packs[index]), netOf(pack)];
      const worse = getsWorse(before.packs[index], to);
      return { pack, before: from, after: to, worse };
    })
    .filter((change) => change.before !== change.after);
}
