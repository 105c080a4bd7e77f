import { entryDurationMs, touchesDay } from '@fieldjob/domain/timeEntries';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, ListRow, Rows, Text } from '../../controls';
import { formatDuration } from '../../locales/format';
import { SyncBadge } from '../shared/SyncBadge';
import { entryTimes } from './entryTimes';

export const TodayEntries = ({ entries, now }) => {
  const { t } = useTranslation('timesheet');
  const todays = entries.filter(entry => touchesDay(entry, now));

  return (
    <Card title={t('today')}>
      {todays.length === 0 && <Text color="muted">{t('noneToday')}</Text>}
      <Rows>
        {todays.map(entry => (
          <ListRow
            key={entry.id}
            title={entryTimes(entry, now)}
            subtitle={entry.note}
            trailing={
              <Column gap="xs">
                <Text variant="strong" style={styles.duration}>
                  {formatDuration(entryDurationMs(entry, now))}
                </Text>
                <SyncBadge collection="timeEntries" id={entry.id} />
              </Column>
            }
          />
        ))}
      </Rows>
    </Card>
  );
};

const styles = StyleSheet.create({ duration: { textAlign: 'right' } });
