import { resumeSession, startSession, type PatternChange } from '../weaving/session';
import type { Band, WeaveSession } from '../weaving/types';
import { sessionChanged, sessionEnded } from './librarySlice';
import { offerUndo } from './noticesSlice';
import type { Thunk } from './store';

export type WeaveChange = (session: WeaveSession, band: Band) => WeaveSession;

function putSession(changed: WeaveSession): Thunk {
  return (dispatch, _, { repository, saver }) => {
    const session = { ...changed, updatedAt: new Date().toISOString() };
    dispatch(sessionChanged(session));
    saver.save(`session ${session.bandId}`, () => repository.saveSession(session));
  };
}

/** Must come before the weave screen shows, as that draws the session and the band together. */
export function openWeave(bandId: string): Thunk<PatternChange | null> {
  return (dispatch, getState) => {
    const { bands, sessions } = getState().library;
    const stored = sessions[bandId];
    if (!stored) {
      dispatch(putSession(startSession(bands[bandId]!, new Date().toISOString())));
      return null;
    }
    const { session, change } = resumeSession(stored, bands[bandId]!);
    if (change) dispatch(putSession(session));
    return change;
  };
}

/** Works on the stored session, not the drawn one, so taps faster than the screen all count. */
export function changeWeave(bandId: string, change: WeaveChange): Thunk {
  return (dispatch, getState) => {
    const { bands, sessions } = getState().library;
    const before = sessions[bandId];
    if (!before) return;
    const session = change(before, bands[bandId]!);
    if (session !== before) dispatch(putSession(session));
  };
}

export function finishWeave(bandId: string): Thunk {
  return (dispatch, getState, { repository, saver }) => {
    const { bands, sessions } = getState().library;
    dispatch(sessionEnded(bandId));
    saver.save(`session ${bandId}`, () => repository.deleteSession(bandId));
    dispatch(offerUndo(`Finished ${bands[bandId]!.name}.`, putSession(sessions[bandId]!)));
  };
}
