import { removeMark } from '../weaving/marks';
import { afterMove } from '../weaving/moves';
import { patternChangeOf } from '../weaving/patternChange';
import { resumeSession, startSession } from '../weaving/session';
import type { Band } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';
import { changeBand } from './bandActions';
import { amendDesign, editDesign, type Edit } from './editActions';
import { sessionChanged, sessionEnded } from './librarySlice';
import { offerUndo } from './noticesSlice';
import type { Thunk } from './store';

export type WeaveChange = (session: WeaveSession, band: Band, limitTurns: number) => WeaveSession;

function putSession(changed: WeaveSession): Thunk {
  return (dispatch, _, { repository, saver }) => {
    const session = { ...changed, updatedAt: new Date().toISOString() };
    dispatch(sessionChanged(session));
    saver.save(`session ${session.bandId}`, () => repository.saveSession(session));
  };
}

/** Begins a weave, unless the band is already on the loom. */
export function startWeave(bandId: string): Thunk {
  return (dispatch, getState) => {
    const { library, settings } = getState();
    if (library.sessions[bandId]) return;
    dispatch(putSession(startSession(library.bands[bandId]!, settings.twistLimit, '')));
  };
}

/**
 * Works on the stored session, not the drawn one, so taps faster than the screen all count. Any
 * edit to the band since it was last woven becomes part of the weave with this change.
 */
export function changeWeave(bandId: string, change: WeaveChange): Thunk {
  return (dispatch, getState) => {
    const { library, settings } = getState();
    const [band, stored] = [library.bands[bandId]!, library.sessions[bandId]];
    if (!stored) return;
    const resumed = resumeSession(stored, band, settings.twistLimit);
    const session = change(resumed, band, settings.twistLimit);
    if (session !== resumed) dispatch(putSession(session));
  };
}

/** For a change of place alone, which leaves an edit open to be taken back until it is woven. */
export function moveOnLoom(bandId: string, move: (session: WeaveSession) => WeaveSession): Thunk {
  return (dispatch, getState) => {
    const stored = getState().library.sessions[bandId];
    dispatch(
      changeWeave(bandId, (resumed, band) => {
        const moved = move(resumed);
        return moved === resumed ? resumed : afterMove(stored!, resumed, moved, band);
      }),
    );
  };
}

/** How the loom is shown. An edit to the band can still be taken back afterwards. */
export function showLoom(
  bandId: string,
  change: Partial<Pick<WeaveSession, 'view' | 'unweaving'>>,
): Thunk {
  return (dispatch, getState) =>
    dispatch(putSession({ ...getState().library.sessions[bandId]!, ...change }));
}

/** Stores the weave as the loom draws it. The copy is what makes it count as a change. */
export function keepChangeSinceWoven(bandId: string): Thunk {
  return changeWeave(bandId, (resumed) => ({ ...resumed }));
}

/** A switch on the band that is set at the loom: no step of the editor's Undo, and no news. */
export function switchAtLoom(bandId: string, edit: Edit): Thunk {
  return (dispatch) => {
    dispatch(amendDesign(bandId, edit));
    dispatch(keepChangeSinceWoven(bandId));
  };
}

/** For a change that loses work: it says so, and offers Undo. */
export function changeWeaveUndoably(bandId: string, change: WeaveChange, text: string): Thunk {
  return (dispatch, getState) => {
    const before = getState().library.sessions[bandId]!;
    dispatch(changeWeave(bandId, change));
    dispatch(offerUndo(text, putSession(before)));
  };
}

export function removeFromWeave(bandId: string, markIndex: number, text: string): Thunk {
  return changeWeaveUndoably(
    bandId,
    (session, band, limitTurns) => removeMark(session, band, limitTurns, markIndex),
    text,
  );
}

/** Puts the band back as it was last woven. The editor's Undo brings back an edit, not a length. */
export function undoChangeSinceWoven(bandId: string): Thunk {
  return (dispatch, getState) => {
    const { bands, sessions } = getState().library;
    const [band, stored] = [bands[bandId]!, sessions[bandId]!];
    const { design, ...size } = stored.lastWoven!;
    const warp = { ...band.warp, ...size };
    // If the length was all that the note spoke of, new shades and names stay.
    if (patternChangeOf(stored, { ...band, warp })) dispatch(editDesign(bandId, () => design));
    dispatch(changeBand(bandId, { warp }));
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
