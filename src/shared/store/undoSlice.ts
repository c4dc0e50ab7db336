import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Design } from '../weaving/types';

const STEPS_KEPT = 200;
const BANDS_KEPT = 10;

/** Snapshots share all that an edit left alone, so they are small. */
export interface History {
  bandId: string;
  past: Design[];
  future: Design[];
}

/** The band edited last comes first. */
export const undoSlice = createSlice({
  name: 'undo',
  initialState: [] as History[],
  reducers: {
    historyChanged(histories, { payload }: PayloadAction<History>) {
      const others = histories.filter(({ bandId }) => bandId !== payload.bandId);
      const changed = { ...payload, past: payload.past.slice(-STEPS_KEPT) };
      return [changed, ...others].slice(0, BANDS_KEPT);
    },
  },
});

export const { historyChanged } = undoSlice.actions;

export function historyOf(histories: History[], bandId: string): History {
  return histories.find((history) => history.bandId === bandId) ?? { bandId, past: [], future: [] };
}
