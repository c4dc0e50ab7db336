import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Repository } from '../storage/repository';
import { libraryOf, librarySlice } from './librarySlice';
import { noticesSlice, saveSettled } from './noticesSlice';
import { createSaver, type Saver } from './saver';
import { settingsSlice } from './settingsSlice';
import { undoSlice } from './undoSlice';

const reducer = combineSlices(librarySlice, undoSlice, settingsSlice, noticesSlice);

interface Services {
  repository: Repository;
  saver: Saver;
}

export type State = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;
export type AppStore = Store<State> & { dispatch: Dispatch };

export async function openStore(repository: Repository): Promise<AppStore> {
  const saver = createSaver((failed) => {
    if (failed !== store.getState().notices.saveFailed) store.dispatch(saveSettled(failed));
  });
  const store: AppStore = configureStore({
    reducer,
    preloadedState: {
      library: libraryOf(await repository.listBands()),
      settings: repository.getSettings(),
    },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { repository, saver } },
        // Both walk the whole state on every tap, undo history included.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  return store;
}

export function retrySaving(): Thunk {
  return (_dispatch, _getState, { saver }) => saver.retry();
}
