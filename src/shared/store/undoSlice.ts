import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Design } from '../weaving/types';

const STEPS_KEPT = 200;
const BANDS_KEPT = 10;

/** Snapshots share all that an edit left alone, so they are small. */
export interface UndoSteps {
  bandId: string;
  past: Design[];
  future: Design[];
}

/** The band edited last comes first. */
export const undoSlice = createSlice({
  name: 'undo',
  initialState: [] as UndoSteps[],
  reducers: {
    undoStepsChanged(all, { payload }: PayloadAction<UndoSteps>) {
      const others = all.filter(({ bandId }) => bandId !== payload.bandId);
      const changed = { ...payload, past: payload.past.slice(-STEPS_KEPT) };
      return [changed, ...others].slice(0, BANDS_KEPT);
    },
  },
});

export const { undoStepsChanged } = undoSlice.actions;

export function undoStepsOf(all: UndoSteps[], bandId: string): UndoSteps {
  return all.find((steps) => steps.bandId === bandId) ?? { bandId, past: [], future: [] };
}
