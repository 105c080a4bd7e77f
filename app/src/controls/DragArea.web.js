import { GestureDetector } from 'react-native-gesture-handler';

const NO_BOX = { display: 'contents' };

// Chromium reads a quick drag as a fling, and spends the next tap on stopping it.
const preventFlings = element =>
  element?.addEventListener('touchmove', event => event.preventDefault(), {
    passive: false,
  });

export const DragArea = props => (
  <div ref={preventFlings} style={NO_BOX}>
    <GestureDetector {...props} />
  </div>
);
