import { View } from 'react-native';
import { Box } from '../../controls';
import { makeStyles } from '../../theme';

/** A MediaModal's content: the picture, with its controls at the foot. */
export const Stage = ({ footer, children }) => {
  const styles = useStyles();

  return (
    <>
      <View style={styles.picture}>{children}</View>
      {footer && <Box style={styles.footer}>{footer}</Box>}
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  picture: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: { gap: spacing.md, padding: spacing.lg },
}));
