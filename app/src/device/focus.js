import { AccessibilityInfo } from 'react-native';

/** A phone does not say where its screen reader is. */
export const focusedControl = () => null;

export const focusScreen = ({ title }) =>
  AccessibilityInfo.sendAccessibilityEvent(title, 'focus');
