import { useDeferredValue } from 'react';

/** Its children are drawn just after the rest of the screen, and give way to taps meanwhile. */
export const Later = ({ children }) =>
  useDeferredValue(true, false) ? children : null;
