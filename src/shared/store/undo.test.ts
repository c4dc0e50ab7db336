import { expect, it, vi } from 'vitest';
import { bandTurning, NOW } from '../../../testing/bands';
import { openedStore, settled } from '../../../testing/openedStore';
import { deletePack, setOnSwivels } from '../weaving/packEdits';
import { putColour } from '../weaving/paletteEdits';
import { addPick, flipTurn } from '../weaving/pickEdits';
import { changeBand, createBand, deleteBand, duplicateBand } from './bandActions';
import { amendDesign, editDesign, redo, removeFromDesign, undo } from './editActions';
import { acceptUndo } from './noticesSlice';
import { undoStepsOf } from './undoSlice';

const longer = editDesign('band', addPick);
const withoutPack = removeFromDesign('band', (old) => deletePack(old, 'pack1'), 'Deleted.');
const swivels = (old) => setOnSwivels(old, 'pack1', true);

it('keeps a history for each band, and never undoes one with another’s', async () => {
  const { dispatch, shown, band } = await openedStore();
  const other = dispatch(createBand('Other', 4, ['#000000', '#FFFFFF']));
  const fresh = shown().bands[other].design;
  dispatch(longer);
  dispatch(undo(other));
  expect(shown().bands[other].design).toEqual(fresh);
  dispatch(editDesign(other, addPick));
  dispatch(undo('band'));
  expect(shown().bands.band.design).toEqual(band.design);
  expect(shown().bands[other].design.packs[0].turns).toBe('FF');
});

it('keeps 200 steps for each of the 10 bands edited last', async () => {
  const { dispatch, getState, band } = await openedStore();
  for (let step = 0; step < 210; step++) dispatch(longer);
  for (let copy = 0; copy < 10; copy++) {
    expect(undoStepsOf(getState().undo, 'band').past).toHaveLength(200);
    dispatch(editDesign(dispatch(duplicateBand(band)), addPick));
  }
  expect(undoStepsOf(getState().undo, 'band').past).toEqual([]);
});

it('clears Redo with a new edit', async () => {
  const { dispatch, shown } = await openedStore(bandTurning('FF'));
  [longer, undo('band'), editDesign('band', (old) => flipTurn(old, 0, 0))].forEach(dispatch);
  dispatch(redo('band'));
  expect(shown().bands.band.design.packs[0].turns).toBe('BF');
});

it('takes what changes nothing for no edit', async () => {
  const { dispatch, getState, band } = await openedStore();
  [longer, undo('band')].forEach(dispatch);
  const before = getState();
  dispatch(editDesign('band', (old) => putColour(old, { ...old.palette[0] })));
  dispatch(changeBand('band', { name: band.name, warp: { ...band.warp } }));
  expect(getState()).toBe(before);
});

it('leaves an amendment in place through Undo and Redo', async () => {
  const { dispatch, shown, band } = await openedStore();
  [longer, withoutPack, undo('band'), amendDesign('band', swivels), undo('band')].forEach(dispatch);
  expect(shown().bands.band.design).toEqual(swivels(band.design));
  dispatch(redo('band'));
  expect(shown().bands.band.design).toEqual(swivels(addPick(band.design)));
  dispatch(redo('band'));
  expect(shown().bands.band.design).toEqual(deletePack(addPick(band.design), 'pack1'));
});

it('drops the step that an amendment has emptied', async () => {
  const { dispatch, getState } = await openedStore();
  [editDesign('band', swivels), amendDesign('band', swivels)].forEach(dispatch);
  expect(undoStepsOf(getState().undo, 'band').past).toEqual([]);
});

it('brings a deleted band back with its weave and its dates', async () => {
  const { dispatch, stored } = await openedStore();
  const before = await stored();
  dispatch(deleteBand('band'));
  await settled();
  expect((await stored()).bands).toEqual({});
  dispatch(acceptUndo());
  await settled();
  expect(await stored()).toEqual(before);
  expect(before.sessions.band.updatedAt).toBe(NOW);
});

it('writes a band back before its weave, also while it is still being deleted', async () => {
  const { repository, dispatch, stored } = await openedStore();
  const before = await stored();
  const [saveBand, saveSession] = ['saveBand', 'saveSession'].map((name) =>
    vi.spyOn(repository, name),
  );
  [deleteBand('band'), acceptUndo()].forEach(dispatch);
  await settled();
  expect(saveBand).toHaveBeenCalledBefore(saveSession);
  expect(await stored()).toEqual(before);
});

it('offers Undo for a deleted pack only until the next change', async () => {
  const { dispatch, getState, shown, band } = await openedStore();
  [withoutPack, acceptUndo()].forEach(dispatch);
  expect(shown().bands.band.design).toEqual(band.design);
  for (const change of [undo('band'), longer]) {
    dispatch(withoutPack);
    expect(getState().notices.toast.text).toBe('Deleted.');
    dispatch(change);
    expect(getState().notices.toast).toBeNull();
  }
});
