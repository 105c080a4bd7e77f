import { useEffect, useRef } from 'react';

// The browser's history holds one entry for each open screen or sheet.
const layers = [];
let isRewinding = false;

const historyDepth = () => history.state?.depth ?? 0;

const matchHistory = () => {
  if (isRewinding) return;
  for (let depth = historyDepth() + 1; depth <= layers.length; depth += 1) {
    history.pushState({ depth }, '');
  }
  if (historyDepth() > layers.length) {
    isRewinding = true;
    history.go(layers.length - historyDepth());
  }
};

// Waits, so that a sheet that gives way to a screen leaves the history alone.
const matchHistorySoon = () => setTimeout(matchHistory);

window.addEventListener('popstate', () => {
  if (!isRewinding && historyDepth() < layers.length) layers.at(-1).current();
  isRewinding = false;
  matchHistorySoon();
});

// A reload keeps the entries, but opens the first screen.
matchHistorySoon();

/** Has the browser's Back call `onBack` while this is on top. Screens lie beneath all sheets. */
export const useBrowserBack = (onBack, { isScreen = false } = {}) => {
  const layer = useRef(onBack);
  const isActive = Boolean(onBack);

  useEffect(() => {
    layer.current = onBack;
  });

  useEffect(() => {
    if (!isActive) return undefined;
    layers.splice(isScreen ? 0 : layers.length, 0, layer);
    matchHistorySoon();
    return () => {
      layers.splice(layers.indexOf(layer), 1);
      matchHistorySoon();
    };
  }, [isActive, isScreen]);
};
