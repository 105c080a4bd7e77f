import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `words`. VoiceOver first finishes what it is saying. */
export const speak = words =>
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
