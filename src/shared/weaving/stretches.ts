import { coursesOf, lanesOf, zerosOf } from './lanes';
import { cachedBy } from './lists';
import { withPastForNewCards } from './newCards';
import { makePlan, planFitsPacks, planIsAsAsked, type Standing } from './plan';
import { setOffFrom } from './rows';
import { picksPerRepeat } from './turns';
import type { Design, Pack } from './types';
import type { Mark, Stretch, WeaveHistory } from './weaveTypes';

const cardIdsIn = ({ cards }: Design, packId: string): string[] =>
  cards.filter((card) => card.packId === packId).map(({ id }) => id);

/**
 * The card whose reversals a pack goes on with. A pack that was there keeps its own, so a card that
 * joins it turns with it. A new pack has those of the card that it was split off with.
 */
function leadOf(design: Design, { id, turns }: Pack, before?: Stretch): string {
  const cardIds = cardIdsIn(design, id);
  if (!before) return cardIds[0];
  const { packs, packIdByCard } = before;
  const wasIn = (cardId: string): boolean => packIdByCard[cardId] === id;
  return (
    cardIds.find(wasIn) ??
    Object.keys(packIdByCard).find(wasIn) ??
    cardIds.find((cardId) => packs[packIdByCard[cardId]]?.turns === turns) ??
    cardIds[0]
  );
}

function plainStretch(design: Design, from: number, position: number, before?: Stretch): Stretch {
  const packs = design.packs.map((pack) => {
    const fresh = { turns: pack.turns, leadCardId: leadOf(design, pack, before) };
    const old = before?.packs[pack.id];
    // The same object has its running turns cached.
    return [
      pack.id,
      old?.turns === fresh.turns && old.leadCardId === fresh.leadCardId ? old : fresh,
    ];
  });
  return {
    from,
    position,
    packs: Object.fromEntries(packs),
    packIdByCard: Object.fromEntries(design.cards.map((card) => [card.id, card.packId])),
    plan: null,
  };
}

/** How the cards stand before pick 1. */
export function untwisted({ packs }: Design): Standing {
  const standing = packs.map((pack) => ({ pack, twist: { low: 0, high: 0 }, sign: 1 as const }));
  return { start: 0, direction: 1, packs: standing };
}

export function freshHistory(design: Design, limitTurns: number): WeaveHistory {
  const plan = makePlan(design, limitTurns, untwisted(design));
  return { stretches: [{ ...plainStretch(design, 1, 0), plan }], marks: [], extension: null };
}

/** Whether the weave already goes on with today's packs, turning and plan. */
export function followsDesign(history: WeaveHistory, design: Design, limitTurns: number): boolean {
  const { packs, packIdByCard, plan } = history.stretches[history.stretches.length - 1];
  return (
    Object.keys(packIdByCard).length === design.cards.length &&
    design.cards.every((card) => packIdByCard[card.id] === card.packId) &&
    design.packs.every(({ id, turns }) => packs[id].turns === turns) &&
    planIsAsAsked(plan, design, limitTurns) &&
    (!plan || planFitsPacks(plan, design))
  );
}

/** Picks that were woven to another turning than today's, or with Reverse for me set otherwise. */
export interface OlderPicks {
  from: number;
  until: number;
  planAlone: boolean;
}

const olderPicksOf = cachedBy((stretches: Stretch[]): OlderPicks[] => {
  const now = stretches[stretches.length - 1];
  const cardIds = Object.keys(now.packIdByCard);
  const turnsIn = ({ packs, packIdByCard }: Stretch, cardId: string): string | undefined =>
    packs[packIdByCard[cardId]]?.turns;
  return stretches.slice(0, -1).flatMap((then, index) => {
    const until = stretches[index + 1].from - 1;
    const planAlone = cardIds.every((id) => turnsIn(then, id) === turnsIn(now, id));
    const samePlan =
      then.plan?.way === now.plan?.way && then.plan?.limitTurns === now.plan?.limitTurns;
    return until < then.from || (planAlone && samePlan)
      ? []
      : { from: then.from, until, planAlone };
  });
});

/** The first such picks that this one is among, or that lie ahead of it. */
export function olderPicksFrom({ stretches }: WeaveHistory, pick: number): OlderPicks | undefined {
  if (pick >= stretches[stretches.length - 1].from) return undefined;
  return olderPicksOf(stretches).find(({ until }) => until >= pick);
}

export function isPendingReversal(mark: Mark, pick: number): boolean {
  return mark.kind !== 'untwist' && mark.pick > pick;
}

/** Reversals still to come go with each pack's lead card, unless a plan takes their place. */
function marksFor({ from, packs, packIdByCard }: Stretch, marks: Mark[], planned: boolean): Mark[] {
  return marks.flatMap((mark) => {
    // Cards that are flipped on this pick stay flipped, whichever pack they go to.
    const done = mark.kind === 'untwist' || mark.pick < (mark.kind === 'flip' ? from + 1 : from);
    if (done) return [mark];
    if (planned && isPendingReversal(mark, from)) return [];
    const cardIds = Object.keys(packIdByCard).filter((id) =>
      mark.cardIds.includes(packs[packIdByCard[id]].leadCardId),
    );
    return cardIds.length > 0 ? [{ ...mark, cardIds }] : [];
  });
}

/** Each pack's real twist and present direction, read from a history that ends unplanned. */
function standingIn(history: WeaveHistory, design: Design): Standing['packs'] {
  const [before, { from, packs }] = history.stretches.slice(-2);
  const lanes = lanesOf(history);
  const zeros = zerosOf(history.marks);
  return design.packs.map((pack) => {
    const twists = cardIdsIn(design, pack.id).map((id) => {
      const { legAt, countAt } = lanes.get(id)!;
      return legAt(from).sign * (countAt(from - 1) - (zeros[id] ?? 0));
    });
    const course = coursesOf(before).get(before.packIdByCard[packs[pack.id].leadCardId]);
    return {
      pack,
      twist: { low: Math.min(...twists), high: Math.max(...twists) },
      sign: course?.legAt(from - 1).reversed ? -1 : 1,
    };
  });
}

/**
 * Woven picks are cloth: today's turning applies from this pick on, at the same row, and replaces
 * the later turns. If Reverse for me is on, it plans afresh from here.
 */
export function followDesignFrom(
  old: WeaveHistory,
  design: Design,
  pick: number,
  limitTurns: number,
): WeaveHistory {
  const history = withPastForNewCards(old, design.cards);
  const woven = history.stretches.filter(({ from }) => from <= pick);
  const before = woven[woven.length - 1];
  const { border, pattern, direction } = setOffFrom(before, pick, picksPerRepeat(design));
  const stretch = plainStretch(design, pick, pattern, before);
  const planned = design.reverseForMe !== 'off';
  const marks = marksFor(stretch, history.marks, planned);
  const plain = { ...history, marks, stretches: [...woven, stretch] };
  if (!planned) return plain;

  const standing = { start: pattern, direction, packs: standingIn(plain, design) };
  const plan = makePlan(design, limitTurns, standing)!;
  const position = plan.swing ? border : pattern;
  return { ...plain, stretches: [...woven, { ...stretch, position, plan }] };
}
