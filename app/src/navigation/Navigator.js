import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme';
import { navigationRef, openWaitingScreen } from './navigationRef';
import { signedInRoutes, signedOutRoutes } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { screenOptions, Stack } from './Stack';
import { useNotificationTaps } from './useNotificationTaps';
import { usePreloading } from './usePreloading';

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
  usePreloading(routes);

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
