import { fixForTap } from '@fieldjob/domain/geo';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { recentFixes, watchLocation } from '../../device/location';

const currentOf = fixes => fixForTap(fixes, Date.now());

/** Where the engineer is, followed only while the screen is on top. It never prompts. */
export const useLivePosition = (enabled = true) => {
  const [position, setPosition] = useState(() => currentOf(recentFixes()));

  useFocusEffect(
    useCallback(() => {
      if (!enabled) return undefined;
      setPosition(currentOf(recentFixes()));
      return watchLocation({
        onFix: fix => setPosition(last => currentOf([fix, last]) ?? last),
      });
    }, [enabled]),
  );

  return enabled ? position : undefined;
};
