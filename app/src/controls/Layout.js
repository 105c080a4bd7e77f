import { makeStyles } from '../theme';
import { Box } from './primitives';

/** Children side by side, centred on one line, or wrapping onto more. */
export const Row = ({ gap = 'sm', wrap, spread, style, ...props }) => {
  const styles = useStyles();
  const gaps = useGaps();

  return (
    <Box
      style={[
        styles.row,
        gaps[gap],
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
};

/** Children one above another. `grow` takes the room that is left in a Row. */
export const Column = ({ gap = 'sm', grow, style, ...props }) => {
  const styles = useStyles();
  const gaps = useGaps();

  return <Box style={[gaps[gap], grow && styles.grow, style]} {...props} />;
};

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
}));

const useGaps = makeStyles(({ spacing }) =>
  Object.fromEntries(
    Object.entries({ ...spacing, none: 0 }).map(([name, gap]) => [
      name,
      { gap },
    ]),
  ),
);
