import { startTransition, useEffect, useState } from 'react';

/** Gives `first`, and then follows `value` a paint behind, giving way to taps. */
export const useLater = (value, first) => {
  const [shown, setShown] = useState(first);

  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setShown(value)),
    );
    return () => cancelAnimationFrame(frame);
  }, [value]);

  return shown;
};

/** Its children are drawn, and redrawn, once the rest of the screen is painted. */
export const Later = ({ children }) => useLater(children, null);
