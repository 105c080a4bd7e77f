import { localDate } from '@fieldjob/domain/dates';
import { timesheetWeek } from '@fieldjob/domain/timeEntries';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  Card,
  Column,
  IconButton,
  ListRow,
  Row,
  Rows,
  Text,
} from '../../controls';
import { formatDay, formatDuration } from '../../locales/format';
import { selectRecentEntries } from '../../store/timesheet/selectors';
import { entryTimes } from './entryTimes';
import { WeekBars } from './WeekBars';

export const WeekCard = ({ now }) => {
  const { t } = useTranslation('timesheet');
  const [weeksAgo, setWeeksAgo] = useState(0);
  const entries = useSelector(state =>
    selectRecentEntries(state, now, (weeksAgo + 1) * 7),
  );
  const { days, totalMs } = useMemo(
    () => timesheetWeek(entries, now, weeksAgo),
    [entries, now, weeksAgo],
  );
  const workedDays = days.filter(day => day.entries.length > 0);
  const title =
    weeksAgo === 0
      ? t('week.this')
      : t('week.from', { day: formatDay(days[0].date, now) });

  return (
    <Card role="group" aria-label={title}>
      <Row gap="none">
        <Column grow gap="none">
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <Text variant="hero" color="accent">
            {formatDuration(totalMs)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-left"
          color="accent"
          label={t('week.previous')}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <IconButton
          icon="chevron-right"
          color={weeksAgo === 0 ? 'muted' : 'accent'}
          label={t('week.next')}
          disabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </Row>
      <WeekBars days={days} today={localDate(now)} />
      {workedDays.length === 0 && <Text color="muted">{t('week.empty')}</Text>}
      <Rows>
        {workedDays.map(day => (
          <ListRow
            key={day.date}
            title={formatDay(day.date, now)}
            subtitle={day.entries.map(entryTimes).join('\n')}
            trailing={
              <Text variant="strong">{formatDuration(day.totalMs)}</Text>
            }
          />
        ))}
      </Rows>
    </Card>
  );
};
