import { lanesOf } from './lanes';
import { removed } from './lists';
import { packById, picksPerRepeat, placeInRepeat } from './turns';
import type { Design, Mark, WeaveSession } from './types';

function withMarks(session: WeaveSession, marks: Mark[]): WeaveSession {
  return { ...session, history: { ...session.history, marks } };
}

export function firstPickOfNextRepeat(design: Design, pick: number): number {
  const picks = picksPerRepeat(design);
  return placeInRepeat(pick, picks).repeat * picks + 1;
}

export function reversePack(
  session: WeaveSession,
  design: Design,
  packId: string,
  pick: number,
): WeaveSession {
  const { marks } = session.history;
  // Two reversals on one pick cancel out, and listing both would only confuse.
  const twin = marks.findIndex(
    (mark) => mark.kind === 'reversal' && mark.packId === packId && mark.pick === pick,
  );
  if (twin >= 0) return withMarks(session, removed(marks, twin));
  const packName = packById(design, packId).name;
  return withMarks(session, [...marks, { kind: 'reversal', pick, packId, packName }]);
}

export function untwistPack(session: WeaveSession, design: Design, packId: string): WeaveSession {
  const { currentPick: pick, history } = session;
  const lanes = lanesOf(history);
  const zeroByCard = Object.fromEntries(
    design.cards
      .filter((card) => card.packId === packId)
      .map(({ id }) => [id, lanes.get(id)!.countAt(pick - 1)]),
  );
  const packName = packById(design, packId).name;
  const untwist: Mark = { kind: 'untwist', pick, packId, packName, zeroByCard };
  return withMarks(session, [...history.marks, untwist]);
}

/** Removing a reversal says that it never happened. Threads combed out since then still are. */
export function removeMark(session: WeaveSession, index: number): WeaveSession {
  const { history } = session;
  const marks = history.marks.map((mark, at) => {
    if (mark.kind !== 'untwist' || at <= index) return mark;
    const earlier = history.marks.slice(0, at);
    const before = lanesOf({ ...history, marks: earlier });
    const after = lanesOf({ ...history, marks: removed(earlier, index) });
    const zeros = Object.entries(mark.zeroByCard).map(([id, zero]) => {
      const countIn = (lanes: typeof before): number => lanes.get(id)?.countAt(mark.pick - 1) ?? 0;
      return [id, zero + countIn(after) - countIn(before)];
    });
    return { ...mark, zeroByCard: Object.fromEntries(zeros) };
  });
  return withMarks(session, removed(marks, index));
}
