import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './primitives';
import { DOUBLE_TAP_MS } from './useTapGuard';

/**
 * The second tap of a pair lands on the next screen, where it must not take a
 * step or give an answer. This takes no taps until its screen has been on top
 * a moment.
 */
export const SecondTapGuard = ({ style, ...props }) => {
  const isFocused = useIsFocused();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (!isFocused) return setReady(false);
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return <Box style={[style, !isReady && styles.resting]} {...props} />;
};

const styles = StyleSheet.create({ resting: { pointerEvents: 'box-only' } });
