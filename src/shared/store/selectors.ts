import { createSelector } from '@reduxjs/toolkit';
import type { BandSummary } from '../storage/repository';
import type { State } from './store';

const summariesOf = (state: State): Record<string, BandSummary> => state.library.summaries;

function idsNewestFirst(summaries: Record<string, BandSummary>, key: 'updatedAt' | 'wovenAt') {
  return Object.values(summaries)
    .filter((summary) => summary[key] !== null)
    .sort((a, b) => Number(a[key]! < b[key]!) - Number(a[key]! > b[key]!))
    .map(({ id }) => id);
}

export const selectBandIds = createSelector(summariesOf, (all) => idsNewestFirst(all, 'updatedAt'));
export const selectWeaveIds = createSelector(summariesOf, (all) => idsNewestFirst(all, 'wovenAt'));
