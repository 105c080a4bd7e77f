import { createAction } from '@reduxjs/toolkit';
import { rowsOf } from '../sync/tables';
import { sessionEnded } from './session/slice';

const NO_TABLES = {};

export const tablesChanged = createAction('tables/changed');

// A plain reducer: Immer would draft and freeze every record on the phone.
export const tablesReducer = (tables = NO_TABLES, action) => {
  if (tablesChanged.match(action)) return action.payload;
  return sessionEnded.match(action) ? NO_TABLES : tables;
};

export const selectRows = (state, table) => rowsOf(state.tables, table);
