import { View } from 'react-native';
import { makeStyles } from '../../theme';

/** A MediaModal's content: the picture, with its controls at the foot. */
export const Stage = ({ footer, children }) => {
  const styles = useStyles();

  return (
    <>
      <View style={styles.picture}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  picture: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: { gap: spacing.md, padding: spacing.lg },
}));
