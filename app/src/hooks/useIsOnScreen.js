import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { appState } from '../device/appState';

/** Whether the engineer can see this screen: it is on top, and the app is in front. */
export const useIsOnScreen = () => {
  const isFocused = useIsFocused();
  const isActive = useSyncExternalStore(appState.watch, appState.isActive);
  return isFocused && isActive;
};
