import { createSlice } from '@reduxjs/toolkit';
import { readSetting, writeSetting } from './deviceSettings';
import { saveFailed } from './syncStatus';

const slice = createSlice({
  name: 'preferences',
  initialState: { appearance: 'system', serverUrl: '', email: '' },
  reducers: { changed: (state, { payload }) => ({ ...state, ...payload }) },
});

export const preferencesReducer = slice.reducer;
export const selectPreferences = state => state.preferences;

export const loadPreferences =
  () =>
  async (dispatch, getState, { storage }) => {
    dispatch(slice.actions.changed(await readSetting(storage, slice.name)));
  };

export const setPreferences =
  changes =>
  async (dispatch, getState, { storage }) => {
    dispatch(slice.actions.changed(changes));
    await writeSetting(
      storage,
      slice.name,
      selectPreferences(getState()),
    ).catch(() => dispatch(saveFailed()));
  };
