import { useLayoutEffect, useRef } from 'react';

/** One that `isNext` is laid out while it is still hidden. */
export const Pane = ({ hidden, isNext, children }) => {
  const pane = useRef(null);

  // Each size read from hidden content lays it out afresh, so it is hidden
  // only once its children have measured themselves, before any paint.
  useLayoutEffect(() => {
    if (!isNext) return;
    pane.current.firstElementChild.getBoundingClientRect();
    pane.current.classList.remove('measuring');
  }, [isNext]);

  return (
    <div
      ref={pane}
      className={isNext ? 'box pane measuring' : 'box pane'}
      aria-hidden={hidden}
    >
      {children}
    </div>
  );
};
