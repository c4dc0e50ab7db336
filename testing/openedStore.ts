import { createMemoryRepository } from '../src/shared/storage/memoryRepository';
import { loadBand } from '../src/shared/store/bandActions';
import { openStore } from '../src/shared/store/store';
import { bandTurning } from './bands';
import { weaveAt } from './weaves';

export const settled = () => new Promise(setImmediate);

/** A store that has read one band and its weave. `stored` is what a fresh start would show. */
export async function openedStore(band = bandTurning('FFB', 'BFF')) {
  const repository = createMemoryRepository();
  await repository.saveBand(band);
  await repository.saveSession(weaveAt(band));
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
