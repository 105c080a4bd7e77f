import { startTransition, useEffect, useState } from 'react';

/** Its children are drawn, and redrawn, once the rest of the screen is painted, and give way to taps. */
export const Later = ({ children }) => {
  const [shown, setShown] = useState(null);

  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setShown(children)),
    );
    return () => cancelAnimationFrame(frame);
  }, [children]);

  return shown;
};
