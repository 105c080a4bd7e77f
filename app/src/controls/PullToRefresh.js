import { RefreshControl } from 'react-native';
import { useTheme } from '../theme';
import { useRefreshing } from './useRefreshing';

/** A `refreshControl` that spins until the promise of `onRefresh` settles. */
export const PullToRefresh = ({ onRefresh, ...props }) => {
  const { colors } = useTheme();
  const { refreshing, refresh } = useRefreshing(onRefresh);

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
};
