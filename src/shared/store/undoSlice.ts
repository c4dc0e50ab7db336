import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Design } from '../weaving/types';

const STEPS_KEPT = 200;

/** Snapshots of the band edited last. They share all that an edit left alone, so they are small. */
export interface UndoState {
  bandId: string | null;
  past: Design[];
  future: Design[];
}

const initialState: UndoState = { bandId: null, past: [], future: [] };

export const undoSlice = createSlice({
  name: 'undo',
  initialState,
  reducers: {
    historyChanged: (_, { payload }: PayloadAction<UndoState>) => ({
      ...payload,
      past: payload.past.slice(-STEPS_KEPT),
    }),
  },
});

export const { historyChanged } = undoSlice.actions;

export function historyOf(undo: UndoState, bandId: string): UndoState {
  return undo.bandId === bandId ? undo : initialState;
}
