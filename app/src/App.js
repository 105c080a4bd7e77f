import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from './controls/keyboard';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { ErrorBoundary, ToastHost } from './controls';
import { BootScreen } from './features/boot/BootScreen';
import { useSaveFailureToast } from './hooks/useSaveFailureToast';
import { screensI18n } from './locales/i18n';
import { Navigator } from './navigation/Navigator';
import { selectPreferences } from './store/preferences';
import { selectSessionStatus } from './store/session/selectors';
import { boot } from './store/session/thunks';
import { ThemeProvider } from './theme';

const Root = () => {
  const dispatch = useDispatch();
  const status = useSelector(selectSessionStatus);
  const appearance = useSelector(state => selectPreferences(state).appearance);
  const started = status === 'signedIn' || status === 'signedOut';

  useSaveFailureToast();
  useEffect(() => {
    dispatch(boot());
  }, [dispatch]);

  return (
    <ThemeProvider appearance={appearance}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        {started ? (
          <Navigator signedIn={status === 'signedIn'} />
        ) : (
          <BootScreen status={status} />
        )}
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
};

export const App = ({ store }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <Provider store={store}>
          <I18nextProvider i18n={screensI18n}>
            <Root />
          </I18nextProvider>
        </Provider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });
