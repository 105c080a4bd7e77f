import { localDate } from '@fieldjob/domain/dates';
import { STEPS } from '@fieldjob/domain/ticketStatus';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { Box, IconDisc, Row, Text } from '../../../controls';
import { formatDay, formatTime } from '../../../locales/format';
import { selectVisitEvents } from '../../../store/status/selectors';
import { makeStyles } from '../../../theme';
import { STEP_ICONS } from '../steps';

const TRACK = STEPS.slice(1);

const selectStepTimes = (state, ticket) =>
  Object.fromEntries(
    selectVisitEvents(state, ticket).map(({ to, at }) => [to, at]),
  );

export const StepTrack = ({ ticket }) => {
  const { t } = useTranslation('status');
  const styles = useStyles();
  const times = useSelector(
    state => selectStepTimes(state, ticket),
    shallowEqual,
  );
  const spansDays =
    new Set(Object.values(times).map(at => localDate(at))).size > 1;
  const timeText = at =>
    spansDays ? `${formatDay(at)}\n${formatTime(at)}` : formatTime(at);
  // An imported ticket has a status but no events, and a cancelled one the reverse.
  const isReached = step =>
    step in times || STEPS.indexOf(step) <= STEPS.indexOf(ticket.status);
  const link = step => [
    styles.link,
    step && (isReached(step) ? styles.behind : styles.ahead),
  ];

  return (
    <Box role="list" aria-label={t('track.label')} style={styles.track}>
      {TRACK.map((step, index) => {
        const name = t(`track.${step}`);
        const time = times[step] && timeText(times[step]);
        const state = time ?? t(isReached(step) ? 'track.done' : 'track.toDo');
        return (
          <Box
            key={step}
            accessible
            role="listitem"
            aria-label={`${name}, ${state}`}
            style={styles.step}
          >
            <Row gap="none" style={styles.rail}>
              <Box style={link(index > 0 && step)} />
              <IconDisc
                name={STEP_ICONS[step]}
                size={36}
                tone={isReached(step) ? 'info' : 'neutral'}
                filled={isReached(step)}
              />
              <Box style={link(TRACK[index + 1])} />
            </Row>
            <Text
              variant={step === ticket.status ? 'label' : 'secondary'}
              color={isReached(step) ? 'text' : 'muted'}
              style={styles.words}
            >
              {name}
            </Text>
            {time && (
              <Text variant="secondary" color="muted" style={styles.words}>
                {time}
              </Text>
            )}
          </Box>
        );
      })}
    </Box>
  );
};

const useStyles = makeStyles(({ colors, spacing, textRoom }) => ({
  // Large text takes two rows, so that no word is broken.
  track: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  step: { flexGrow: 1, flexBasis: textRoom(48) },
  rail: { marginBottom: spacing.xs },
  link: { flex: 1, height: 3 },
  behind: { backgroundColor: colors.primary },
  ahead: { backgroundColor: colors.border },
  words: { paddingHorizontal: spacing.xs, textAlign: 'center' },
}));
