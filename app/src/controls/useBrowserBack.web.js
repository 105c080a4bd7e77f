import { useEffect, useRef } from 'react';

// The browser's history holds at least one entry for each open screen or sheet.
// Spare ones are left there, since rewinding would abort a reload.
const layers = [];

const historyDepth = () => history.state?.depth ?? 0;
let depth = historyDepth();

const fillHistory = () => {
  while (depth < layers.length) history.pushState({ depth: ++depth }, '');
};

// Waits, so that a layer that is closing is not counted.
const fillHistorySoon = () => setTimeout(fillHistory);

window.addEventListener('popstate', () => {
  const wentBack = historyDepth() < depth;
  depth = historyDepth();
  if (!wentBack) return;
  if (layers.length > 0) layers.at(-1).current();
  else history.go(-depth - 1);
  fillHistorySoon();
});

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
    fillHistorySoon();
    return () => {
      layers.splice(layers.indexOf(layer), 1);
    };
  }, [isActive, isScreen]);
};
