import NetInfo from '@react-native-community/netinfo';

// The library's own probe calls Google. The app talks to its server alone.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connection = {
  /** Calls `listener(online)` now and on each change. Returns a way to stop. */
  watch: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
