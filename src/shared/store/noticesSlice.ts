import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { bandChanged, bandDeleted, sessionChanged, sessionEnded } from './librarySlice';
import type { Thunk } from './store';

export interface ToastMessage {
  text: string;
  undo?: Thunk<unknown>;
}

interface NoticesState {
  toast: ToastMessage | null;
  saveFailed: boolean;
}

const initialState: NoticesState = { toast: null, saveFailed: false };

export const noticesSlice = createSlice({
  name: 'notices',
  initialState,
  reducers: {
    toastShown(state, { payload }: PayloadAction<ToastMessage>) {
      state.toast = payload;
    },
    toastHidden(state) {
      state.toast = null;
    },
    saveSettled(state, { payload: failed }: PayloadAction<boolean>) {
      state.saveFailed = failed;
    },
  },
  // The next change could make a toast's words false, or its Undo take back the wrong thing.
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(bandChanged, bandDeleted, sessionChanged, sessionEnded), (state) => {
      state.toast = null;
    }),
});

export const { toastShown, toastHidden, saveSettled } = noticesSlice.actions;

/** Comes last, after the change and any navigation: the next of either takes the offer away. */
export function offerUndo(text: string, undo: Thunk<unknown>): Thunk {
  return (dispatch) => void dispatch(toastShown({ text, undo }));
}

export function acceptUndo(): Thunk {
  return (dispatch, getState) => {
    const undo = getState().notices.toast?.undo;
    dispatch(toastHidden());
    if (undo) dispatch(undo);
  };
}
