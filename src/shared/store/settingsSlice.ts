import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../storage/settings';
import type { Settings } from '../weaving/types';
import type { Thunk } from './store';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: { settingsChanged: (_, { payload }: PayloadAction<Settings>) => payload },
});

export function changeSettings(change: Partial<Settings>): Thunk {
  return (dispatch, getState, { repository, saver }) => {
    const settings = { ...getState().settings, ...change };
    dispatch(settingsSlice.actions.settingsChanged(settings));
    saver.save('settings', () => repository.saveSettings(settings));
  };
}
