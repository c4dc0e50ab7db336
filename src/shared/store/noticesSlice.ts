import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WeaveSession } from '../weaving/types';

export interface ToastMessage {
  text: string;
  /** A finished weave, which the toast offers to bring back. */
  finished?: WeaveSession;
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
});

export const { toastShown, toastHidden, saveSettled } = noticesSlice.actions;
