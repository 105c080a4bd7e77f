import { makeStyles } from '../theme';
import { CountBubble, withCount } from './CountBubble';
import { IconDisc } from './IconDisc';
import { Box } from './primitives';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TileGrid = ({ children }) => {
  const styles = useStyles();

  return <Box style={styles.grid}>{children}</Box>;
};

export const Tile = ({ label, icon, count, ...props }) => {
  const styles = useStyles();

  return (
    <Box style={styles.cell}>
      <Touchable
        aria-label={withCount(label, count)}
        style={styles.tile}
        {...props}
      >
        <IconDisc name={icon} />
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <CountBubble count={count} style={styles.count} />
      </Touchable>
    </Box>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing, textRoom }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Three across, and fewer once large text needs the room.
  cell: {
    flexGrow: 1,
    flexBasis: '33%',
    minWidth: textRoom(92),
    padding: spacing.xs,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  count: { top: spacing.sm, right: 'auto', left: '50%', marginLeft: 10 },
  label: { maxWidth: '100%', textAlign: 'center' },
}));
