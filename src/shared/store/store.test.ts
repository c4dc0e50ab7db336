import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyBand } from '../../../testing/arbitraries';
import { bandTurning, NOW } from '../../../testing/bands';
import { createMemoryRepository } from '../storage/memoryRepository';
import { balanceInFewestPicks, balanceKeepingPattern, balancePack } from '../weaving/balance';
import { assignCard, deletePack } from '../weaving/packEdits';
import { addPick } from '../weaving/pickEdits';
import { goToPick, startSession } from '../weaving/session';
import { changeBand, createBand, deleteBand, duplicateBand, loadBand } from './bandActions';
import { editCards, editDesign, redo, undo } from './editActions';
import { acceptUndo } from './noticesSlice';
import { changeSettings } from './settingsSlice';
import { openStore, retrySaving } from './store';
import { changeWeave, finishWeave, openWeave } from './weaveActions';

const settled = () => new Promise(setImmediate);
const next = changeWeave('band', (session) => goToPick(session, session.currentPick + 1));

async function opened(band = bandTurning('FFB', 'BFF')) {
  const repository = createMemoryRepository();
  await repository.saveBand(band);
  await repository.saveSession(startSession(band, NOW));
  const { dispatch, getState } = await openStore(repository);
  await dispatch(loadBand('band'));
  const shown = () => {
    const { library, settings } = getState();
    return { bands: library.bands, sessions: library.sessions, settings };
  };
  const stored = async () => {
    const fresh = await openStore(repository);
    for (const { id } of await repository.listBands()) await fresh.dispatch(loadBand(id));
    const { library, settings } = fresh.getState();
    return { bands: library.bands, sessions: library.sessions, settings };
  };
  return { repository, dispatch, getState, shown, stored, band };
}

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
  const { repository, dispatch, getState, shown, stored, band } = await opened();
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
  const { repository, dispatch, getState, shown, stored } = await opened();
  repository.failNextWrite();
  dispatch(openWeave(dispatch(createBand('New', 4, ['#000000', '#FFFFFF']))));
  await settled();
  expect(getState().notices.saveFailed).toBe(false);
  expect(await stored()).toEqual(shown());
});

it('lets no pending save bring a deleted band back', async () => {
  const { repository, dispatch, getState } = await opened();
  repository.failNextWrite();
  dispatch(editDesign('band', addPick));
  dispatch(next);
  dispatch(deleteBand('band'));
  dispatch(retrySaving());
  await settled();
  expect(await repository.listBands()).toEqual([]);
  expect(getState().notices.saveFailed).toBe(false);
});

it('counts every one of 200 taps on Next', async () => {
  const { repository, dispatch } = await opened();
  for (let tap = 0; tap < 200; tap++) dispatch(next);
  await settled();
  expect((await repository.getSession('band')).currentPick).toBe(201);
});

it('brings a finished weave back', async () => {
  const { dispatch, stored } = await opened();
  dispatch(next);
  dispatch(finishWeave('band'));
  dispatch(acceptUndo());
  await settled();
  expect((await stored()).sessions.band.currentPick).toBe(2);
});

it('gives a duplicate no weave, and none of the later edits', async () => {
  const { dispatch, stored, band } = await opened();
  const id = dispatch(duplicateBand(band));
  dispatch(editDesign('band', addPick));
  await settled();
  const { bands, sessions } = await stored();
  expect(bands[id]).toMatchObject({ name: 'Test copy', design: band.design });
  expect(sessions[id]).toBeUndefined();
});

it('explains a refusal and a vanished pack', async () => {
  const { dispatch, getState } = await opened();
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
      const { dispatch, shown } = await opened(band);
      const balanced = dispatch(editDesign('band', (old) => plan(old).design));
      dispatch(undo('band'));
      expect(shown().bands.band.design).toEqual(band.design);
      dispatch(redo('band'));
      expect(shown().bands.band.design).toEqual(balanced);
    }),
    { numRuns: 1000 },
  );
});
