// The browser shrinks the page for its keyboard itself, so plain views will do.
import { Box } from './primitives';

export { Fragment as KeyboardProvider } from 'react';
export { Scroller as KeyboardAwareScrollView } from './Scroller';

export const KeyboardAvoidingView = ({ style, children }) => (
  <Box style={style}>{children}</Box>
);

export const KeyboardStickyView = ({ children }) => children;
