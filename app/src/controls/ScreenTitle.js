import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { focusedControl, focusScreen } from '../device/focus';
import { Text } from './Text';

const AFTER_SLIDING_IN_MS = 200;

/** A screen's heading, where a screen reader starts each time that screen comes to the top. */
export const ScreenTitle = props => {
  const title = useRef(null);
  const leftFrom = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(
        () => focusScreen({ title: title.current, leftFrom: leftFrom.current }),
        AFTER_SLIDING_IN_MS,
      );
      return () => {
        clearTimeout(timer);
        leftFrom.current = focusedControl();
      };
    }, []),
  );

  return <Text ref={title} role="heading" color="onPrimary" {...props} />;
};
