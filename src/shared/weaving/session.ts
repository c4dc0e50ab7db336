import { clamp } from './lists';
import { followDesignFrom, forgetOldTurnsFrom, stretchOf, turnsLike } from './stretches';
import { picksPerRepeat } from './turns';
import type { Band, Design, WeaveHistory, WeaveSession } from './types';
import { picksForLength } from './warp';

/** What changed between leaving a weave and opening it again. */
export interface PatternChange {
  /** The pick that the weaver was on, if the band now ends before it. */
  clampedFrom: number | null;
}

function threadingOf(design: Design): string {
  return design.cards.map(({ holes, slant }) => holes.join('') + slant).join();
}

/** In whole repeats. Null while the band has no length. */
export function totalPicksOf(band: Band, history?: WeaveHistory): number | null {
  const slipPicks = picksForLength(band.warp);
  if (slipPicks === null) return null;
  const wanted = history?.extension?.slipPicks === slipPicks ? history.extension.to : slipPicks;
  const picks = picksPerRepeat(band.design);
  return Math.ceil(wanted / picks) * picks;
}

export function startSession(band: Band, now: string): WeaveSession {
  return {
    bandId: band.id,
    currentPick: 1,
    totalPicks: totalPicksOf(band),
    history: {
      stretches: [stretchOf(band.design, 1)],
      marks: [],
      threading: threadingOf(band.design),
      extension: null,
    },
    updatedAt: now,
  };
}

/**
 * Brings a weave up to date with its band. The editor never touches a session, so an edit that is
 * undone, or a length that is half typed, leaves no trace on the weave.
 */
export function resumeSession(
  session: WeaveSession,
  band: Band,
): { session: WeaveSession; change: PatternChange | null } {
  const totalPicks = totalPicksOf(band, session.history);
  const threading = threadingOf(band.design);
  const unchanged =
    totalPicks === session.totalPicks &&
    threading === session.history.threading &&
    turnsLike(session.history, band.design);
  if (unchanged) return { session, change: null };

  const currentPick = Math.min(session.currentPick, totalPicks ?? Infinity);
  const history = { ...followDesignFrom(session.history, band.design, currentPick), threading };
  return {
    session: { ...session, currentPick, totalPicks, history },
    change: { clampedFrom: currentPick < session.currentPick ? session.currentPick : null },
  };
}

export function goToPick(session: WeaveSession, pick: number): WeaveSession {
  const currentPick = clamp(pick, 1, session.totalPicks ?? Infinity);
  if (currentPick === session.currentPick) return session;
  return { ...session, currentPick, history: forgetOldTurnsFrom(session.history, currentPick) };
}

export function weaveAnotherRepeat(session: WeaveSession, band: Band): WeaveSession {
  const slipPicks = picksForLength(band.warp);
  if (slipPicks === null || session.totalPicks === null) return session;
  const to = session.totalPicks + picksPerRepeat(band.design);
  return {
    ...session,
    totalPicks: to,
    history: { ...session.history, extension: { slipPicks, to } },
  };
}
