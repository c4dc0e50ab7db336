import { clamp } from './lists';
import { followDesignFrom, followsDesign, freshHistory } from './stretches';
import { picksPerRepeat } from './turns';
import type { Band } from './types';
import { picksForLength } from './warp';
import type { LastWoven, WeaveHistory, WeaveSession } from './weaveTypes';

type Extension = WeaveHistory['extension'];

function totalWith({ design, warp }: Band, extension: Extension): number | null {
  const slipPicks = picksForLength(warp);
  if (slipPicks === null) return null;
  const extended = extension && warp.lengthCm! >= extension.lengthCm ? extension.picks : 0;
  const picks = picksPerRepeat(design);
  return Math.ceil(Math.max(slipPicks, extended) / picks) * picks;
}

/** Only a shorter length moves the end back behind the weaver. Any other change extends the band. */
function extensionFor(session: WeaveSession, band: Band): Extension {
  const { lengthCm } = band.warp;
  const { lastWoven, history } = session;
  if (lengthCm === null || lengthCm < (lastWoven?.lengthCm ?? Infinity)) return history.extension;
  const picks = placeOf(session);
  return totalWith(band, history.extension)! < picks ? { picks, lengthCm } : history.extension;
}

/** In whole repeats, with any that the weave has added. Null while the band has no length. */
export function totalPicksOf(band: Band, session?: WeaveSession): number | null {
  return totalWith(band, session ? extensionFor(session, band) : null);
}

/** The pick to weave now. The one past a shortened band's end is kept until the weaver moves. */
export function placeOf(session: Pick<WeaveSession, 'currentPick' | 'totalPicks'>): number {
  return Math.min(session.currentPick, session.totalPicks ?? Infinity);
}

/** The pick that the loom opens on, for a band that may have been edited since it was woven. */
export function placeOnBand(session: WeaveSession, band: Band): number {
  return placeOf({ ...session, totalPicks: totalPicksOf(band, session) });
}

export function lastWovenOf({ design, warp: { lengthCm, picksPerCm } }: Band): LastWoven {
  return { design, lengthCm, picksPerCm };
}

function isSameLength({ lengthCm, picksPerCm }: LastWoven, { warp }: Band): boolean {
  return lengthCm === warp.lengthCm && picksPerCm === warp.picksPerCm;
}

export function startSession(band: Band, limitTurns: number, now: string): WeaveSession {
  return {
    bandId: band.id,
    currentPick: 1,
    totalPicks: totalPicksOf(band),
    unweaving: false,
    view: null,
    history: freshHistory(band.design, limitTurns),
    lastWoven: lastWovenOf(band),
    updatedAt: now,
  };
}

/**
 * The weave as it goes on with today's band. This is stored only when the weaver acts at the loom,
 * so an edit that is taken back, or a length that is half typed, leaves no trace.
 */
export function resumeSession(session: WeaveSession, band: Band, limitTurns: number): WeaveSession {
  const { design } = band;
  const { currentPick, lastWoven } = session;
  const extension = extensionFor(session, band);
  const unedited = lastWoven?.beforeEdit?.history;
  const follows = (past: WeaveHistory): boolean => followsDesign(past, design, limitTurns);
  const takenBack = unedited && !follows(session.history) && follows(unedited);
  let history = takenBack ? unedited : session.history;
  if (extension !== history.extension) history = { ...history, extension };
  if (!follows(history)) {
    history = followDesignFrom(history, design, currentPick, limitTurns);
  }
  const sameBand = lastWoven?.design === design && isSameLength(lastWoven, band) && !unedited;
  return {
    ...session,
    totalPicks: totalWith(band, extension),
    history,
    lastWoven: sameBand ? lastWoven : lastWovenOf(band),
  };
}

/** Changes the place and nothing else. */
export function goToPick(session: WeaveSession, pick: number): WeaveSession {
  const currentPick = clamp(pick, 1, session.totalPicks ?? Infinity);
  return currentPick === session.currentPick ? session : { ...session, currentPick };
}

export function moveBy(session: WeaveSession, picks: number): WeaveSession {
  return goToPick(session, placeOf(session) + picks);
}

/** With pick 1 out there is nothing left to unweave. */
export function unweavePick(session: WeaveSession): WeaveSession {
  const back = moveBy(session, -1);
  return { ...back, unweaving: back.currentPick > 1 };
}

export function startAgain(session: WeaveSession, band: Band, limitTurns: number): WeaveSession {
  return { ...startSession(band, limitTurns, session.updatedAt), view: session.view };
}

/** Today's turning, and a fresh plan if there is one, from the current pick. */
export function turnAfresh(session: WeaveSession, band: Band, limitTurns: number): WeaveSession {
  const currentPick = placeOf(session);
  const history = followDesignFrom(session.history, band.design, currentPick, limitTurns);
  return { ...session, currentPick, history };
}

export function weaveAnotherRepeat(session: WeaveSession, { design, warp }: Band): WeaveSession {
  if (warp.lengthCm === null || session.totalPicks === null) return session;
  const picks = session.totalPicks + picksPerRepeat(design);
  return {
    ...session,
    currentPick: placeOf(session),
    totalPicks: picks,
    history: { ...session.history, extension: { picks, lengthCm: warp.lengthCm } },
  };
}
