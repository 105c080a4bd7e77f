import { useTranslation } from 'react-i18next';
import { makeStyles } from '../theme';
import { IconButton } from './IconButton';
import { Later } from './Later';
import { Box } from './primitives';
import { SheetFrame, SheetScrollView } from './SheetFrame';
import { Text } from './Text';
import { ToastHost } from './Toast';

const OpenSheet = ({
  title,
  onClose,
  keepOpen,
  footer,
  scrollRef,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <SheetFrame
      title={title}
      keepOpen={keepOpen}
      overlay={
        <Later>
          <ToastHost />
        </Later>
      }
      style={styles.sheet}
      onClose={onClose}
    >
      <Box style={styles.head}>
        <Text
          role="heading"
          aria-level={2}
          // The browser's focus starts here.
          tabIndex={-1}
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
      </Box>
      <SheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        {children}
      </SheetScrollView>
      {footer && <Box style={styles.content}>{footer}</Box>}
    </SheetFrame>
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
