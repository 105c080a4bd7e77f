/* global performance */
import { useEffect, useRef } from 'react';
import { Keyboard, Platform } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

export { ScrollView as SheetScrollView } from 'react-native-actions-sheet';

const briskRise = { duration: 160, dampingRatio: 1 };
const silentBackdrop = { 'aria-hidden': true, tabIndex: -1 };

// iOS can refuse to present one sheet while it is dismissing another.
const DISMISSAL_MS = Platform.OS === 'ios' ? 100 : 0;
let dismissedAt = -Infinity;

const present = sheet => {
  const wait = dismissedAt + DISMISSAL_MS - performance.now();
  const timer = wait > 0 ? setTimeout(sheet.show, wait) : sheet.show();
  return () => {
    clearTimeout(timer);
    dismissedAt = performance.now();
  };
};

/** Rises over the screen as it mounts. `overlay` is drawn above it. */
export const SheetFrame = ({ onClose, keepOpen, overlay, style, children }) => {
  const sheet = useRef(null);

  useEffect(() => {
    // The sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    return present(sheet.current);
  }, []);

  return (
    <ActionSheet
      ref={sheet}
      onClose={onClose}
      onRequestClose={() => !keepOpen}
      defaultOverlayOpacity={0.6}
      openAnimationConfig={briskRise}
      backdropProps={silentBackdrop}
      containerStyle={style}
      ExtraOverlayComponent={overlay}
    >
      {children}
    </ActionSheet>
  );
};
