import { lanesOf, zerosOf, type Lane } from './lanes';
import type { Leg } from './legs';
import { twistAlert, twistOfMost, type Ahead, type Strand, type TwistAlert } from './loomTwist';
import { otherSlant, topHoles, type Cloth } from './stitches';
import { opposite, turnAt } from './turns';
import type { Card, Design, Pack, Slant, Turn } from './types';
import type { WeaveHistory } from './weaveTypes';

export interface LoomPack {
  pack: Pack;
  cardIds: string[];
  cardNumbers: number[];
  /** More than one only if cards have changed packs during the weave. */
  strands: (Strand & { cardNumbers: number[] })[];
}

/** The real loom: the design with this weave's old turns, plan and marks. */
export interface Loom {
  cloth: Cloth;
  /** One for each card, in card order. */
  lanes: Lane[];
  packs: LoomPack[];
}

export function loomOf(design: Design, history: WeaveHistory): Loom {
  const zeros = zerosOf(history.marks);
  const packs = new Map<string, LoomPack>(
    design.packs.map((pack) => [pack.id, { pack, cardIds: [], cardNumbers: [], strands: [] }]),
  );
  const lanes = design.cards.map((card, index) => {
    const { cardIds, cardNumbers, strands } = packs.get(card.packId)!;
    const lane = lanesOf(history).get(card.id)!;
    const zero = zeros[card.id] ?? 0;
    const alike = strands.find((strand) => strand.lane === lane && strand.zero === zero);
    if (alike) alike.cardNumbers.push(index + 1);
    else strands.push({ lane, zero, cardNumbers: [index + 1] });
    cardIds.push(card.id);
    cardNumbers.push(index + 1);
    return lane;
  });
  const counters = lanes.map((lane) => lane.countAt);
  return {
    cloth: { palette: design.palette, cards: design.cards, counters },
    lanes,
    packs: [...packs.values()],
  };
}

/** The way to turn the card. A flipped card's count runs against its arrow. */
function arrowAt({ legAt, countAt }: Lane, pick: number): Turn {
  const turn = turnAt(countAt, pick);
  return legAt(pick).flipped ? opposite(turn) : turn;
}

const flippedAt = (lane: Lane, pick: number): boolean => pick > 0 && lane.legAt(pick).flipped;

/** What one card does on one pick. */
export interface CardStep {
  turn: Turn;
  changed: boolean;
  /** The card is flipped before this turn. */
  flips: boolean;
}

function cardStep(lane: Lane, pick: number): CardStep {
  const turn = arrowAt(lane, pick);
  return {
    turn,
    changed: pick > 1 && arrowAt(lane, pick - 1) !== turn,
    flips: flippedAt(lane, pick) !== flippedAt(lane, pick - 1),
  };
}

function eachCard({ lanes }: Loom, stepOf: (lane: Lane) => CardStep): CardStep[] {
  const steps = new Map<Lane, CardStep>();
  return lanes.map((lane) => steps.get(lane) ?? steps.set(lane, stepOf(lane)).get(lane)!);
}

export function cardStepsAt(loom: Loom, pick: number): CardStep[] {
  return eachCard(loom, (lane) => cardStep(lane, pick));
}

/** The turns that take a pick out. A card that `flips` is flipped back after its turn. */
export function unweavingStepsAt(loom: Loom, pick: number): CardStep[] {
  return eachCard(loom, (lane) => {
    const { turn, flips } = cardStep(lane, pick);
    return { turn: opposite(turn), changed: false, flips };
  });
}

/** How a card stands. Holes are indexes into its `holes`. */
export interface CardStanding {
  card: Card;
  far: number;
  near: number;
  slant: Slant;
  flipped: boolean;
}

/** The cards as pick `woven` left them, and flipped as they are for the turn of pick `flippedFor`. */
export function cardsAfter(
  { lanes, cloth }: Loom,
  woven: number,
  flippedFor: number,
): CardStanding[] {
  return cloth.cards.map((card, index) => {
    const flipped = flippedAt(lanes[index], flippedFor);
    const slant = flipped ? otherSlant(card.slant) : card.slant;
    return { card, ...topHoles(lanes[index].countAt(woven), flipped), slant, flipped };
  });
}

/** A pick on which cards begin to twist the other way. */
export interface TurnRound {
  pick: number;
  by: 'reversal' | 'flip' | 'pattern';
}

type Way = Pick<Leg, 'reversed' | 'flipped' | 'backwards'>;
const AS_WRITTEN: Way = { reversed: false, flipped: false, backwards: false };

function turnRoundBetween(before: Way, after: Way): TurnRound['by'] | undefined {
  if (before.flipped !== after.flipped) return 'flip';
  const pattern = before.backwards !== after.backwards;
  // Both on one pick cancel out.
  if (pattern === (before.reversed !== after.reversed)) return undefined;
  return pattern ? 'pattern' : 'reversal';
}

export function nextTurnRound(lane: Lane, { pick, lastPick }: Ahead): TurnRound | null {
  let way = pick > 1 ? lane.legAt(pick - 1) : AS_WRITTEN;
  for (const leg of lane.legsBetween(pick, lastPick)) {
    const by = turnRoundBetween(way, leg);
    if (by) return { pick: leg.from, by };
    way = leg;
  }
  return null;
}

/** How a pack's twist stands once a pick is woven. */
export interface PackState extends LoomPack {
  twist: number;
  alert: TwistAlert | null;
  reversed: boolean;
  flipped: boolean;
  /** On this pick or the soonest after it. */
  turnRound: TurnRound | null;
}

export function packStatesAt(loom: Loom, ahead: Ahead): PackState[] {
  return loom.packs.map(({ pack, cardIds, cardNumbers, strands }) => {
    let [reversed, flipped] = [false, false];
    let turnRound: TurnRound | null = null;
    for (const { lane } of strands) {
      const next = nextTurnRound(lane, ahead);
      if (next && next.pick < (turnRound?.pick ?? Infinity)) turnRound = next;
      reversed ||= lane.legAt(ahead.pick).reversed;
      flipped ||= lane.legAt(ahead.pick).flipped;
    }
    const twist = twistOfMost(strands, ahead.pick);
    const alert = pack.onSwivels ? null : twistAlert(strands, ahead);
    return { pack, cardIds, cardNumbers, strands, twist, alert, reversed, flipped, turnRound };
  });
}
