import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'session',
  initialState: { status: 'starting', reason: null },
  reducers: {
    sessionOpened: (state, { payload }) => ({
      ...payload,
      status: 'signedIn',
      reason: null,
    }),
    sessionEnded: (state, { payload: { status, reason = null } }) => ({
      status,
      reason,
    }),
  },
});

export const sessionReducer = slice.reducer;
export const { sessionOpened, sessionEnded } = slice.actions;
