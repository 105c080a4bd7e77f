import { useState } from 'react';
import { Platform } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from './keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../theme';
import { BottomClearance } from './BottomClearance';
import { SecondTapGuard } from './SecondTapGuard';
import { Header } from './Header';
import { Box } from './primitives';
import { PullToRefresh } from './PullToRefresh';

// The keyboard also leaves room for the error beneath the focused field.
const ERROR_ROOM = 48;

/**
 * A scrolling body keeps the focused field above the keyboard and the footer.
 * With `scroll={false}` the body, such as a List, shrinks to fit above both.
 */
export const Screen = ({
  header,
  toolbar,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
  ...headerProps
}) => {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const clearance = (footer ? 0 : bottom) + spacing.md;

  const measureFooter = event =>
    setFooterHeight(event.nativeEvent.layout.height);

  const footerBar = footer && (
    <SecondTapGuard
      style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
    >
      {footer}
    </SecondTapGuard>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!scroll}
      keyboardVerticalOffset={-bottom}
      style={styles.page}
    >
      {header === undefined ? <Header {...headerProps} /> : header}
      {toolbar && <Box style={styles.toolbar}>{toolbar}</Box>}
      <Box style={styles.body}>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={(footer ? footerHeight : 0) + ERROR_ROOM}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <PullToRefresh onRefresh={onRefresh} />
            }
            contentContainerStyle={[
              styles.content,
              { paddingBottom: clearance },
            ]}
          >
            <Box style={styles.blocks}>{children}</Box>
          </KeyboardAwareScrollView>
        ) : (
          <BottomClearance value={clearance}>{children}</BottomClearance>
        )}
      </Box>
      {footerBar && scroll ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={measureFooter}
        >
          {footerBar}
        </KeyboardStickyView>
      ) : (
        footerBar
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  toolbar: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xs },
  // Its size owes nothing to its content, so a browser lays each out alone.
  body: { flex: 1, ...Platform.select({ web: { contain: 'strict' } }) },
  content: { padding: spacing.md },
  blocks: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
