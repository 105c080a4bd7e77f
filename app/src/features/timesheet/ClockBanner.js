import { entryDurationMs } from '@fieldjob/domain/timeEntries';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconDisc, Row, Text } from '../../controls';
import { formatDuration } from '../../locales/format';
import { makeStyles } from '../../theme';
import { ClockPrompt } from './ClockPrompt';
import { CorrectTimesSheet } from './CorrectTimesSheet';
import { timeSeenFrom } from './entryTimes';
import { useClock } from './useClock';

/** Clock in, or Clock out with the time so far. Children go at the card's foot. */
export const ClockBanner = ({ children }) => {
  const { t } = useTranslation('timesheet');
  const styles = useStyles();
  const { entry, now, doubt, correction, ...clock } = useClock();

  return (
    <Card>
      <Row wrap gap="md">
        <Row gap="md" style={styles.state}>
          <IconDisc
            name={entry ? 'clock-check-outline' : 'clock-outline'}
            tone={entry ? 'success' : 'neutral'}
            size={44}
          />
          <Column grow gap="none">
            <Text variant="title">
              {entry ? formatDuration(entryDurationMs(entry, now)) : t('off')}
            </Text>
            {entry && (
              <Text variant="secondary" color="muted">
                {t('since', { when: timeSeenFrom(now, entry.clockIn) })}
              </Text>
            )}
          </Column>
        </Row>
        <Button
          title={t(entry ? 'clockOut' : 'clockIn')}
          variant={entry ? 'outlined' : 'primary'}
          style={styles.button}
          onPress={clock.toggle}
        />
      </Row>
      {doubt && (
        <ClockPrompt
          entry={entry}
          doubt={doubt}
          onCorrect={() => clock.correct()}
        />
      )}
      {children}
      {entry && correction && (
        <CorrectTimesSheet
          entry={entry}
          firstProblems={correction.problems}
          onClose={clock.endCorrection}
        />
      )}
    </Card>
  );
};

// The button stays beside the words while they fit, and takes a row of its own when not.
const useStyles = makeStyles(({ textRoom }) => ({
  state: { flexGrow: 100, flexShrink: 1, flexBasis: textRoom(140) },
  button: { flexGrow: 1 },
}));
