import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { makeStyles } from '../theme';
import { Box } from './primitives';

/** Draws a rule between its children: DetailRows, ListRows or SwitchRows. */
export const Rows = ({ children }) => {
  const styles = useStyles();

  return (
    <Box>
      {Children.toArray(children).map((row, index) => (
        <Box key={row.key} style={index > 0 && styles.ruled}>
          {row}
        </Box>
      ))}
    </Box>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
