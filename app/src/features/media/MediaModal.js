import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Modal, Row, Text } from '../../controls';
import { makeStyles, ThemeProvider } from '../../theme';

const Frame = ({ title, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  // On Android a modal is a window of its own, outside the app's gesture root.
  return (
    <GestureHandlerRootView
      style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}
    >
      <Row style={styles.bar}>
        <Text
          role="heading"
          tabIndex={-1}
          variant="header"
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('close')}
          color="text"
          onPress={onClose}
        />
      </Row>
      {children}
    </GestureHandlerRootView>
  );
};

/**
 * A black page over everything. It is no route, so it can open from a sheet.
 * `keepOpen` ignores Back, which on Android is any swipe from the screen's edge.
 */
export const MediaModal = ({ keepOpen, ...frame }) => {
  const back = () => keepOpen || frame.onClose();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={frame.title}
      onRequestClose={back}
    >
      <ThemeProvider appearance="dark">
        <Frame {...frame} />
      </ThemeProvider>
    </Modal>
  );
};

const useStyles = makeStyles(({ colors, spacing, target }) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  // The title comes first for the focus, and second to the eye.
  bar: {
    flexDirection: 'row-reverse',
    minHeight: target.main,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginRight: target.main, textAlign: 'center' },
}));
