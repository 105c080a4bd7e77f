import { HOUR_MS } from '@fieldjob/domain/dates';
import { Box, Text } from '../../controls';
import { formatWeekday } from '../../locales/format';
import { makeStyles } from '../../theme';

const BAR_HEIGHT = 64;
// A bar is full at this, unless a day of the week was longer.
const LONG_DAY_MS = 10 * HOUR_MS;

/** The week at a glance. The rows beneath it say the same in words. */
export const WeekBars = ({ days, today }) => {
  const styles = useStyles();
  const fullMs = Math.max(LONG_DAY_MS, ...days.map(day => day.totalMs));

  return (
    <Box aria-hidden style={styles.week}>
      {days.map(({ date, totalMs }) => (
        <Box key={date} style={styles.day}>
          <Box style={styles.track}>
            <Box
              style={[styles.bar, { height: (BAR_HEIGHT * totalMs) / fullMs }]}
            />
          </Box>
          <Text
            variant={date === today ? 'badge' : 'caption'}
            color={date === today ? 'accent' : 'muted'}
          >
            {formatWeekday(date)[0]}
          </Text>
        </Box>
      ))}
    </Box>
  );
};

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  week: { flexDirection: 'row', gap: spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.input,
  },
  bar: { backgroundColor: colors.accent },
}));
