import { isOverdue } from '@fieldjob/domain/schedule';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { Badge, Row, Text } from '../../controls';
import { selectTicketMarks } from '../../store/tickets/selectors';
import { MARK_LOOKS, PRIORITY_LOOKS, STATUS_TONES, statusOf } from './looks';

export const StatusBadge = ({ ticket }) => {
  const { t } = useTranslation('tickets');
  const status = statusOf(ticket);
  const tone = STATUS_TONES[status];

  return (
    <Badge soft={tone !== 'info'} tone={tone} label={t(`status.${status}`)} />
  );
};

/** A ticket's priority after its `caption`, then whatever else should catch the eye. */
export const TicketMarks = ({ ticket, now, caption }) => {
  const { t } = useTranslation('tickets');
  const { news, hold, isStopped, sync } = useSelector(
    state => selectTicketMarks(state, ticket),
    shallowEqual,
  );
  const { tone, edge } = PRIORITY_LOOKS[ticket.priority];
  const marks = [
    news,
    isStopped && 'stopped',
    hold && (hold === 'declined' ? hold : 'hold'),
    !ticket.removed && isOverdue(ticket, now) && 'overdue',
    sync !== 'synced' && sync,
  ].filter(Boolean);

  return (
    <Row wrap spread gap="xs">
      <Text variant="secondary" color="muted">
        {caption && `${caption} · `}
        <Text variant={edge ? 'label' : 'secondary'} color={tone}>
          {t(`priority.${ticket.priority}`)}
        </Text>
      </Text>
      {marks.length > 0 && (
        <Row wrap shrink gap="xs">
          {marks.map(mark => (
            <Badge key={mark} label={t(`mark.${mark}`)} {...MARK_LOOKS[mark]} />
          ))}
        </Row>
      )}
    </Row>
  );
};
