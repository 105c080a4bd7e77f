import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Provider, useStore } from 'react-redux';
import { Box, ErrorBoundary, useBrowserBack } from '../controls';
import { AfterPast } from '../features/shared/FromStorage';
import { navigationRef } from './navigationRef';

// Any other screen that shows finished work is reached through one of these.
const SHOWS_THE_PAST = [
  'Tickets',
  'Ticket',
  'Messages',
  'Thread',
  'Expenses',
  'Mileage',
  'Timesheet',
  'Vehicles',
];

/** A view of the store whose subscribers hear nothing while it is paused. */
const pausable = store => {
  const listeners = new Set();
  let paused = false;

  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => paused || listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused(value) {
      paused = value;
      if (!paused) listeners.forEach(listener => listener());
    },
  };
};

/** A covered screen runs no selector, and catches up before it is painted again. */
export const ScreenFrame = ({ navigation, route, children }) => {
  const store = useStore();
  const focused = useIsFocused();
  const screenStore = useMemo(() => pausable(store), [store]);
  const isFirst = route.key === navigation.getState().routes[0].key;
  const goBack = isFirst ? undefined : navigationRef.goBack;

  useBrowserBack(goBack, { isScreen: true });
  useLayoutEffect(
    () => screenStore.setPaused(!focused),
    [screenStore, focused],
  );

  return (
    <Provider store={screenStore}>
      <Box testID={`screen-${route.name}`} style={styles.frame}>
        <ErrorBoundary onBack={goBack}>
          {SHOWS_THE_PAST.includes(route.name) ? (
            <AfterPast ticketId={route.params?.ticketId}>{children}</AfterPast>
          ) : (
            children
          )}
        </ErrorBoundary>
      </Box>
    </Provider>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1 } });
