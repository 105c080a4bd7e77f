import { entryDurationMs, touchesDay } from '@fieldjob/domain/timeEntries';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, Text } from '../../controls';
import { formatDuration } from '../../locales/format';
import { selectRecentEntries } from '../../store/timesheet/selectors';
import { Figures } from '../shared/Figures';
import { SyncBadge } from '../shared/SyncBadge';
import { timeSeenFrom } from './entryTimes';

const Entry = ({ entry, now }) => {
  const { t } = useTranslation('timesheet');
  const { id, clockIn, clockOut, note } = entry;
  const figures = [
    { label: t('entry.in'), value: timeSeenFrom(now, clockIn) },
    {
      label: t('entry.out'),
      value: clockOut ? timeSeenFrom(now, clockOut) : t('entry.open'),
    },
    {
      label: t('entry.worked'),
      value: formatDuration(entryDurationMs(entry, now)),
    },
  ];

  return (
    <>
      <Figures figures={figures} />
      {note ? <Text color="muted">{note}</Text> : null}
      <SyncBadge collection="timeEntries" id={id} />
    </>
  );
};

export const TodayEntries = ({ now }) => {
  const { t } = useTranslation('timesheet');
  const entries = useSelector(state => selectRecentEntries(state, now, 1));
  const todays = entries.filter(entry => touchesDay(entry, now));

  return (
    <Card title={t('today')}>
      {todays.length === 0 && <Text color="muted">{t('noneToday')}</Text>}
      {todays.map(entry => (
        <Entry key={entry.id} entry={entry} now={now} />
      ))}
    </Card>
  );
};
