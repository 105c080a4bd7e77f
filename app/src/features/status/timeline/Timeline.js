import { localDate } from '@fieldjob/domain/dates';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { Box, Card, Later, Text } from '../../../controls';
import { formatRelativeDay } from '../../../locales/format';
import { selectVisitEvents } from '../../../store/status/selectors';
import { selectTimeline } from '../../../store/status/timeline';
import { makeStyles } from '../../../theme';
import { CorrectionButton } from './CorrectionButton';
import { TimelineRow } from './TimelineRow';
import { VisitTotals } from './VisitTotals';

const dayOf = entry => entry && localDate(entry.record.at);

const Entries = ({ ticket, entries }) => {
  const { t } = useTranslation('status');
  const styles = useStyles();

  const stepNamedBy = ({ eventId }) =>
    eventId && entries.find(({ key }) => key === eventId)?.record;

  return (
    <Box role="list" aria-label={t('timeline.title')}>
      {entries.map((entry, index) => (
        <Fragment key={entry.key}>
          {dayOf(entry) !== dayOf(entries[index - 1]) && (
            <Text
              role="listitem"
              variant="label"
              color="muted"
              style={styles.day}
            >
              {formatRelativeDay(entry.record.at)}
            </Text>
          )}
          <TimelineRow
            ticket={ticket}
            collection={entry.collection}
            record={entry.record}
            about={stepNamedBy(entry.record)}
            isLast={dayOf(entry) !== dayOf(entries[index + 1])}
          />
        </Fragment>
      ))}
    </Box>
  );
};

export const Timeline = ({ ticket }) => {
  const { t } = useTranslation('status');
  const entries = useSelector(state => selectTimeline(state, ticket));
  const events = useSelector(
    state => selectVisitEvents(state, ticket),
    shallowEqual,
  );

  // A note's new row must not hold up the button that was tapped.
  return (
    <Later>
      <Card title={t('timeline.title')}>
        {events.length > 0 && <VisitTotals ticket={ticket} />}
        {entries.length === 0 && (
          <Text color="muted">{t('timeline.empty')}</Text>
        )}
        <Entries ticket={ticket} entries={entries} />
        {events.length > 0 && <CorrectionButton events={events} />}
      </Card>
    </Later>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  day: { marginVertical: spacing.sm },
}));
