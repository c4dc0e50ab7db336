import { lanesOf, zerosOf } from './lanes';
import { twistAlert, twistOfMost, type Strand, type TwistAlert } from './loomTwist';
import { rotation, topHoles, type Cloth } from './stitches';
import { turnAt, type TurnCounter } from './turns';
import type { Design, Pack, Turn, WeaveHistory } from './types';

interface LoomPack {
  pack: Pack;
  cards: number[];
  /** More than one only if cards have changed packs during the weave. */
  strands: (Strand & { cards: number[] })[];
  twistAt: TurnCounter;
}

/** The real loom: the design with this weave's old turns, reversals and untwists. */
export interface Loom {
  cloth: Cloth;
  packs: LoomPack[];
}

export interface TopHoles {
  far: string;
  near: string;
  cards: number[];
}

/** What to do with one pack on one pick, and how it stands afterwards. */
export interface PackStep {
  pack: Pack;
  cards: number[];
  turn: Turn;
  changed: boolean;
  tops: TopHoles[];
  twist: number;
  alert: TwistAlert | null;
}

export function loomOf(design: Design, history: WeaveHistory): Loom {
  const lanes = lanesOf(history);
  const zeros = zerosOf(history.marks);
  const packs = new Map<string, LoomPack>();
  for (const pack of design.packs) {
    const strands: LoomPack['strands'] = [];
    packs.set(pack.id, { pack, cards: [], strands, twistAt: (pick) => twistOfMost(strands, pick) });
  }
  const counters = design.cards.map((card, index) => {
    const { cards, strands } = packs.get(card.packId)!;
    const lane = lanes.get(card.id)!;
    const zero = zeros[card.id] ?? 0;
    const alike = strands.find((strand) => strand.lane === lane && strand.zero === zero);
    if (alike) alike.cards.push(index + 1);
    else strands.push({ lane, zero, cards: [index + 1] });
    cards.push(index + 1);
    return lane.countAt;
  });
  return {
    cloth: { palette: design.palette, cards: design.cards, counters },
    packs: [...packs.values()],
  };
}

function topsOf({ strands }: LoomPack, pick: number): TopHoles[] {
  const byRotation = new Map<number, TopHoles>();
  for (const { lane, cards } of strands) {
    const quarters = rotation(lane.countAt(pick));
    const together = [...(byRotation.get(quarters)?.cards ?? []), ...cards].sort((a, b) => a - b);
    byRotation.set(quarters, { ...topHoles(quarters), cards: together });
  }
  return [...byRotation.values()];
}

export function stepsAt(loom: Loom, pick: number, limit: number, total: number | null): PackStep[] {
  return loom.packs.map((loomPack) => {
    const { pack, cards, strands, twistAt } = loomPack;
    const turn = turnAt(strands[0].lane.countAt, pick);
    return {
      pack,
      cards,
      turn,
      changed: pick > 1 && strands.some(({ lane }) => turnAt(lane.countAt, pick - 1) !== turn),
      tops: topsOf(loomPack, pick),
      twist: twistAt(pick),
      alert: pack.onSwivels ? null : twistAlert(strands, pick, limit, total ?? Infinity),
    };
  });
}

export function cardsTurning(steps: PackStep[], turn: Turn): number[] {
  return steps.flatMap((step) => (step.turn === turn ? step.cards : [])).sort((a, b) => a - b);
}
