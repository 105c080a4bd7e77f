/* global performance */
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBrowserBack } from './useBrowserBack';
import { ToastHost } from './Toast';

const briskRise = { duration: 160, dampingRatio: 1 };
const silentBackdrop = { 'aria-hidden': true, tabIndex: -1 };

// iOS can refuse to present one sheet while it is dismissing another.
const DISMISSAL_MS = Platform.OS === 'ios' ? 100 : 0;
let dismissedAt = -Infinity;

const present = sheet => {
  const wait = dismissedAt + DISMISSAL_MS - performance.now();
  const timer = wait > 0 ? setTimeout(sheet.show, wait) : sheet.show();
  return () => {
    clearTimeout(timer);
    dismissedAt = performance.now();
  };
};

const OpenSheet = ({ title, onClose, keepOpen, footer, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useRef(null);

  useBrowserBack(() => keepOpen || onClose());
  useEffect(() => {
    // The sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    return present(sheet.current);
  }, []);

  return (
    <ActionSheet
      ref={sheet}
      onClose={onClose}
      onRequestClose={() => !keepOpen}
      defaultOverlayOpacity={0.6}
      openAnimationConfig={briskRise}
      backdropProps={silentBackdrop}
      containerStyle={styles.sheet}
      ExtraOverlayComponent={<ToastHost />}
    >
      <View style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('close')}
          color="muted"
          onPress={onClose}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.content}>{footer}</View>}
    </ActionSheet>
  );
};

/** `keepOpen` ignores Back and a tap outside it, while it holds unsaved text. */
export const Sheet = ({ visible = true, ...props }) =>
  visible && <OpenSheet {...props} />;

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  sheet: {
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: colors.card,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    paddingBottom: 0,
  },
  title: { flex: 1, paddingVertical: 11 },
  scroller: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
