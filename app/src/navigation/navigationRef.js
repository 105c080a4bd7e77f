import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

export const openWaitingScreen = () => {
  if (!waiting || !navigationRef.isReady()) return;
  const { name, params } = waiting;
  if (!navigationRef.getRootState().routeNames.includes(name)) return;
  waiting = null;
  navigationRef.navigate(name, params);
};

/**
 * Opens a screen from outside React, as a notification's tap does. On a cold
 * start it waits until the signed-in stack is there.
 */
export const openScreen = (name, params) => {
  waiting = { name, params };
  openWaitingScreen();
};
