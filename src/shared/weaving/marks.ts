import { lanesOf } from './lanes';
import { removed } from './lists';
import { placeOf, turnAfresh } from './session';
import type { Band } from './types';
import type { Mark, Reversal, WeaveHistory, WeaveSession } from './weaveTypes';

function withMarks(session: WeaveSession, marks: Mark[]): WeaveSession {
  return { ...session, history: { ...session.history, marks } };
}

/** A plan is made for the twist on the loom, so it is made again when a mark changes that. */
function replanned(session: WeaveSession, band: Band, limitTurns: number): WeaveSession {
  return band.design.reverseForMe === 'off' ? session : turnAfresh(session, band, limitTurns);
}

/** The reversal or flip that these cards already have on a pick. A second would cancel it. */
export function reversalAt(
  { marks }: WeaveHistory,
  cardIds: string[],
  pick: number,
): Reversal | undefined {
  return marks.find(
    (mark): mark is Reversal =>
      mark.kind !== 'untwist' &&
      mark.pick === pick &&
      cardIds.every((id) => mark.cardIds.includes(id)),
  );
}

export function reverseCards(session: WeaveSession, reversal: Reversal): WeaveSession {
  const { history } = session;
  if (reversalAt(history, reversal.cardIds, reversal.pick)) return session;
  return withMarks(session, [...history.marks, reversal]);
}

export function untwistCards(
  session: WeaveSession,
  band: Band,
  limitTurns: number,
  cardIds: string[],
): WeaveSession {
  const pick = placeOf(session);
  const lanes = lanesOf(session.history);
  const zeros = cardIds.map((id) => [id, lanes.get(id)!.countAt(pick - 1)]);
  const untwist: Mark = { kind: 'untwist', pick, zeroByCard: Object.fromEntries(zeros) };
  return replanned(withMarks(session, [...session.history.marks, untwist]), band, limitTurns);
}

/** Removing a reversal says that it never happened. Threads combed out since then still are. */
export function removeMark(
  session: WeaveSession,
  band: Band,
  limitTurns: number,
  markIndex: number,
): WeaveSession {
  const { history } = session;
  const kept = removed(history.marks, markIndex);
  const before = lanesOf(history);
  const after = lanesOf({ ...history, marks: kept });
  const marks = kept.map((mark, at) => {
    if (mark.kind !== 'untwist' || at < markIndex) return mark;
    const zeros = Object.entries(mark.zeroByCard).map(([id, zero]) => {
      const countIn = (lanes: typeof before): number => lanes.get(id)?.countAt(mark.pick - 1) ?? 0;
      return [id, zero + countIn(after) - countIn(before)];
    });
    return { ...mark, zeroByCard: Object.fromEntries(zeros) };
  });
  return replanned(withMarks(session, marks), band, limitTurns);
}
