import { createSlice } from '@reduxjs/toolkit';
import { cursorOf } from '../sync/tables';
import { sessionEnded } from './session/slice';

const initialState = {
  online: true,
  hasPast: false,
  error: null,
  upload: null,
  clockSkewMs: 0,
  saveFailures: 0,
};

const slice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncReported(state, { payload }) {
      Object.assign(state, payload);
    },
    saveFailed(state) {
      state.saveFailures += 1;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, ({ saveFailures }) => ({
      ...initialState,
      saveFailures,
    })),
});

export const syncStatusReducer = slice.reducer;
export const { syncReported, saveFailed } = slice.actions;

export const selectIsOnline = state => state.syncStatus.online;
export const selectSyncError = state => state.syncStatus.error;
export const selectUpload = state => state.syncStatus.upload;
export const selectClockSkewMs = state => state.syncStatus.clockSkewMs;
export const selectSaveFailures = state => state.syncStatus.saveFailures;
export const selectLastSyncAt = state => cursorOf(state.tables).syncedAt;

/** Resolves with whether records were exchanged. Uploads carry on afterwards. */
export const syncNow =
  () =>
  async (dispatch, getState, { account }) =>
    account ? account.engine.syncNow() : false;

/** For services: calls `listener({changes, first})` after each saved page. */
export const onPull =
  listener =>
  (dispatch, getState, { account }) => {
    account.pullListeners.add(listener);
    return () => account.pullListeners.delete(listener);
  };
