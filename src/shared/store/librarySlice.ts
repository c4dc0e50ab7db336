import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entry } from '../files/contents';
import type { BandSummary } from '../storage/repository';
import type { Band } from '../weaving/types';
import type { WeaveSession } from '../weaving/weaveTypes';

export interface LibraryState {
  summaries: Record<string, BandSummary>;
  /** Those read so far. From then on this is the truth, and the database follows it. */
  bands: Record<string, Band | undefined>;
  sessions: Record<string, WeaveSession | undefined>;
  unreadable: Record<string, 'band' | 'weave' | undefined>;
}

export function libraryOf(summaries: BandSummary[]): LibraryState {
  const byId = Object.fromEntries(summaries.map((summary) => [summary.id, summary]));
  return { summaries: byId, bands: {}, sessions: {}, unreadable: {} };
}

export function needsReading({ summaries, bands, unreadable }: LibraryState, id: string): boolean {
  return id in summaries && (!bands[id] || unreadable[id] === 'weave');
}

export interface Reading {
  id: string;
  band?: Band;
  session?: WeaveSession;
  unreadable?: 'band' | 'weave';
}

export const librarySlice = createSlice({
  name: 'library',
  initialState: libraryOf([]),
  reducers: {
    bandRead(state, { payload: { id, band, session, unreadable } }: PayloadAction<Reading>) {
      // A slow read must not bring back a deleted band, or undo an edit made since.
      if (!needsReading(state, id) || (state.bands[id] && !band)) return;
      state.bands[id] ??= band;
      state.sessions[id] = session;
      state.unreadable[id] = unreadable;
    },
    bandChanged(state, { payload: band }: PayloadAction<Band>) {
      const { id, name, updatedAt } = band;
      state.bands[id] = band;
      state.summaries[id] = { id, name, updatedAt, wovenAt: state.summaries[id]?.wovenAt ?? null };
    },
    /** They are stored already, and are read as any other when they come into view. */
    bandsAdded(state, { payload: entries }: PayloadAction<Entry[]>) {
      for (const { band, weave } of entries) {
        const { id, name, updatedAt } = band;
        state.summaries[id] = { id, name, updatedAt, wovenAt: weave?.updatedAt ?? null };
      }
    },
    bandDeleted(state, { payload: id }: PayloadAction<string>) {
      for (const records of Object.values(state)) delete records[id];
    },
    sessionChanged(state, { payload: session }: PayloadAction<WeaveSession>) {
      state.sessions[session.bandId] = session;
      state.summaries[session.bandId].wovenAt = session.updatedAt;
      delete state.unreadable[session.bandId];
    },
    sessionEnded(state, { payload: bandId }: PayloadAction<string>) {
      delete state.sessions[bandId];
      state.summaries[bandId].wovenAt = null;
    },
  },
});

export const { bandRead, bandChanged, bandsAdded, bandDeleted, sessionChanged, sessionEnded } =
  librarySlice.actions;
