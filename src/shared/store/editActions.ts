import isEqual from 'fast-deep-equal';
import { validDesign } from '../input/validBand';
import { designChange, type DesignChange } from '../weaving/designChange';
import { attempt, Refusal } from '../weaving/limits';
import type { Design } from '../weaving/types';
import { emptiedPacksPhrase } from '../words/threadingWords';
import { changeBand } from './bandActions';
import { offerUndo, toastShown } from './noticesSlice';
import type { State, Thunk } from './store';
import { undoStepsChanged, undoStepsOf } from './undoSlice';

export type Edit = (design: Design) => Design;

const designIn = (state: State, bandId: string): Design => state.library.bands[bandId]!.design;

/** One undo step. Gives the new design, or null if the edit was refused, which it explains. */
export function editDesign(bandId: string, edit: Edit): Thunk<Design | null> {
  return (dispatch, getState) => {
    const before = designIn(getState(), bandId);
    const design = attempt(() => validDesign(edit(before)));
    if (design instanceof Refusal) {
      dispatch(toastShown({ text: design.message }));
      return null;
    }
    if (isEqual(design, before)) return before;
    const { past } = undoStepsOf(getState().undo, bandId);
    dispatch(undoStepsChanged({ bandId, past: [...past, before], future: [] }));
    dispatch(changeBand(bandId, { design }));
    return design;
  };
}

/**
 * For an edit that may take a pack's last card, and with it the pack. One that overwrites or removes
 * work passes `done`, which is said with the offer of Undo.
 */
export function editCards(bandId: string, edit: Edit, done?: string): Thunk<Design | null> {
  return (dispatch, getState) => {
    const before = designIn(getState(), bandId);
    const design = dispatch(editDesign(bandId, edit));
    if (!design) return null;
    const gone = before.packs.filter(({ id }) => !design.packs.some((pack) => pack.id === id));
    const text = [done, emptiedPacksPhrase(gone)].filter(Boolean).join(' ');
    if (done && design !== before) dispatch(offerUndo(text, undo(bandId)));
    else if (text) dispatch(toastShown({ text: done ? 'That changes nothing here.' : text }));
    return design;
  };
}

/** For an edit that removes work: it says so, and offers Undo. */
export function removeFromDesign(bandId: string, edit: Edit, text: string): Thunk<Design | null> {
  return (dispatch) => {
    const design = dispatch(editDesign(bandId, edit));
    if (design) dispatch(offerUndo(text, undo(bandId)));
    return design;
  };
}

/** Leaves out the steps that no longer change anything. They come nearest to `design` first. */
function amendedSteps(steps: Design[], edit: Edit, design: Design): Design[] {
  return steps.map(edit).filter((step, index, all) => !isEqual(step, all[index - 1] ?? design));
}

/** An edit that Undo and Redo leave in place. It is applied to every snapshot, so must suit any. */
export function amendDesign(bandId: string, edit: Edit): Thunk {
  return (dispatch, getState) => {
    const design = edit(designIn(getState(), bandId));
    const steps = undoStepsOf(getState().undo, bandId);
    const past = amendedSteps([...steps.past].reverse(), edit, design).reverse();
    dispatch(undoStepsChanged({ bandId, past, future: amendedSteps(steps.future, edit, design) }));
    dispatch(changeBand(bandId, { design }));
  };
}

/** Undo and Redo give what they changed, so that it can be shown. */
export function undo(bandId: string): Thunk<DesignChange | null> {
  return (dispatch, getState) => {
    const { past, future } = undoStepsOf(getState().undo, bandId);
    if (past.length === 0) return null;
    const undone = designIn(getState(), bandId);
    dispatch(undoStepsChanged({ bandId, past: past.slice(0, -1), future: [undone, ...future] }));
    dispatch(changeBand(bandId, { design: past[past.length - 1] }));
    return designChange(undone, past[past.length - 1]);
  };
}

export function redo(bandId: string): Thunk<DesignChange | null> {
  return (dispatch, getState) => {
    const { past, future } = undoStepsOf(getState().undo, bandId);
    if (future.length === 0) return null;
    const current = designIn(getState(), bandId);
    dispatch(undoStepsChanged({ bandId, past: [...past, current], future: future.slice(1) }));
    dispatch(changeBand(bandId, { design: future[0] }));
    return designChange(current, future[0]);
  };
}
