import { AppState } from 'react-native';

// iOS says "inactive" under a permission prompt, with the app still on screen.
const isOnScreen = state => state !== 'background';

export const appState = {
  isActive: () => isOnScreen(AppState.currentState),

  /** Calls `listener(active)` as the app leaves the screen or comes back. */
  watch(listener) {
    let wasActive = appState.isActive();
    const subscription = AppState.addEventListener('change', state => {
      if (isOnScreen(state) === wasActive) return;
      wasActive = !wasActive;
      listener(wasActive);
    });
    return () => subscription.remove();
  },
};
