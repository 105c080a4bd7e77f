/* global performance */
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage from 'react-native-toast-message';
import { announce } from '../device/announce';
import { makeStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

const SHOWN_MS = 3500;
const FAILURE_SHOWN_MS = 7000;

let latest = { endsAt: 0 };

const showLatest = () => {
  const visibilityTime = latest.endsAt - performance.now();
  if (visibilityTime > 0) {
    ToastMessage.show({ props: latest.props, visibilityTime });
  }
};

export const showToast = (title, { message, tone = 'success' } = {}) => {
  const shownMs = tone === 'danger' ? FAILURE_SHOWN_MS : SHOWN_MS;
  latest = {
    props: { title, message, tone },
    endsAt: performance.now() + shownMs,
  };
  showLatest();
  announce(title, message);
};

const Notice = ({ title, message, tone }) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Box
      testID="toast"
      style={[styles.notice, { borderLeftColor: colors[tone] }]}
    >
      <Icon name={toneIcons[tone]} color={tone} />
      <Box style={styles.words}>
        <Text variant="title">{title}</Text>
        {message ? (
          <Text variant="secondary" color="muted">
            {message}
          </Text>
        ) : null}
      </Box>
    </Box>
  );
};

const config = {
  notice: ({ isVisible, props }) => isVisible && <Notice {...props} />,
};

/**
 * A toast drops to just beneath the header, and taps pass through it. A sheet
 * covers the app's host, so it has its own, which takes a toast over and hands it back.
 */
export const ToastHost = () => {
  const { top } = useSafeAreaInsets();
  const { spacing, target } = useTheme();

  useEffect(() => {
    showLatest();
    return showLatest;
  }, []);

  return (
    <ToastMessage
      type="notice"
      config={config}
      swipeable={false}
      topOffset={top + target.main + spacing.sm}
    />
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderLeftWidth: 5,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.28)',
    pointerEvents: 'none',
  },
  words: { flex: 1 },
}));
