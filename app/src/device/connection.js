import NetInfo from '@react-native-community/netinfo';
import { appState } from './appState';

// The library's own probe calls Google. The app talks to its server alone.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connection = {
  /** Calls `listener(online)` now and on each change. Returns a way to stop. */
  watch(listener) {
    const stops = [
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
      // iOS reports no change that came while the app was off screen.
      appState.watch(isActive => isActive && NetInfo.refresh()),
    ];
    return () => stops.forEach(stop => stop());
  },
};
