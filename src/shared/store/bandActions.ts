import isEqual from 'fast-deep-equal';
import { designOf, type Draft } from '../examples/drafting';
import { keptAs } from '../failures/failureLog';
import { copyName } from '../input/copyName';
import type { BandSummary } from '../storage/repository';
import { newDesign } from '../weaving/newDesign';
import type { Band, Design, WarpInput } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';
import { newWarp } from '../weaving/warp';
import { newId } from './ids';
import {
  bandChanged,
  bandDeleted,
  bandRead,
  needsReading,
  sessionChanged,
  type Reading,
} from './librarySlice';
import { offerUndo, toastShown } from './noticesSlice';
import type { Thunk } from './store';

function keepBand(band: Band): Thunk {
  return (dispatch, _, { repository, saver }) => {
    dispatch(bandChanged(band));
    saver.save(`band ${band.id}`, () => repository.saveBand(band));
  };
}

function putBand(changed: Omit<Band, 'updatedAt'>): Thunk {
  return keepBand({ ...changed, updatedAt: new Date().toISOString() });
}

function addBand(name: string, design: Design, warp: WarpInput): Thunk<string> {
  return (dispatch) => {
    const id = newId();
    dispatch(putBand({ id, name, design, warp, createdAt: new Date().toISOString() }));
    return id;
  };
}

export function readStored({ id, name, wovenAt }: BandSummary): Thunk<Promise<Reading>> {
  return async (_dispatch, _getState, { repository }) => {
    const weaving = wovenAt !== null;
    const [band, session] = await Promise.all([
      repository.getBand(id).catch(keptAs(`Reading “${name}”`)),
      weaving ? repository.getSession(id).catch(keptAs(`Reading the weave of “${name}”`)) : null,
    ]);
    if (!band) return { id, unreadable: 'band' };
    return session
      ? { id, band, session }
      : { id, band, unreadable: weaving ? 'weave' : undefined };
  };
}

/** Reads a band and its weave, once. What cannot be read is marked, left, and tried again next time. */
export function loadBand(id: string): Thunk<Promise<Band | undefined>> {
  return async (dispatch, getState) => {
    const { library } = getState();
    if (!needsReading(library, id)) return library.bands[id];
    dispatch(bandRead(await dispatch(readStored(library.summaries[id]))));
    return getState().library.bands[id];
  };
}

function startBand(name: string, design: Design): Thunk<string> {
  return (dispatch, getState) =>
    dispatch(addBand(name, design, newWarp(getState().settings.defaultTakeUp)));
}

export function createBand(name: string, cardCount: number, hexes: string[]): Thunk<string> {
  return startBand(name, newDesign(cardCount, hexes, newId));
}

export function createFromExample(example: Draft, name = example.name): Thunk<string> {
  return startBand(name, designOf(example, newId));
}

export function duplicateBand({ name, design, warp }: Band): Thunk<string> {
  return (dispatch, getState) => {
    const taken = Object.values(getState().library.summaries).map((summary) => summary.name);
    return dispatch(addBand(copyName(name, taken), design, warp));
  };
}

export function changeBand(
  id: string,
  change: Partial<Pick<Band, 'name' | 'design' | 'warp'>>,
): Thunk {
  return (dispatch, getState) => {
    const before = getState().library.bands[id]!;
    const band = { ...before, ...change };
    if (!isEqual(band, before)) dispatch(putBand(band));
  };
}

/** Warping is no edit, so the band keeps its date. */
export function keepThreadingPlace(id: string, threadedCards: number | undefined): Thunk {
  return (dispatch, getState) =>
    dispatch(keepBand({ ...getState().library.bands[id]!, threadedCards }));
}

/** With its dates as they were, so that it returns to its place in the lists. */
function restoreBand(band: Band, session?: WeaveSession): Thunk {
  return (dispatch, _, { repository, saver }) => {
    dispatch(keepBand(band));
    if (!session) return;
    dispatch(sessionChanged(session));
    saver.save(`session ${band.id}`, () => repository.saveSession(session));
  };
}

export function deleteBand(id: string): Thunk {
  return (dispatch, getState, { repository, saver }) => {
    const { summaries, bands, sessions } = getState().library;
    const [band, text] = [bands[id], `Deleted ${summaries[id].name}.`];
    dispatch(bandDeleted(id));
    saver.drop(`session ${id}`);
    saver.save(`band ${id}`, () => repository.deleteBand(id));
    // A band that could not be read cannot be written back.
    dispatch(band ? offerUndo(text, restoreBand(band, sessions[id])) : toastShown({ text }));
  };
}
