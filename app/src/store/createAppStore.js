import { configureStore } from '@reduxjs/toolkit';
import { preferencesReducer } from './preferences';
import { sessionReducer } from './session/slice';
import { syncStatusReducer } from './syncStatus';
import { tablesReducer } from './tables';

/**
 * Thunks get `dependencies` as their third argument, with `account`: the
 * signed-in engineer's replica, files and sync engine, or null.
 */
export const createAppStore = ({ reducers, ...dependencies }) => {
  const extraArgument = {
    ...dependencies,
    account: null,
    subscribe: listener => store.subscribe(listener),
  };
  const store = configureStore({
    reducer: {
      ...reducers,
      session: sessionReducer,
      preferences: preferencesReducer,
      syncStatus: syncStatusReducer,
      tables: tablesReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
};
