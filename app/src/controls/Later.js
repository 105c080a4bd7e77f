import { useDeferredValue } from 'react';

/** Its children are drawn, and redrawn, just after the rest of the screen, and give way to taps. */
export const Later = ({ children }) => useDeferredValue(children, null);
