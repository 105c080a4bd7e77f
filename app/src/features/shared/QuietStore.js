import { useLayoutEffect, useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

const viewOf = store => {
  const listeners = new Set();
  let isQuiet = () => false;

  const unlessQuiet = tell => isQuiet(store.getState()) || tell();

  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => unlessQuiet(listener));
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    keepQuiet(rule) {
      isQuiet = rule;
      listeners.forEach(unlessQuiet);
    },
  };
};

/** Its children run no selector while `when(state)` holds. Given a new rule, they catch up before the next paint. */
export const QuietStore = ({ when, children }) => {
  const store = useStore();
  const view = useMemo(() => viewOf(store), [store]);

  useLayoutEffect(() => view.keepQuiet(when), [view, when]);

  return <Provider store={view}>{children}</Provider>;
};
