import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Box, ErrorBoundary, Preloaded, useBrowserBack } from '../controls';
import { AfterPast } from '../features/shared/FromStorage';
import { QuietStore } from '../features/shared/QuietStore';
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

const always = () => true;
const never = () => false;

/** A covered screen runs no selector, and catches up before it is painted again. */
export const ScreenFrame = ({ navigation, route, children }) => {
  const focused = useIsFocused();
  const { routes, preloadedRoutes } = navigation.getState();
  const isPreloaded = preloadedRoutes.some(({ key }) => key === route.key);
  const isFirst = route.key === routes[0].key;
  const goBack = isFirst || isPreloaded ? undefined : navigationRef.goBack;

  useBrowserBack(goBack, { isScreen: true });

  return (
    <QuietStore when={focused ? never : always}>
      <Preloaded value={isPreloaded}>
        <Box testID={`screen-${route.name}`} style={styles.frame}>
          <ErrorBoundary onBack={goBack}>
            {SHOWS_THE_PAST.includes(route.name) ? (
              <AfterPast ticketId={route.params?.ticketId}>
                {children}
              </AfterPast>
            ) : (
              children
            )}
          </ErrorBoundary>
        </Box>
      </Preloaded>
    </QuietStore>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1 } });
