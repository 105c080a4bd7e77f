import { cloneElement, useImperativeHandle, useRef } from 'react';
import { Box, domProps } from './primitives';

// Past any end, so that no size has to be read.
const FAR = 1e6;

/** As much of ScrollView as the app uses. A keyboard can scroll it, even when nothing in it takes the focus. */
export const Scroller = ({
  ref,
  horizontal,
  role,
  'aria-label': label,
  tabIndex = 0,
  style,
  contentContainerStyle,
  refreshControl,
  children,
}) => {
  const element = useRef(null);
  const kind = horizontal ? 'box scroller sideways' : 'box scroller';

  useImperativeHandle(ref, () => ({
    scrollTo: ({ y, animated = true }) =>
      element.current.scrollTo({
        top: y,
        behavior: animated ? 'smooth' : 'instant',
      }),
    scrollToEnd: () =>
      element.current.scrollTo({ [horizontal ? 'left' : 'top']: FAR }),
  }));

  const scroller = (
    <div
      ref={element}
      role={role}
      aria-label={label}
      tabIndex={tabIndex}
      {...domProps(kind, { style })}
    >
      <Box style={contentContainerStyle}>{children}</Box>
    </div>
  );

  return refreshControl
    ? cloneElement(refreshControl, null, scroller)
    : scroller;
};
