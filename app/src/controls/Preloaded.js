import { createContext, useContext } from 'react';

export const Preloaded = createContext(false);

/** Whether this screen is only being got ready out of sight, and may never be opened. */
export const useIsPreloaded = () => useContext(Preloaded);
