import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from '../../controls';
import { useNow } from '../../hooks/useNow';
import { useRefresh } from '../../hooks/useRefresh';
import { formatDateTime } from '../../locales/format';
import { selectOpenEntry } from '../../store/timesheet/selectors';
import { LocationNotice } from '../location/LocationNotice';
import { RefusedWrites } from '../shared/RefusedWrites';
import { ClockBanner } from './ClockBanner';
import { EntryNote } from './EntryNote';
import { TodayEntries } from './TodayEntries';
import { WeekCard } from './WeekCard';

export const TimesheetScreen = () => {
  const { t } = useTranslation('timesheet');
  const refresh = useRefresh();
  const openEntry = useSelector(selectOpenEntry);
  const now = useNow();

  return (
    <Screen title={t('title')} onRefresh={refresh}>
      <RefusedWrites
        collection="timeEntries"
        titleOf={entry => t('refused', { when: formatDateTime(entry.clockIn) })}
      />
      <ClockBanner>{openEntry && <EntryNote entry={openEntry} />}</ClockBanner>
      <LocationNotice />
      <TodayEntries now={now} />
      <WeekCard now={now} />
    </Screen>
  );
};
