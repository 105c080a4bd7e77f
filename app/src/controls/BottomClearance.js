import { createContext } from 'react';

/** The room that a Screen's list leaves for the home bar. */
export const BottomClearance = createContext(0);
