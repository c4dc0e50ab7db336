import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { anyBand } from '../../../testing/arbitraries';
import { openedStore, settled } from '../../../testing/openedStore';
import { createMemoryRepository } from '../storage/memoryRepository';
import { balanceInFewestPicks, balanceKeepingPattern, balancePack } from '../weaving/balance';
import { assignCard, deletePack } from '../weaving/packEdits';
import { addPick } from '../weaving/pickEdits';
import { goToPick } from '../weaving/session';
import { changeBand, createBand, deleteBand, duplicateBand, loadBand } from './bandActions';
import { editCards, editDesign, redo, undo } from './editActions';
import { acceptUndo } from './noticesSlice';
import { changeSettings } from './settingsSlice';
import { openStore, retrySaving } from './store';
import { changeWeave, finishWeave, startWeave } from './weaveActions';

const next = changeWeave('band', (session) => goToPick(session, session.currentPick + 1));

it.each([
  ['a new band', () => createBand('New', 4, ['#000000', '#FFFFFF'])],
  ['an edit', () => editDesign('band', addPick)],
  ['a rename', () => changeBand('band', { name: 'Renamed' })],
  ['a duplicate', (band) => duplicateBand(band)],
  ['a deletion', () => deleteBand('band')],
  ['Next', () => next],
  ['Finish', () => finishWeave('band')],
  ['a setting', () => changeSettings({ twistLimit: 7 })],
])('keeps %s that failed to save, until Retry saves it', async (_, action) => {
  const { repository, dispatch, getState, shown, stored, band } = await openedStore();
  repository.failNextWrite();
  dispatch(action(band));
  await settled();
  expect(getState().notices.saveFailed).toBe(true);
  expect(await stored()).not.toEqual(shown());
  dispatch(retrySaving());
  await settled();
  expect(getState().notices.saveFailed).toBe(false);
  expect(await stored()).toEqual(shown());
});

it('refuses an edit that would break the band, and says why', async () => {
  const store = await openStore(createMemoryRepository());
  const id = store.dispatch(createBand('Test', 4, ['#000000', '#FFFFFF']));
  const before = store.getState().library.bands[id];
  store.dispatch(editDesign(id, (design) => ({ ...design, cards: design.cards.slice(3) })));
  expect(store.getState().notices.toast.text).toMatch('2 to 80 cards, and this one has 1');
  expect(store.getState().library.bands[id]).toBe(before);
});

it('saves a weave after the new band that failed to save before it', async () => {
  const { repository, dispatch, getState, shown, stored } = await openedStore();
  repository.failNextWrite();
  dispatch(startWeave(dispatch(createBand('New', 4, ['#000000', '#FFFFFF']))));
  await settled();
  expect(getState().notices.saveFailed).toBe(false);
  expect(await stored()).toEqual(shown());
});

it('lets no pending save bring a deleted band back', async () => {
  const { repository, dispatch, getState } = await openedStore();
  repository.failNextWrite();
  dispatch(editDesign('band', addPick));
  dispatch(next);
  dispatch(deleteBand('band'));
  dispatch(retrySaving());
  await settled();
  expect(await repository.listBands()).toEqual([]);
  expect(getState().notices.saveFailed).toBe(false);
});

it.each([
  ['an edit', editDesign('band', addPick)],
  ['Next', next],
  ['a deletion', deleteBand('band')],
])('lets no slow read take back %s made meanwhile', async (_, action) => {
  const { repository, band } = await openedStore();
  const { dispatch, getState } = await openStore(repository);
  const { promise, resolve } = Promise.withResolvers();
  vi.spyOn(repository, 'getBand').mockReturnValueOnce(promise);
  const slowRead = dispatch(loadBand('band'));
  await dispatch(loadBand('band'));
  dispatch(action);
  const { library } = getState();
  resolve(band);
  await slowRead;
  expect(getState().library).toEqual(library);
});

it('counts every one of 200 taps on Next', async () => {
  const { repository, dispatch } = await openedStore();
  for (let tap = 0; tap < 200; tap++) dispatch(next);
  await settled();
  expect((await repository.getSession('band')).currentPick).toBe(201);
});

it('brings a finished weave back', async () => {
  const { dispatch, stored } = await openedStore();
  dispatch(next);
  dispatch(finishWeave('band'));
  dispatch(acceptUndo());
  await settled();
  expect((await stored()).sessions.band.currentPick).toBe(2);
});

it('gives a duplicate no weave, and none of the later edits', async () => {
  const { dispatch, stored, band } = await openedStore();
  const id = dispatch(duplicateBand(band));
  dispatch(editDesign('band', addPick));
  await settled();
  const { bands, sessions } = await stored();
  expect(bands[id]).toMatchObject({ name: 'Test copy', design: band.design });
  expect(sessions[id]).toBeUndefined();
});

it('explains a refusal and a vanished pack', async () => {
  const { dispatch, getState } = await openedStore();
  for (const card of [2, 3]) dispatch(editCards('band', (old) => assignCard(old, card, 'pack0')));
  expect(getState().notices.toast.text).toBe('Pack 2 had no cards left, so it was removed.');
  dispatch(editDesign('band', (old) => deletePack(old, 'pack0')));
  expect(getState().notices.toast.text).toBe('The only pack cannot be deleted.');
  expect(getState().undo[0].past).toHaveLength(2);
});

it('undoes and redoes each kind of Balance as one step', async () => {
  const plans = [(old) => balancePack(old, 'pack0'), balanceKeepingPattern, balanceInFewestPicks];
  await fc.assert(
    fc.asyncProperty(anyBand(), fc.constantFrom(...plans), async (band, plan) => {
      const { dispatch, shown } = await openedStore(band);
      const balanced = dispatch(editDesign('band', (old) => plan(old).design));
      dispatch(undo('band'));
      expect(shown().bands.band.design).toEqual(band.design);
      dispatch(redo('band'));
      expect(shown().bands.band.design).toEqual(balanced);
    }),
    { numRuns: 1000 },
  );
});
