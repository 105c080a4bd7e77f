import { useEffect, useRef, useState } from 'react';

export const DOUBLE_TAP_MS = 400;

/** Lets the first tap through at once, and swallows the second of a pair. */
export const useTapGuard = onPress => {
  const [resting, setResting] = useState(false);
  const timer = useRef(null);

  const press = () => {
    if (timer.current !== null) return;
    timer.current = setTimeout(() => {
      timer.current = null;
      setResting(false);
    }, DOUBLE_TAP_MS);
    setResting(true);
    onPress();
  };

  useEffect(() => () => clearTimeout(timer.current), []);

  return { press, resting };
};
