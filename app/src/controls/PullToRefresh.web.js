import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Box } from './primitives';
import { useRefreshing } from './useRefreshing';

const PULL_TO_START = 96;

const fingerY = event => event.nativeEvent.changedTouches[0].pageY;

const Spinner = ({ shown, refreshing }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Box style={[styles.spinner, { opacity: shown, top: shown * 48 - 32 }]}>
      <ActivityIndicator
        aria-label={t('refreshing')}
        color={colors.accent}
        animating={refreshing}
        hidesWhenStopped={false}
      />
    </Box>
  );
};

/** react-native-web's RefreshControl does nothing. `children` is the scroller. */
export const PullToRefresh = ({ onRefresh, children }) => {
  const styles = useStyles();
  const { refreshing, refresh } = useRefreshing(onRefresh);
  const [pulled, setPulled] = useState(0);
  const startY = useRef(null);
  const shown = refreshing ? 1 : pulled;

  const start = event => {
    const atTop = event.currentTarget.firstElementChild.scrollTop <= 0;
    startY.current = atTop && !refreshing ? fingerY(event) : null;
  };
  const sharePulled = event =>
    startY.current === null
      ? 0
      : (fingerY(event) - startY.current) / PULL_TO_START;
  const move = event => setPulled(Math.min(Math.max(sharePulled(event), 0), 1));
  // Measured afresh, since a quick flick ends before its moves are drawn.
  const release = event => {
    if (sharePulled(event) >= 1) refresh();
    setPulled(0);
  };

  return (
    <Box
      style={styles.area}
      onTouchStart={start}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={() => setPulled(0)}
    >
      {children}
      {shown > 0 && <Spinner shown={shown} refreshing={refreshing} />}
    </Box>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  area: { position: 'relative', flex: 1, overflow: 'hidden' },
  spinner: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
}));
