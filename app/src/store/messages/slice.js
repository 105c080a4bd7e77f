import { createSlice } from '@reduxjs/toolkit';

// The thread that the engineer is looking at, which needs no notification.
const slice = createSlice({
  name: 'openThread',
  initialState: null,
  reducers: {
    threadOpened: (state, { payload }) => payload,
    threadClosed: (state, { payload }) => (state === payload ? null : state),
  },
});

export const openThreadReducer = slice.reducer;
export const { threadOpened, threadClosed } = slice.actions;
export const selectOpenThreadId = state => state.openThread;
