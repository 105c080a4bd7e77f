import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from '../../controls/keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../controls';
import { makeStyles } from '../../theme';
import { Backdrop } from './Backdrop';
import { SignInForm } from './SignInForm';
import { Welcome } from './Welcome';

// Keeps the Sign in button above the keyboard along with the focused field.
const BUTTON_ROOM = 104;

export const SignInScreen = () => {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.backdrop}>
        <Backdrop />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={BUTTON_ROOM}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroller}
      >
        <View style={styles.content}>
          <Welcome />
          <View style={styles.panel}>
            <SignInForm />
          </View>
          <Text variant="secondary" color="onPrimaryMuted" style={styles.help}>
            {t('help')}
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.primary },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  scroller: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  panel: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  help: { textAlign: 'center' },
}));
