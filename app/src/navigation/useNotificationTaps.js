import { useEffect } from 'react';
import { onNotificationOpen } from '../device/notifications';
import { openScreen } from './navigationRef';

/** Opens the screen that a tapped notification names in its `{route, params}`. */
export const useNotificationTaps = () =>
  useEffect(
    () =>
      onNotificationOpen(
        ({ route, params }) => route && openScreen(route, params),
      ),
    [],
  );
