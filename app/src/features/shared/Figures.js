import { Box, Text } from '../../controls';
import { makeStyles } from '../../theme';

/** `figures` are `{label, value}`, side by side. */
export const Figures = ({ figures }) => {
  const styles = useStyles();

  return (
    <Box style={styles.figures}>
      {figures.map(({ label, value }) => (
        <Box
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <Text variant="header">{value}</Text>
          <Text variant="secondary" color="muted">
            {label}
          </Text>
        </Box>
      ))}
    </Box>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.input,
  },
  figure: { flexGrow: 1, alignItems: 'center', padding: spacing.sm },
}));
