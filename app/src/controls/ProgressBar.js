import { makeStyles, useTheme } from '../theme';
import { Box } from './primitives';

/** `value` runs from 0 to 1. */
export const ProgressBar = ({ value, label, tone = 'info' }) => {
  const styles = useStyles();
  const { text } = useTheme().tones[tone];
  const percent = Math.round(value * 100);

  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Box
        style={[styles.bar, { width: `${percent}%`, backgroundColor: text }]}
      />
    </Box>
  );
};

const useStyles = makeStyles(({ tones }) => ({
  track: {
    width: '100%',
    borderRadius: 3,
    backgroundColor: tones.neutral.tint,
  },
  bar: { maxWidth: '100%', height: 6, borderRadius: 3 },
}));
