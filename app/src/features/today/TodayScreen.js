import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Later, Screen } from '../../controls';
import { useNow } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { makeStyles } from '../../theme';
import { JourneyChip } from '../mileage/JourneyChip';
import { ClockWarning } from '../status/ClockWarning';
import { TicketNotices } from '../tickets/TicketNotices';
import { ClockBanner } from '../timesheet/ClockBanner';
import { DayPlan } from './DayPlan';
import { Hero } from './Hero';
import { Shortcuts } from './Shortcuts';

export const TodayScreen = () => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const now = useNow();
  const refresh = useRefresh();

  // The hero scrolls away, which leaves the room to large text.
  return (
    <Screen
      header={<Box style={[styles.statusBar, { height: top }]} />}
      onRefresh={refresh}
    >
      <Hero now={now} />
      <ClockBanner />
      <ClockWarning />
      <TicketNotices />
      <JourneyChip />
      <DayPlan now={now} />
      <Later>
        <Shortcuts />
      </Later>
    </Screen>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  statusBar: { backgroundColor: colors.primary },
}));
