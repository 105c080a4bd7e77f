import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * The time in milliseconds, renewed on each whole interval of the clock. It
 * rests while its screen is covered, and catches up on return or on resume.
 */
export const useNow = (intervalMs = 60_000) => {
  const navigation = useContext(NavigationContext);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer;
    const beatOf = time => Math.floor(time / intervalMs);
    const schedule = () => {
      clearTimeout(timer);
      timer = setTimeout(tick, intervalMs - (Date.now() % intervalMs));
    };
    const tick = () => {
      if (navigation && !navigation.isFocused()) return;
      const time = Date.now();
      setNow(last => (beatOf(last) === beatOf(time) ? last : time));
      schedule();
    };

    schedule();
    const appState = AppState.addEventListener('change', tick);
    const stopWatchingFocus = navigation?.addListener('focus', tick);
    return () => {
      clearTimeout(timer);
      appState.remove();
      stopWatchingFocus?.();
    };
  }, [intervalMs, navigation]);

  return now;
};
