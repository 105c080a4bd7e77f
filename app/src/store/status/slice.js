import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from '../session/slice';

// `lastStep` is what the latest tap did, which is all that Undo needs to know.
const initialState = { lastStep: null, isUndoOpen: false, isResting: false };

const slice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    stepTaken: (state, { payload }) => ({
      ...state,
      lastStep: payload,
      isUndoOpen: true,
      isResting: true,
    }),
    undoClosed(state, { payload: stepId }) {
      if (state.lastStep?.id === stepId) state.isUndoOpen = false;
    },
    stepUndone(state) {
      state.isResting = true;
    },
    restEnded(state) {
      state.isResting = false;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const statusReducer = slice.reducer;
export const { stepTaken, undoClosed, stepUndone, restEnded } = slice.actions;
