import { AppState } from 'react-native';

let openPrompts = 0;

// Under a permission prompt iOS says "inactive", and Android "background".
const isOnScreen = state => state !== 'background' || openPrompts > 0;

/** The app counts as on screen until the system prompt that `ask` shows is answered. */
export const underPrompt = ask => {
  openPrompts += 1;
  return ask().finally(() => (openPrompts -= 1));
};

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
