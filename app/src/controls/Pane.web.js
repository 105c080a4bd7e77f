import { useLayoutEffect, useRef } from 'react';

/** One that `isNext` is laid out while it is still hidden. */
export const Pane = ({ hidden, isNext, children }) => {
  const pane = useRef(null);

  useLayoutEffect(() => {
    if (isNext) pane.current.firstElementChild.getBoundingClientRect();
  });

  return (
    <div ref={pane} className="box pane" aria-hidden={hidden}>
      {children}
    </div>
  );
};
