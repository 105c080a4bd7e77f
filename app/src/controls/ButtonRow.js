import { Children } from 'react';
import { makeStyles } from '../theme';
import { Box } from './primitives';

/** Buttons that share a line, and stack when their words would not fit. */
export const ButtonRow = ({ children }) => {
  const styles = useStyles();

  return (
    <Box style={styles.row}>
      {Children.map(
        children,
        child => child && <Box style={styles.cell}>{child}</Box>,
      )}
    </Box>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
}));
