import { Children } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';

/** Buttons that share a line, and stack when their words would not fit. */
export const ButtonRow = ({ children }) => {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
}));
