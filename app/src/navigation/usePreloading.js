import { useEffect } from 'react';
import { darkTheme, prepareStyles, useTheme } from '../theme';

const AFTER_FIRST_SCREEN_MS = 200;

const loadSheet = () => require('../controls/SheetFrame');

/** Loads the screens' code and styles one at a time, so that neither start-up nor a tap waits for them. */
export const usePreloading = routes => {
  const theme = useTheme();

  useEffect(() => {
    const waiting = [loadSheet, ...Object.values(routes)];
    const loadNext = () => {
      waiting.shift()();
      prepareStyles(theme);
      // The camera and the photo viewer are always dark.
      prepareStyles(darkTheme);
      if (waiting.length > 0) timer = setTimeout(loadNext);
    };
    let timer = setTimeout(loadNext, AFTER_FIRST_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [routes, theme]);
};
