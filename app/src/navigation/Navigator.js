import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../theme';
import { navigationRef, openWaitingScreen } from './navigationRef';
import { signedInRoutes, signedOutRoutes } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { useNotificationTaps } from './useNotificationTaps';
import { usePreloadedSheet } from './usePreloadedSheet';

const Stack = createStackNavigator();
const isBrowser = Platform.OS === 'web';
const brief = { animation: 'timing', config: { duration: 160 } };

const screenOptions = {
  headerShown: false,
  // Without this a list in the browser grows to its content and never scrolls.
  cardStyle: { flex: 1 },
  // A detached page is not laid out, so its list would lose its place.
  detachPreviousScreen: !isBrowser,
  animation: isBrowser ? 'none' : 'slide_from_right',
  transitionSpec: { open: brief, close: brief },
};
const keepPageTitle = { enabled: false };
const frameScreen = props => <ScreenFrame {...props} />;

const navigationTheme = ({ mode, colors }) => {
  const base = mode === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.page } };
};

export const Navigator = ({ signedIn }) => {
  const theme = useTheme();
  const containerTheme = useMemo(() => navigationTheme(theme), [theme]);
  const routes = signedIn ? signedInRoutes : signedOutRoutes;

  useNotificationTaps();
  usePreloadedSheet();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={containerTheme}
      documentTitle={keepPageTitle}
      onReady={openWaitingScreen}
      onStateChange={openWaitingScreen}
    >
      <Stack.Navigator screenOptions={screenOptions} screenLayout={frameScreen}>
        {Object.entries(routes).map(([name, loadScreen]) => (
          <Stack.Screen key={name} name={name} getComponent={loadScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
