import LinearProgress from '@rneui/themed/dist/LinearProgress';
import { makeStyles, useTheme } from '../theme';

/** `value` runs from 0 to 1. */
export const ProgressBar = ({ value, label, tone = 'info' }) => {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <LinearProgress
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      value={value}
      animation={false}
      color={tones[tone].text}
      trackColor={tones.neutral.tint}
      style={styles.bar}
    />
  );
};

const useStyles = makeStyles(() => ({ bar: { height: 6, borderRadius: 3 } }));
