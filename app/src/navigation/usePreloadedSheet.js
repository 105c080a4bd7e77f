import { useEffect } from 'react';

const AFTER_FIRST_SCREEN_MS = 300;

/** The sheet's libraries are the slowest to load, so neither start-up nor a tap waits for them. */
export const usePreloadedSheet = () => {
  useEffect(() => {
    const load = () => require('../controls/Sheet');
    const timer = setTimeout(load, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, []);
};
