import { isOverdue } from '@fieldjob/domain/schedule';
import { shallowEqual, useSelector } from 'react-redux';
import { Badge, Row, Text } from '../../controls';
import { i18n } from '../../locales/i18n';
import { selectTicketMarks } from '../../store/tickets/selectors';
import { makeStyles } from '../../theme';
import { MARK_LOOKS, PRIORITY_LOOKS, STATUS_TONES, statusOf } from './looks';

// Looked up once, since every row of a list needs them.
const [STATUSES, PRIORITIES, MARKS] = ['status', 'priority', 'mark'].map(key =>
  i18n.t(`tickets:${key}`, { returnObjects: true }),
);

export const StatusBadge = ({ ticket }) => {
  const status = statusOf(ticket);
  const tone = STATUS_TONES[status];

  return <Badge soft={tone !== 'info'} tone={tone} label={STATUSES[status]} />;
};

/** A ticket's priority after its `caption`, then whatever else should catch the eye. */
export const TicketMarks = ({ ticket, now, caption }) => {
  const styles = useStyles();
  const { news, hold, isStopped, sync } = useSelector(
    state => selectTicketMarks(state, ticket),
    shallowEqual,
  );
  const { tone, edge } = PRIORITY_LOOKS[ticket.priority];
  const marks = [
    news,
    isStopped && 'stopped',
    hold && (hold === 'declined' ? hold : 'hold'),
    isOverdue(ticket, now) && 'overdue',
    sync !== 'synced' && sync,
  ].filter(Boolean);

  return (
    <Row wrap gap="xs" style={styles.row}>
      <Text variant="secondary" color="muted" style={styles.words}>
        {caption ? `${caption} · ` : ''}
        <Text variant={edge ? 'label' : 'secondary'} color={tone}>
          {PRIORITIES[ticket.priority]}
        </Text>
      </Text>
      {marks.map(mark => (
        <Badge key={mark} label={MARKS[mark]} {...MARK_LOOKS[mark]} />
      ))}
    </Row>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  // As tall with no badge as with one, so nothing shifts when one goes.
  row: { minHeight: spacing.xl },
  words: { flexGrow: 1, flexShrink: 1 },
}));
