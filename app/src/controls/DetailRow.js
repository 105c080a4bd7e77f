import { makeStyles } from '../theme';
import { Box } from './primitives';
import { Text } from './Text';

/** A label with its value at the right, or beneath it when that is long. */
export const DetailRow = ({ label, value, children }) => {
  const styles = useStyles();

  return (
    <Box style={styles.row}>
      <Text variant="secondary" color="muted" style={styles.text}>
        {label}
      </Text>
      {children ?? (
        <Text selectable variant="strong" style={styles.text}>
          {value}
        </Text>
      )}
    </Box>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: 10,
  },
  text: { maxWidth: '100%' },
}));
